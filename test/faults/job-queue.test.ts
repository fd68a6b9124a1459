import { expect, test } from 'vitest';

import { anUploadedLift } from '../support/filmed-lift';
import { aDeployment } from '../support/test-deployment';
import { waitFor } from '../support/wait-for';

test('a video that has waited a year, as in an old backup, is still analysed', async () => {
  const deployment = await aDeployment();
  const sam = await (await deployment.start('api')).signUp();
  const { id } = await anUploadedLift(sam);

  await deployment.query("update pgboss.job set keep_until = keep_until - interval '1 year'");
  await deployment.query("insert into pgboss.job (name, keep_until) values ('analysis', now())");
  await waitFor('overdue jobs to be cleared away', async () => {
    const cleared = await deployment.query("select from pgboss.archive where name = 'analysis'");
    return cleared.length > 0;
  });
  await deployment.start('worker');
  await deployment.waitForJobs();

  expect((await sam.readLift(id)).errorReason).toBe('no lifter detected');
});

test('the server outlives a database failure while a schedule falls due', async () => {
  const deployment = await aDeployment();
  const api = await deployment.start('api');
  await deployment.query(
    "alter table pgboss.job add constraint broken check (state <> 'completed') not valid",
  );

  // This is how pg-boss tells itself that a schedule is due.
  await deployment.query(
    `insert into pgboss.job (name, data) values ('__pgboss__send-it', '{"name": "sweep-media"}')`,
  );
  await api.logged('Work in the background failed');

  expect((await api.visitor.get('/health')).status).toBe(200);
});
