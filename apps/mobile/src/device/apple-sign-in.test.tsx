import { native } from '../../test/stand-ins/native-code';

import { hash } from 'node:crypto';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { appleId } from './apple-sign-in';

const { requestAsync, formatFullName } = native.ExpoAppleAuthentication;
formatFullName.mockImplementation(({ givenName, familyName }) => `${givenName} ${familyName}`);

const aCredential = (fields = {}) => ({
  user: '001',
  identityToken: 'token',
  authorizationCode: 'code',
  fullName: null,
  ...fields,
});

const failureWith = (code) => Object.assign(new Error('Failed'), { code });

test("Apple is given the nonce's hash, and the server the nonce", async () => {
  requestAsync.mockResolvedValue(aCredential());

  const { nonce } = await appleId.authorise();

  expect(requestAsync.mock.lastCall[0].nonce).toBe(hash('sha256', nonce));
});

test('the code that lets the server revoke the sign-in is passed on', async () => {
  requestAsync.mockResolvedValue(aCredential());

  expect(await appleId.authorise()).toMatchObject({ authorizationCode: 'code' });
});

test.each([
  ['Sam', 'Carter', 'Sam Carter'],
  ['Alexandra', 'Featherstonehaugh', 'Alexandra'],
  [null, null, undefined],
])('the name %s %s is suggested as %s', async (givenName, familyName, expected) => {
  requestAsync.mockResolvedValue(aCredential({ fullName: { givenName, familyName } }));

  expect((await appleId.authorise()).name).toBe(expected);
});

test("closing Apple's sheet is no failure", async () => {
  requestAsync.mockRejectedValue(failureWith('ERR_REQUEST_CANCELED'));

  expect(await appleId.authorise()).toBeNull();
});

test('any other failure of the sheet is passed on', async () => {
  requestAsync.mockRejectedValue(failureWith('ERR_REQUEST_FAILED'));

  await expect(appleId.authorise()).rejects.toThrow('Failed');
});

test("Apple's own button reports a press", () => {
  const onPress = jest.fn();
  render(<appleId.Button height={52} onPress={onPress} />);

  fireEvent(screen.root, 'buttonPress');

  expect(onPress).toHaveBeenCalled();
});
