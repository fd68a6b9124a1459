// The modules that are a call or two each, reached through the device that the app is given.
import { native } from '../../test/stand-ins/native-code';

import { Alert, Linking, PixelRatio } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

Object.assign(process.env, { EXPO_PUBLIC_API_URL: 'https://api.example.com' });
const { phone } = jest.requireActual('./phone');

test("the server's address is the one that the app was built with", () => {
  expect(phone.apiUrl).toBe('https://api.example.com');
});

describe('the keychain', () => {
  const stored = new Map();
  const secureStore = native.ExpoSecureStore;
  secureStore.getValueWithKeyAsync.mockImplementation(async (key) => stored.get(key) ?? null);
  secureStore.setValueWithKeyAsync.mockImplementation(async (value, key) => stored.set(key, value));
  secureStore.deleteValueWithKeyAsync.mockImplementation(async (key) => stored.delete(key));

  test('gives back what it was given', async () => {
    await phone.keychain.setItem('sign-in', 'token');

    expect(await phone.keychain.getItem('sign-in')).toBe('token');
  });

  test('forgets what is removed', async () => {
    await phone.keychain.setItem('sign-in', 'token');

    await phone.keychain.removeItem('sign-in');

    expect(await phone.keychain.getItem('sign-in')).toBeNull();
  });
});

describe('a question', () => {
  function ask() {
    const alert = jest.spyOn(Alert, 'alert');
    const answer = phone.confirm({ title: 'Delete?', message: '', confirmLabel: 'Delete' });
    const [, , buttons, { onDismiss }] = alert.mock.lastCall;
    return { answer, buttons, onDismiss };
  }

  test.each([
    ['Delete', true],
    ['Cancel', false],
  ])('answered with %s gives %s', async (label, expected) => {
    const { answer, buttons } = ask();

    buttons.find(({ text }) => text === label).onPress();

    expect(await answer).toBe(expected);
  });

  test('that is dismissed is a no', async () => {
    const { answer, onDismiss } = ask();

    onDismiss();

    expect(await answer).toBe(false);
  });
});

test("iOS is asked for a view's picture in points", async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  await phone.captureView({ current: 1 }, { width: 1080, height: 1350 });

  expect(native.RNViewShot.captureRef.mock.lastCall[1]).toMatchObject({
    format: 'png',
    width: 360,
    height: 450,
  });
});

test('the share sheet is told the type of its file, in the terms of both systems', async () => {
  await phone.shareFile('file:///card.png', 'png');

  expect(native.ExpoSharing.shareAsync).toHaveBeenCalledWith('file:///card.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});

test("a record is felt as the system's success", () => {
  phone.celebrate();

  expect(native.ExpoHaptics.notificationAsync).toHaveBeenCalledWith('success');
});

test('keeping the phone awake ends under the tag that it began with', () => {
  const { activate, deactivate } = native.ExpoKeepAwake;
  const stop = phone.keepAwake();

  stop();

  expect(deactivate).toHaveBeenCalledWith(...activate.mock.lastCall);
});

test("Open Settings opens the app's own page", async () => {
  await phone.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
