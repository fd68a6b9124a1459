import { rm } from 'node:fs/promises';

import { expect, test, vi } from 'vitest';

import { MetricsServer } from '../../apps/api/src/infrastructure/monitoring/metrics-server';
import { aFilmedLift, anUploadedLift } from '../support/filmed-lift';
import { aServer } from '../support/one-test-server';

const SERVING = 'Metrics are being served';

/** A server, a lifter on it, and a scrape that gives each series by its name and labels. */
async function aMonitoredServer(options = {}) {
  const server = await aServer({ ...options, settings: { METRICS_PORT: 0 } });
  await server.app.get(MetricsServer).listen();
  const { address, port } = JSON.parse(
    server.logLines.find((line) => line.includes(SERVING)),
  ).address;

  async function scrape() {
    const text = await (await fetch(`http://${address}:${port}/metrics`)).text();
    const samples = [...text.matchAll(/^chalkline_(.+) (\S+)$/gm)];
    return Object.fromEntries(samples.map(([, series, value]) => [series, Number(value)]));
  }
  return { server, scrape, sam: await server.signUp() };
}

test('metrics are off unless their port is set', async () => {
  const server = await aServer();

  await server.app.get(MetricsServer).listen();

  expect(server.logLines.join()).not.toContain(SERVING);
});

test("metrics are not on the API's port", async () => {
  const { sam } = await aMonitoredServer();

  expect((await sam.get('/metrics')).status).toBe(404);
});

test('videos queued with no worker show as depth, a wait and no workers', async () => {
  const { server, scrape, sam } = await aMonitoredServer({ worker: false });
  await anUploadedLift(sam);
  await server.query("update pgboss.job set start_after = now() - interval '10 minutes'");
  await anUploadedLift(sam);

  const series = await scrape();

  expect(series).toMatchObject({ workers: 0, 'queue_depth{queue="analysis"}': 2 });
  expect(series['queue_oldest_wait_seconds{queue="analysis"}']).toBeGreaterThan(600);
});

test('a worker is counted until it has been silent for half a minute', async () => {
  const { server, scrape } = await aMonitoredServer();

  await server.query("insert into workers values (gen_random_uuid(), now() - interval '31 s')");

  expect((await scrape()).workers).toBe(1);
});

test('an analysis is counted by its outcome, and timed', async () => {
  const { server, scrape, sam } = await aMonitoredServer();

  await aFilmedLift(sam);
  await server.jobEnded({ queue: 'analysis' });

  expect(await scrape()).toMatchObject({
    'analyses_total{outcome="analysed"}': 1,
    'analyses_total{outcome="service busy"}': 0,
    'job_duration_seconds_count{queue="analysis",outcome="done"}': 1,
  });
});

test('requests are counted by route, with no id in a label', async () => {
  const { scrape, sam } = await aMonitoredServer();
  const { id } = await sam.saveLift();

  await sam.readLift(id);
  await sam.get(`/nowhere/${id}`);

  const series = await scrape();
  expect(
    series['request_duration_seconds_count{method="GET",route="/lifts/:id",status="200"}'],
  ).toBe(1);
  expect(Object.keys(series).join()).not.toContain(id);
});

test('the media folder shows its free space, or that it is gone', async () => {
  const { server, scrape } = await aMonitoredServer();
  expect((await scrape()).media_free_bytes).toBeGreaterThan(0);

  await rm(server.mediaDir, { recursive: true });

  expect(await scrape()).toMatchObject({
    'store_up{store="media"}': 0,
    'store_up{store="database"}': 1,
  });
});

test('a failed job logs its lift, its attempt and the cause', async () => {
  const server = await aServer();
  vi.spyOn(server.analyser, 'analyse').mockRejectedValueOnce(new Error('out of memory'));

  const { id } = await anUploadedLift(await server.signUp());

  expect(await server.jobEnded({ outcome: 'failed' })).toMatchObject({
    queue: 'analysis',
    liftId: id,
    attempt: 1,
    err: { message: 'out of memory' },
  });
});
