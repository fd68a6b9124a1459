import { APPLE, publishedAppleKeys } from '../apps/api/src/auth/apple-tokens';
import { systemClock, type Mailer } from '../apps/api/src/infrastructure/dependencies';
import { createLogger } from '../apps/api/src/infrastructure/logging';
import { readSettings } from '../apps/api/src/infrastructure/settings';
import { createServer, type Server } from '../apps/api/src/server';
import { AnalyserPool } from '../apps/api/src/videos/analysis/analyser-pool';
import { allowBrowsers } from './allow-browsers';
import { readBundleId } from './expo';

type DevSettings = Record<'DATABASE_URL' | 'MEDIA_DIR' | 'PUBLIC_URL' | 'HOST' | 'PORT', string>;

const printingMailer: Mailer = {
  sendSignInCode(email, code) {
    console.log(`\nThe sign-in code for ${email} is ${code}\n`);
    return Promise.resolve();
  },
};

/** The real API, worker and analyser, with sign-in codes printed instead of mailed. */
export async function startDevServer(
  devSettings: DevSettings,
): Promise<Pick<Server, 'app' | 'close'>> {
  const settings = readSettings({
    ...devSettings,
    AUTH_SECRET: 'known to all, so for development only',
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'chalkline@example.com',
    APPLE_BUNDLE_ID: readBundleId(),
  });
  const logger = createLogger('warn');
  const entry = new URL('../apps/api/src/analyser-process.ts', import.meta.url);
  const analyser = new AnalyserPool({ entry, size: settings.ANALYSERS, logger });
  const server = await createServer(settings, {
    mailer: printingMailer,
    analyser,
    clock: systemClock,
    appleKeys: publishedAppleKeys(),
    appleUrl: APPLE,
    logger,
  });

  allowBrowsers(server);
  await server.listen();
  await analyser.warmUp();
  await server.work();

  return {
    app: server.app,
    async close() {
      await server.close();
      await analyser.close();
    },
  };
}
