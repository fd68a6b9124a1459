import { execa } from 'execa';

import { publishedAppleKeys } from './auth/apple-tokens';
import { createSmtpMailer } from './auth/smtp-mailer';
import { systemClock } from './infrastructure/dependencies';
import { createLogger, describeError } from './infrastructure/logging';
import { readSettings, type Settings } from './infrastructure/settings';
import { migrateDatabase } from './migrate';
import { createServer } from './server';
import { AnalyserPool } from './videos/analysis/analyser-pool';

const COMMANDS: Record<string, (settings: Settings) => Promise<void>> = {
  all: (settings) => serve(settings, { api: true, worker: true }),
  api: (settings) => serve(settings, { api: true, worker: false }),
  worker: (settings) => serve(settings, { api: false, worker: true }),
  migrate: (settings) => migrateDatabase(settings.DATABASE_URL),
};

/** Runs until the process is told to stop. */
async function serve(settings: Settings, roles: { api: boolean; worker: boolean }): Promise<void> {
  await Promise.all(['ffmpeg', 'ffprobe'].map(requireProgram));
  const logger = createLogger('info');
  // pg-boss's scheduler leaves its last query unawaited, so a dropped connection would be fatal.
  process.on('unhandledRejection', (err) => logger.error({ err }, 'Work in the background failed'));
  const entry = new URL('analyser-process.js', import.meta.url);
  const analyser = new AnalyserPool({ entry, size: settings.ANALYSERS, logger });
  const server = await createServer(settings, {
    mailer: createSmtpMailer(settings),
    analyser,
    clock: systemClock,
    appleKeys: publishedAppleKeys(),
    logger,
  });
  // Not `once`: with no listener left, execa or a repeated signal would end the process at once.
  const toldToStop = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));

  if (roles.worker) {
    await analyser.warmUp();
    await server.work();
  }
  const url = roles.api ? await server.listen() : undefined;
  logger.info({ ...roles, url }, 'Chalkline is running');

  await toldToStop;
  logger.info('Chalkline is stopping');
  await server.close();
  await analyser.close();
}

async function requireProgram(name: string): Promise<void> {
  const { failed } = await execa(name, ['-version'], { reject: false });
  if (failed) throw new Error(`${name} is not installed, or is not on the PATH.`);
}

try {
  const [name = 'all'] = process.argv.slice(2);
  const command = COMMANDS[name];
  if (!command) throw new Error(`"${name}" is not one of ${Object.keys(COMMANDS).join(', ')}.`);
  await command(readSettings(process.env));
} catch (error) {
  console.error(`Chalkline cannot run:\n${describeError(error).message}`);
  process.exit(1);
}
