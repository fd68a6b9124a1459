import { readdir, readFile } from 'node:fs/promises';
import { join, relative, resolve } from 'node:path';

import { execa } from 'execa';
import { expect, test } from 'vitest';

import { drawLifterVideo } from '../../dev/drawn-lifter';
import { aFilmedLift } from '../support/filmed-lift';
import { aDeployment, build } from '../support/test-deployment';
import { scratchPath } from '../support/videos';

function run(command, env) {
  return execa(process.execPath, [build.main, ...command.split(' ')], {
    env,
    extendEnv: false,
    reject: false,
  });
}

test('acceptance check 5: a video of 3 reps gets a score, four sub-scores, 3 rep entries and a tip', async () => {
  const server = await (await aDeployment()).start('all');
  const sam = await server.signUp();
  const video = scratchPath();
  await drawLifterVideo(video, { reps: 3 });

  const lift = await aFilmedLift(sam, { reps: 3 }, video);

  const { body: analysis } = await sam.get(`/lifts/${lift.id}/analysis`);
  const score = expect.any(Number);
  expect(analysis).toMatchObject({
    overall: score,
    form: score,
    rangeOfMotion: score,
    movementPattern: score,
    injuryRisk: score,
  });
  expect(analysis.reps).toHaveLength(3);
  expect(analysis.tips.length).toBeGreaterThan(0);
});

test('the sign-in code arrives by SMTP, from the configured sender', async () => {
  const deployment = await aDeployment();

  const { email } = await (await deployment.start('api')).signUp();

  expect(deployment.inbox.messages.get(email)).toContain('From: Chalkline <hello@example.com>');
});

test('servers that start together on an empty database all come up', async () => {
  const deployment = await aDeployment();

  const servers = await Promise.all([1, 2, 3].map(() => deployment.start('api')));

  const replies = await Promise.all(servers.map((server) => server.visitor.get('/health')));
  expect(replies.map((reply) => reply.status)).toEqual([200, 200, 200]);
});

test('the migrations can be run alone', async () => {
  const deployment = await aDeployment();

  await run('migrate', deployment.environment);

  expect(await deployment.query('select from lifts')).toEqual([]);
});

test("the operator's command prints its answer and ends", async () => {
  const { environment } = await aDeployment();

  const { exitCode, stdout } = await run('moderate reports', environment);

  expect([exitCode, stdout]).toEqual([0, 'No report is open.']);
});

test('the server names each missing setting and refuses to start', async () => {
  const { exitCode, stderr } = await run('all', { MAIL_FROM: 'hello@example.com' });

  expect(exitCode).toBe(1);
  expect(stderr.match(/\w+(?= is not set)/g)).toEqual([
    'DATABASE_URL',
    'AUTH_SECRET',
    'SMTP_URL',
    'MEDIA_DIR',
    'PUBLIC_URL',
  ]);
});

test('the server refuses to start without ffmpeg', async () => {
  const { environment } = await aDeployment();

  const { exitCode, stderr } = await run('all', { ...environment, PATH: build.dist });

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/ff\w+ is not installed/);
});

test('the build holds nothing from dev/ or test/', async () => {
  const mapNames = (await readdir(build.dist)).filter((name) => name.endsWith('.map'));
  const maps = await Promise.all(mapNames.map((name) => readFile(join(build.dist, name), 'utf8')));

  const sources = maps
    .flatMap((map) => JSON.parse(map).sources)
    .map((path) => relative('.', resolve(build.dist, path)));

  expect(sources).toContain('apps/api/src/main.ts');
  expect(sources.filter((path) => !/^(apps\/api|packages\/[\w-]+)\/src\//.test(path))).toEqual([]);
});
