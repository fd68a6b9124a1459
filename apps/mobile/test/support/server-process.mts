// Runs the test server outside Jest, which cannot load it. Tests reach its stand-ins through a
// second port, where `POST /NAME` with a JSON list of arguments runs one of the commands below.
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { json } from 'node:stream/consumers';

import { drawLifterVideo } from '../../../../dev/drawn-lifter';
import { fixedAnalysis } from '../../../../test/stand-ins/fixed-analysis';
import { startTestServer } from '../../../../test/support/test-server';

// Both are kept by lifter, since test files share this server.
const nextResults = new Map();
const holds = new Map();

async function analyse(path: string) {
  const [lift] = await server.query('select user_id, reps from lifts where video_key = $1', [
    basename(path, '.mp4'),
  ]);
  await holds.get(lift.user_id)?.released;
  const result = nextResults.get(lift.user_id) ?? fixedAnalysis(lift.reps);
  nextResults.delete(lift.user_id);
  return result;
}

const commands = {
  signUp: (options) => server.signUp(options),
  moderate: (...words) => server.moderate(...words),
  codeFor: (email) => server.mail.codeFor(email),
  appleSignIn: (claims) => server.apple.signIn(claims),
  analyseNextAs: (userId, result) => void nextResults.set(userId, result),
  holdAnalyses(userId) {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    holds.set(userId, { released, release });
  },
  releaseAnalyses: (userId) => holds.get(userId).release(),
};

const backstage = createServer(async (call, reply) => {
  reply.setHeader('Content-Type', 'application/json');
  try {
    const result = await commands[call.url.slice(1)](...(await json(call)));
    reply.end(JSON.stringify(result ?? null));
  } catch (error) {
    reply.writeHead(500).end(JSON.stringify(error.message));
  }
});

const folder = await mkdtemp(join(tmpdir(), 'chalkline-screens-'));
const videoPath = join(folder, 'set.mp4');
const [server] = await Promise.all([
  // Several analysers, so that one test's held analysis keeps no other test waiting.
  startTestServer({ analyser: { analyse }, settings: { ANALYSERS: 3 } }),
  drawLifterVideo(videoPath, { reps: 1, size: { width: 180, height: 320 }, fps: 10 }),
  once(backstage.listen(0, '127.0.0.1'), 'listening'),
]);

// Also fires when Jest is killed, so that no database is left behind.
process.once('disconnect', async () => {
  holds.forEach(({ release }) => release());
  await Promise.all([server.close(), rm(folder, { recursive: true })]);
  process.exit();
});
process.send({
  url: server.url,
  backstageUrl: `http://127.0.0.1:${backstage.address().port}`,
  videoPath,
});
