import { onlineManager } from '@tanstack/react-query';

import { explainError } from '@/lib/api-errors';

import { createTestDevice } from '../../../test/support';
import { createApi } from './client';

afterEach(() => onlineManager.setOnline(true));

async function isFault(arrange, options = {}) {
  const { network, reportError } = await createTestDevice();
  network.watch((online) => onlineManager.setOnline(online));
  arrange(network);
  const api = createApi({ baseUrl: network.url, onFault: reportError });
  await expect(api.get('/me', options)).rejects.toThrow();
  return reportError.mock.calls.length > 0;
}

test.each([400, 500, 503])('a %i is a fault', async (status) => {
  expect(await isFault((network) => network.answerNext('GET /me', status))).toBe(true);
});

test.each([401, 404, 422])('a %i is an ordinary refusal, not a fault', async (status) => {
  expect(await isFault((network) => network.answerNext('GET /me', status))).toBe(false);
});

test('no answer while the phone is online is a fault', async () => {
  expect(await isFault((network) => network.loseServer())).toBe(true);
});

test('no answer in airplane mode is not a fault', async () => {
  expect(await isFault((network) => network.goOffline())).toBe(false);
});

test('a call that the app cancelled is not a fault', async () => {
  expect(await isFault(() => {}, { signal: AbortSignal.abort() })).toBe(false);
});

describe("a Wi-Fi network's sign-in page", () => {
  async function callThroughPage(status, options = {}) {
    const { network } = await createTestDevice();
    network.showSignInPageNext('POST /auth/email/start', status);
    const api = createApi({ baseUrl: network.url, ...options });
    return api.post('/auth/email/start').then(() => 'answered', explainError);
  }

  test.each([200, 204, 401, 404, 511])('that answers %i counts as no answer', async (status) => {
    expect(await callThroughPage(status)).toMatch('Chalkline could not be reached');
  });

  test('signs nobody out', async () => {
    const onUnauthorised = jest.fn();

    await callThroughPage(401, { onUnauthorised });

    expect(onUnauthorised).not.toHaveBeenCalled();
  });
});

test.each(['json', 'arraybuffer'])(
  'a call for %s hears that the account is deleted',
  async (responseType) => {
    const { network } = await createTestDevice();
    network.answerNext('GET /me', 401, { message: 'Deleted.', accountDeleted: true });
    const onUnauthorised = jest.fn();

    const call = createApi({ baseUrl: network.url, onUnauthorised }).get('/me', { responseType });

    await expect(call).rejects.toThrow();
    expect(onUnauthorised).toHaveBeenCalledWith('deleted');
  },
);
