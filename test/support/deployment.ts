import { execa } from 'execa';

import { startSmtpInbox } from '../stand-ins/smtp-inbox';
import { httpClient } from './http-client';
import { signUp, type SignUpOptions } from './lifter';
import type { ProductionBuild } from './production-build';
import { createTestSite } from './test-site';
import { waitFor } from './wait-for';

type Environment = Record<string, string>;

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;
export type RunningServer = Awaited<ReturnType<Deployment['start']>>;

/** Runs the production build as real processes, on one database, media folder and mail server. */
export async function createDeployment(build: Pick<ProductionBuild, 'main'>) {
  const [site, inbox] = await Promise.all([createTestSite(), startSmtpInbox()]);
  const processes: ReturnType<typeof launch>[] = [];

  return {
    ...site,
    inbox,

    /** `launcher` is a command to run the server under. A worker alone has no address. */
    async start(
      role: 'all' | 'api' | 'worker',
      changes: Environment = {},
      launcher: string[] = [],
    ) {
      const environment = { ...site.environment, SMTP_URL: inbox.url, ...changes };
      const server = launch([...launcher, process.execPath, build.main, role], environment);
      processes.push(server);
      const { url } = await server.logged('Chalkline is running');
      return {
        ...server,
        url: url as string,
        visitor: httpClient(url),
        signUp: (options?: SignUpOptions) => signUp(url, inbox, options),
      };
    },

    async remove() {
      await Promise.all(processes.map((server) => server.stop('SIGTERM')));
      await Promise.all([site.remove(), inbox.close()]);
    },
  };
}

function launch([program = '', ...args]: string[], environment: Environment) {
  const env = { PATH: process.env.PATH, NODE_ENV: 'production', ...environment };
  const child = execa(program, args, {
    env,
    extendEnv: false,
    all: true,
    buffer: false,
    reject: false,
    forceKillAfterDelay: 60_000,
  });
  let output = '';
  child.all.on('data', (chunk) => (output += chunk));

  return {
    pid: child.pid,
    output: () => output,

    /** Waits for a log line with this message, and gives its fields. */
    logged: (message: string) =>
      waitFor(`"${message}"`, () => {
        const line = output.split('\n').find((text) => text.endsWith(`"msg":"${message}"}`));
        if (!line && child.exitCode !== null) throw new Error(`The server ended:\n${output}`);
        return line && JSON.parse(line);
      }),

    /** Gives the exit code. */
    async stop(signal: NodeJS.Signals) {
      child.kill(signal);
      return (await child).exitCode;
    },
  };
}
