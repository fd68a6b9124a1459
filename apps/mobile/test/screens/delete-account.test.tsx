import { screen, waitFor } from '@testing-library/react-native';

import { openApp, openTab, press, restartApp, signInAgain, signUpLifter } from '../support';
import { openWithUnsentSet } from '../support/unsent-set';

const findFarewell = () => screen.findByText('Your account is deleted');
const everythingOn = (device) =>
  device.keychain.contents() + device.storage.contents() + device.cache.contents();
const statusOfAccount = async (lifter) => (await lifter.get('/me')).status;

async function openDeleteScreen() {
  await openTab('Profile');
  await press('Delete account');
}

async function deleteAccount() {
  await openDeleteScreen();
  await press('Delete my account');
}

test('the screen counts the sets and videos that will go, unsent ones included', async () => {
  await openWithUnsentSet();

  await openDeleteScreen();

  expect(await screen.findByText('2 sets')).toBeOnTheScreen();
  expect(screen.getByText('1 video')).toBeOnTheScreen();
});

test('deleting ends the account on the server', async () => {
  const lifter = await signUpLifter();
  await openApp({ lifter });

  await deleteAccount();
  await findFarewell();

  expect(await statusOfAccount(lifter)).toBe(401);
});

test('nothing is deleted without a yes to the last question', async () => {
  const { device } = await openApp({ lifter: await signUpLifter() });
  device.confirm.mockResolvedValue(false);

  await deleteAccount();
  await screen.findByRole('button', { name: 'Delete my account', busy: false });

  expect(device.network.calls).not.toContain('DELETE /me');
});

test('deleting leaves no sign-in, queue, video or cached log on the phone', async () => {
  const { device } = await openWithUnsentSet();
  device.network.holdNextReply('POST /lifts');
  device.network.goOnline();

  await deleteAccount();
  await findFarewell();

  expect(everythingOn(device)).toBe('');
  expect(device.videoFolder.count()).toBe(0);
});

test('deleting leaves no cached leaderboard on the phone', async () => {
  const { device } = await openApp({ lifter: await signUpLifter(), url: '/leaderboard' });
  await waitFor(() => expect(device.storage.contents()).toContain('leaderboard'));

  await deleteAccount();
  await findFarewell();

  expect(everythingOn(device)).toBe('');
});

test('offline, deleting fails and the phone keeps the unsent video', async () => {
  const { device } = await openWithUnsentSet();

  await deleteAccount();

  expect(await screen.findByText('Deleting did not finish')).toBeOnTheScreen();
  expect(device.videoFolder.count()).toBe(1);
});

test("the phone is wiped even where the server's reply is lost", async () => {
  const lifter = await signUpLifter();
  const { device } = await openApp({ lifter });
  device.network.holdNextReply('DELETE /me');
  await deleteAccount();
  await waitFor(async () => expect(await statusOfAccount(lifter)).toBe(401));

  device.network.loseServer();
  device.network.goOnline();
  await findFarewell();

  expect(everythingOn(device)).toBe('');
});

test('a deletion whose reply never came is finished at the next launch', async () => {
  const lifter = await signUpLifter();
  const { device } = await openApp({ lifter });
  device.network.holdNextReply('DELETE /me');
  await deleteAccount();
  await waitFor(async () => expect(await statusOfAccount(lifter)).toBe(401));
  device.network.goOffline();
  await screen.findByText('Deleting did not finish');
  screen.unmount();

  device.network.goOnline();
  await openApp({ device });
  await findFarewell();

  expect(everythingOn(device)).toBe('');
});

test('deleting leaves no exported log on the phone', async () => {
  const { device } = await openApp({ lifter: await signUpLifter(), url: '/profile' });
  await press(/Export log/);
  await waitFor(() => expect(device.shareFile).toHaveBeenCalled());

  await deleteAccount();
  await findFarewell();

  expect(device.csvFiles.read(device.shareFile.mock.lastCall[0])).toBeUndefined();
});

test('an account that was deleted on another phone is erased from this one', async () => {
  const { lifter, device } = await openWithUnsentSet();
  await (await signInAgain(lifter)).delete('/me');

  device.network.goOnline();
  await findFarewell();

  expect([everythingOn(device), device.videoFolder.count()]).toEqual(['', 0]);
});

test('a sign-in that lapses after a failed deletion is not taken for a deletion', async () => {
  const lifter = await signUpLifter();
  const { device } = await openApp({ lifter });
  device.network.answerNext('DELETE /me', 503, { message: 'Try again shortly.' });
  await deleteAccount();
  await screen.findByText('Deleting did not finish');

  await lifter.post('/auth/sign-out');
  await restartApp(device);

  expect(await screen.findByText('Your sign-in has ended')).toBeOnTheScreen();
});
