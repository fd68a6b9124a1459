import { onTestFinished } from 'vitest';

import { startTestServer, type TestServerOptions } from './test-server';

/** A server that is closed when the running test ends. */
export async function aServer(options?: TestServerOptions) {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  return server;
}
