import { withTimeout } from 'es-toolkit';
import { execa } from 'execa';
import type { Logger } from 'pino';

import { APPLE, publishedAppleKeys } from './auth/apple-tokens';
import { createSmtpMailer } from './auth/smtp-mailer';
import { systemClock, type Dependencies } from './infrastructure/dependencies';
import { createLogger, describeError } from './infrastructure/logging';
import { MetricsServer } from './infrastructure/monitoring/metrics-server';
import { readSettings, type Settings } from './infrastructure/settings';
import { migrateDatabase } from './migrate';
import { ModerateCommand } from './moderation/moderate-command';
import { createServer } from './server';
import { AnalyserPool } from './videos/analysis/analyser-pool';

/** Docker kills a process ten seconds after asking it to stop. */
const STOP_TIMEOUT_MS = 9000;

const COMMANDS: Record<string, (settings: Settings, words: string[]) => Promise<void>> = {
  all: (settings) => serve(settings, { api: true, worker: true }),
  api: (settings) => serve(settings, { api: true, worker: false }),
  worker: (settings) => serve(settings, { api: false, worker: true }),
  migrate: (settings) => migrateDatabase(settings.DATABASE_URL),
  moderate,
};

/** Runs until the process is told to stop. */
async function serve(settings: Settings, roles: { api: boolean; worker: boolean }): Promise<void> {
  await Promise.all(['ffmpeg', 'ffprobe'].map(requireProgram));
  const logger = createLogger('info');
  // pg-boss's scheduler leaves its last query unawaited, so a dropped connection would be fatal.
  process.on('unhandledRejection', (err) => logger.error({ err }, 'Work in the background failed'));
  const dependencies = createDependencies(settings, logger);
  const { analyser } = dependencies;
  const server = await createServer(settings, dependencies);
  // Not `once`: with no listener left, execa or a repeated signal would end the process at once.
  const toldToStop = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));

  if (roles.worker) {
    await analyser.warmUp();
    await server.work();
  }
  const url = roles.api ? await server.listen() : undefined;
  await server.app.get(MetricsServer).listen();
  logger.info({ ...roles, url }, 'Chalkline is running');

  await toldToStop;
  logger.info('Chalkline is stopping');
  await withTimeout(() => server.close(), STOP_TIMEOUT_MS).catch((err: unknown) => {
    logger.error({ err }, 'Chalkline did not stop cleanly');
    process.exitCode = 1;
  });
  await analyser.close();
  // A connection to a stalled database never finishes closing, and would keep the process alive.
  process.exit();
}

/** Runs one of the operator's actions on a server that neither listens nor works. */
async function moderate(settings: Settings, words: string[]): Promise<void> {
  const server = await createServer(settings, createDependencies(settings, createLogger('error')));
  try {
    await server.app.init();
    console.log(await server.app.get(ModerateCommand).run(words));
  } finally {
    await server.close();
  }
}

function createDependencies(
  settings: Settings,
  logger: Logger,
): Dependencies & { analyser: AnalyserPool } {
  const entry = new URL('analyser-process.js', import.meta.url);
  return {
    mailer: createSmtpMailer(settings),
    analyser: new AnalyserPool({ entry, size: settings.ANALYSERS, logger }),
    clock: systemClock,
    appleKeys: publishedAppleKeys(),
    appleUrl: APPLE,
    logger,
  };
}

async function requireProgram(name: string): Promise<void> {
  const { failed } = await execa(name, ['-version'], { reject: false });
  if (failed) throw new Error(`${name} is not installed, or is not on the PATH.`);
}

try {
  const [name = 'all', ...words] = process.argv.slice(2);
  const command = COMMANDS[name];
  if (!command) throw new Error(`"${name}" is not one of ${Object.keys(COMMANDS).join(', ')}.`);
  await command(readSettings(process.env), words);
} catch (error) {
  console.error(`Chalkline cannot run:\n${describeError(error).message}`);
  process.exit(1);
}
