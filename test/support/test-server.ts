import type { Dependencies } from '../../apps/api/src/infrastructure/dependencies';
import { createLogger } from '../../apps/api/src/infrastructure/logging';
import { readSettings, type Settings } from '../../apps/api/src/infrastructure/settings';
import { ModerateCommand } from '../../apps/api/src/moderation/moderate-command';
import { createServer } from '../../apps/api/src/server';
import { allowBrowsers } from '../../dev/allow-browsers';
import { createAppleStandIn } from '../stand-ins/apple';
import { createFixedAnalyser } from '../stand-ins/fixed-analyser';
import { KeptMail } from '../stand-ins/kept-mail';
import { SettableClock } from '../stand-ins/settable-clock';
import { httpClient } from './http-client';
import { signUp, type SignUpOptions } from './lifter';
import { createTestSite, type TestSite } from './test-site';
import { waitFor } from './wait-for';

export interface TestServerOptions extends Partial<
  Pick<Dependencies, 'analyser' | 'mailer' | 'appleKeys' | 'appleUrl'>
> {
  settings?: Partial<Settings>;
  /** Answers the browser preview, which has another origin. */
  cors?: boolean;
  /** A database and media folder that already hold something. */
  site?: TestSite;
  /** False leaves jobs in the queue until `work` is called. */
  worker?: boolean;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real API and worker in this process, on a database and a port of their own. */
export async function startTestServer({
  settings: changes,
  cors,
  site: givenSite,
  worker = true,
  ...dependencies
}: TestServerOptions = {}) {
  const [site, apple] = await Promise.all([givenSite ?? createTestSite(), createAppleStandIn()]);
  const settings = { ...readSettings(site.environment), ...changes };
  const mail = new KeptMail();
  const clock = new SettableClock();
  const analyser = dependencies.analyser ?? createFixedAnalyser(site.databaseUrl);
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });

  const server = await createServer(settings, {
    mailer: mail,
    analyser,
    clock,
    appleKeys: apple.keys,
    // Apple is called only by a server that has been given a key, and a stand-in with it.
    appleUrl: '',
    logger,
    ...dependencies,
  });
  if (cors) allowBrowsers(server);
  const url = await server.listen();
  // The port is known only now.
  settings.PUBLIC_URL = url;
  if (worker) await server.work();

  return {
    ...site,
    url,
    app: server.app,
    work: server.work,
    mail,
    clock,
    analyser,
    apple,
    logLines,
    /** Waits for the log line of a job with these fields, and gives it. */
    jobEnded: (fields: Record<string, unknown>) =>
      waitFor('the job to end', () =>
        logLines
          .map((text) => JSON.parse(text))
          .find((line) => Object.keys(fields).every((name) => line[name] === fields[name])),
      ),
    /** A client with no token. */
    visitor: httpClient(url),
    signUp: (options?: SignUpOptions) => signUp(url, mail, options),
    /** Does what `npm start -- moderate` does, and gives what it would print. */
    moderate: (...words: string[]) => server.app.get(ModerateCommand).run(words),
    async close() {
      await server.close();
      await site.remove();
    },
  };
}
