import Bugsnag from '@bugsnag/expo';
import NetInfo from '@react-native-community/netinfo';

import { createApi } from '@/data/api/client';

import { aLift, createTestDevice } from '../../test/support';
import { startCrashReports } from './crash-reports';

// Bugsnag's own client and delivery run in full. Only their last step, the request, is caught.
const mockSend = jest.fn();
jest.mock(
  '@bugsnag/delivery-expo',
  () => (client) => jest.requireActual('@bugsnag/delivery-expo')(client, mockSend),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const NOTE = 'Left hip sore';
const VIDEO = 'file:///var/mobile/Documents/videos/garage.mp4';
const TOKEN = 'dGhlLXRva2Vu.c2lnbmF0dXJl';
const CODE = '481516';
const EMAIL = 'sam@example.com';
const ALL_PRIVATE = [NOTE, VIDEO, TOKEN, CODE, EMAIL].join(' ');
const ANY_PRIVATE = /hip sore|\.mp4|dGhlLXRva2Vu|\b481516\b|sam@/;

/** The exact text that would go to Bugsnag because of `mishap`. */
function reportOf(mishap): Promise<string> {
  return new Promise((resolve) => {
    mockSend.mockImplementation(async (_url, { body }) => {
      resolve(body);
      return new Response();
    });
    mishap();
  });
}

const errorIn = (report) => JSON.parse(report).events[0].exceptions[0];

test('with no key, Bugsnag is never started', () => {
  const start = jest.spyOn(Bugsnag, 'start');

  startCrashReports(undefined)(new Error('Unheard'));

  expect(start).not.toHaveBeenCalled();
});

describe('with a key', () => {
  let reportError;
  beforeAll(() => {
    jest.spyOn(console, 'info').mockImplementation(() => {});
    // Stands where React Native's handler would, which ends the app.
    ErrorUtils.setGlobalHandler(() => {});
    reportError = startCrashReports('0'.repeat(32));
  });

  async function reportOfFailed(path, body?) {
    const { network } = await createTestDevice();
    network.answerNext(/./, 503, { message: ALL_PRIVATE });
    const api = createApi({ baseUrl: network.url, token: TOKEN, onFault: reportError });
    return reportOf(() => api.post(path, body).catch(() => {}));
  }

  test('an error is reported with its class, code and stack', async () => {
    const error = Object.assign(new RangeError('No room'), { code: 'ERR_DISK_FULL' });

    const reported = errorIn(await reportOf(() => reportError(error)));

    expect(reported).toMatchObject({ errorClass: 'RangeError', message: 'ERR_DISK_FULL' });
    expect(reported.stacktrace[0].file).toBe(__filename);
  });

  test('an error that nothing catches is reported, without its message', async () => {
    const report = await reportOf(() => ErrorUtils.reportFatalError(new TypeError(ALL_PRIVATE)));

    expect(JSON.parse(report).events[0].unhandled).toBe(true);
    expect(report).not.toMatch(ANY_PRIVATE);
  });

  test('a failed call is reported by its method, route and status', async () => {
    const report = await reportOfFailed(`/lifts/${aLift().id}/track?signature=${TOKEN}`);

    expect(errorIn(report).message).toBe('POST /lifts/:id/track: 503');
  });

  test('a call that keeps failing in the same way is reported once', async () => {
    const { network } = await createTestDevice();
    network.loseServer();
    const api = createApi({ baseUrl: network.url, onFault: reportError });
    const poll = () => api.get('/health').catch(() => {});
    await reportOf(poll);

    const next = await reportOf(() => poll().then(() => reportError(new SyntaxError())));

    expect(errorIn(next).errorClass).toBe('SyntaxError');
  });

  describe('no note, video path, token, code or e-mail is sent', () => {
    test.each([
      ['a set', '/lifts', aLift({ note: NOTE })],
      ['a code', '/auth/email/verify', { email: EMAIL, code: CODE }],
    ])('when sending %s fails', async (_, path, body) => {
      expect(await reportOfFailed(path, body)).not.toMatch(ANY_PRIVATE);
    });

    test('when sending a video fails', async () => {
      const form = new FormData();
      form.append('video', new Blob(['frames'], { type: 'video/mp4' }), VIDEO);

      expect(await reportOfFailed(`/lifts/${aLift().id}/video`, form)).not.toMatch(ANY_PRIVATE);
    });

    test.each([
      ["an error's message", new Error(ALL_PRIVATE)],
      ['a message that reads like a stack', new Error(`Bad note:\nat ${NOTE} (since 10:30)`)],
      ["an error's cause", new Error('Failed', { cause: new Error(ALL_PRIVATE) })],
      ['a cause that is no error', new Error('Failed', { cause: { said: ALL_PRIVATE } })],
      ['a thrown text', ALL_PRIVATE],
      ['a thrown object', { said: ALL_PRIVATE }],
    ])('from %s', async (_, thrown) => {
      expect(await reportOf(() => reportError(thrown))).not.toMatch(ANY_PRIVATE);
    });

    test('in the breadcrumbs of earlier logs, requests and errors', async () => {
      const { network } = await createTestDevice();
      console.info(ALL_PRIVATE);
      await fetch(`${network.url}/garage.mp4?signature=${TOKEN}`);
      await reportOf(() => reportError(new EvalError(ALL_PRIVATE)));

      const report = await reportOf(() => reportError(new Error('Later')));

      expect(JSON.parse(report).events[0].breadcrumbs.at(-1).name).toBe('EvalError');
      expect(report).not.toMatch(ANY_PRIVATE);
    });
  });

  test("NetInfo's own checks, which call Google, are turned off", () => {
    const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

    expect(reachabilityShouldRun()).toBe(false);
  });
});
