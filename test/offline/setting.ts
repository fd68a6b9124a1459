import { afterAll } from 'vitest';

import { startTestServer } from '../support/test-server';
import { Phone } from './phone';

export const server = await startTestServer();
afterAll(() => server.close());

export const CREATE = /^POST \/lifts$/;
export const LIST = /^GET \/lifts$/;
export const UPLOAD = /^POST .*\/video$/;

export async function aLifterWithPhone() {
  const sam = await server.signUp();
  return { sam, phone: await Phone.of(server.url, sam) };
}
