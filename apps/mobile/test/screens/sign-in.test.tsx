import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  anEmail,
  askForCode,
  codeFor,
  fillIn,
  openApp,
  press,
  restartApp,
  signInAs,
  signUpLifter,
} from '../support';

const findSetup = () => screen.findByRole('heading', { name: 'Set up your log' });
const findLog = () => screen.findByRole('heading', { name: 'Log' });

async function openCodeStep() {
  const email = anEmail();
  const { device } = await openApp();
  await askForCode(email);
  return { device, email, code: await codeFor(email) };
}

const anyCodeBut = (code) => (code === '000000' ? '111111' : '000000');

test('a signed-out lifter who follows a link reaches only Sign-in', async () => {
  await openApp({ url: '/profile' });

  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

test('a first sign-in leads to Setup', async () => {
  await openApp();

  await signInAs(anEmail());

  expect(await findSetup()).toBeOnTheScreen();
});

test('an address typed with spaces and capitals opens the same account', async () => {
  const { email } = await signUpLifter();
  await openApp();

  await askForCode(` ${email.toUpperCase()} `);
  await fillIn('Code', await codeFor(email));

  expect(await findLog()).toBeOnTheScreen();
});

test('a mailed code still signs in after the app has been closed', async () => {
  const { device, code } = await openCodeStep();

  await restartApp(device);
  await fillIn('Code', code);

  expect(await findSetup()).toBeOnTheScreen();
});

test.each([
  ['Privacy', '/privacy'],
  ['Deleting an account', '/delete-account'],
])("the link %s opens the server's page", async (link, path) => {
  const { device } = await openApp();

  await press(link, 'link');

  expect(Linking.openURL).toHaveBeenLastCalledWith(device.apiUrl + path);
});

test('a sign-in outlives a restart', async () => {
  const { device } = await openApp();
  await signInAs((await signUpLifter()).email);
  await findLog();

  await restartApp(device);

  expect(await findLog()).toBeOnTheScreen();
});

test('the token is kept in the keychain and nowhere else', async () => {
  const { device } = await openApp();

  await signInAs((await signUpLifter()).email);
  await findLog();

  const { token } = JSON.parse(await device.keychain.getItem('sign-in'));
  expect(device.storage.contents() + device.cache.contents()).not.toContain(token);
});

test('a malformed address is refused on its field, with no call', async () => {
  const { device } = await openApp();

  await fillIn('E-mail', 'sam@');
  await press('Send code');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
  expect(device.network.calls).toEqual([]);
});

test('an unreachable server is a toast whose Retry sends the code', async () => {
  const { device } = await openApp();
  device.network.loseServer();
  await fillIn('E-mail', anEmail());
  await press('Send code');
  await screen.findByText(/could not be reached/);

  device.network.goOnline();
  await press('Retry');

  expect(await screen.findByLabelText('Code')).toBeOnTheScreen();
});

test('a wrong code is an inline error, and clears the field', async () => {
  const { code } = await openCodeStep();

  await fillIn('Code', anyCodeBut(code));

  expect(await screen.findByRole('alert')).toHaveTextContent(/That code is not right/);
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
});

test('the right code still works after a wrong one', async () => {
  const { code } = await openCodeStep();
  await fillIn('Code', anyCodeBut(code));
  await screen.findByRole('alert');

  await fillIn('Code', code);

  expect(await findSetup()).toBeOnTheScreen();
});

test('a code pasted with a space in it is accepted', async () => {
  const { code } = await openCodeStep();

  await fillIn('Code', `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await findSetup()).toBeOnTheScreen();
});

test('a code that could not be checked need not be typed again', async () => {
  const { device, code } = await openCodeStep();
  device.network.goOffline();
  await fillIn('Code', code);
  await screen.findByText('The code was not checked');

  device.network.goOnline();
  await press('Sign in');

  expect(await findSetup()).toBeOnTheScreen();
});

test('going back for another address keeps the one that was typed', async () => {
  const { email } = await openCodeStep();

  await press('Use another address');

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
});

describe('a new code', () => {
  const realNow = Date.now;
  afterEach(() => void (Date.now = realNow));

  test('cannot be asked for at once', async () => {
    await openCodeStep();

    expect(screen.getByText(/ask for a new code in \d+ s/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  });

  test('can be asked for after half a minute, and signs the lifter in', async () => {
    const { email } = await openCodeStep();
    Date.now = () => realNow() + 30_000;

    await press('Send a new code');
    await screen.findByText('A new code is on its way');
    await fillIn('Code', await codeFor(email));

    expect(await findSetup()).toBeOnTheScreen();
  });
});
