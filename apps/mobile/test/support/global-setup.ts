import { fork } from 'node:child_process';
import path from 'node:path';

/** Starts one real server for the whole run, and tells the tests where it is. */
export default async function startServer() {
  const child = fork(path.join(__dirname, 'server-process.mts'), {
    cwd: path.join(__dirname, '../../../..'),
    execArgv: ['--import', '@swc-node/register/esm-register'],
  });
  const addresses = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', () => reject(new Error('The test server did not start.')));
  });
  process.env.TEST_SERVER = JSON.stringify(addresses);
  globalThis.serverProcess = child;
  // Tests call the server with Node's fetch, which Expo would replace with its native one.
  Object.assign(process.env, { EXPO_PUBLIC_USE_RN_FETCH: '1' });
}
