import { fileURLToPath } from 'node:url';

import { addressForPhones } from './address-for-phones';
import { DEMO_LIFTER } from './demo/lifters';
import { filmSets, seedLogs } from './demo/seed';
import { startDevServer } from './dev-server';
import { PHONE_APP, PREVIEW_APP, runExpo } from './expo';
import { requireDatabase, requireFfmpeg, requireNoReleaseServer } from './requirements';

const API_PORT = process.env.PORT ?? '3000';
const PHONE_PORT = '8081';
const PREVIEW_PORT = '8082';

async function develop(stop: AbortController): Promise<void> {
  requireNoReleaseServer(PHONE_APP);
  await requireFfmpeg();
  const databaseUrl = await requireDatabase('chalkline_dev');
  const host = addressForPhones();
  const apiUrl = `http://${host}:${API_PORT}`;
  const server = await startDevServer({
    DATABASE_URL: databaseUrl,
    MEDIA_DIR: fileURLToPath(new URL('../.data/media', import.meta.url)),
    PUBLIC_URL: apiUrl,
    HOST: '0.0.0.0',
    PORT: API_PORT,
  });

  try {
    const toFilm = await seedLogs(server.app);
    printWelcome(host, apiUrl);
    const filming = filmSets(server.app, toFilm, stop.signal).catch((error: unknown) => {
      if (!stop.signal.aborted) console.error('The demo is missing some videos:', error);
    });
    await Promise.all([serveApps(apiUrl, stop), filming]);
  } finally {
    await server.close();
  }
}

/** The phone's Expo holds the keyboard and takes Ctrl-C for itself, so its end stops the rest. */
async function serveApps(apiUrl: string, stop: AbortController): Promise<void> {
  const untilStopped = { cancelSignal: stop.signal, reject: false };
  const bundlers = [
    runExpo(['start', '--port', PHONE_PORT], {
      ...untilStopped,
      app: PHONE_APP,
      apiUrl,
      stdio: 'inherit',
    }),
    runExpo(['start', '--port', PREVIEW_PORT, '--localhost'], {
      ...untilStopped,
      app: PREVIEW_APP,
      apiUrl: `http://127.0.0.1:${API_PORT}`,
      stdio: ['ignore', 'ignore', 'inherit'],
    }),
  ];
  await Promise.race(bundlers);
  stop.abort();
  await Promise.all(bundlers);
}

function printWelcome(host: string, apiUrl: string): void {
  console.log(`
Chalkline is running. Ctrl-C stops it.

  Phone     http://${host}:${PHONE_PORT}, in a development build (see docs/phones.md)
  Preview   http://localhost:${PREVIEW_PORT}
  API       ${apiUrl}

Sign in as ${DEMO_LIFTER.email} for a year of training, or with any other address to start
afresh. The code is printed here. For a video to try: npm run draw -- lift.mp4
`);
}

const stop = new AbortController();
process.on('SIGINT', () => stop.abort());
process.on('SIGTERM', () => stop.abort());

try {
  await develop(stop);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
