import { screen, waitFor } from '@testing-library/react-native';

import {
  openApp,
  openTab,
  press,
  restartApp,
  signInAgain,
  signInAs,
  signUpLifter,
} from '../support';
import { openWithUnsentSet } from '../support/unsent-set';

const findSignIn = () => screen.findByLabelText('E-mail');

async function signOut() {
  await openTab('Profile');
  await press('Sign out');
}

async function expectUnsentSetToArrive(lifter) {
  await screen.findByRole('heading', { name: 'Log' });
  const elsewhere = await signInAgain(lifter);
  await waitFor(async () =>
    expect((await elsewhere.readLog())[0]).toMatchObject({ weightKg: 150, status: 'analysed' }),
  );
}

describe('signing out', () => {
  test('ends the token on the server', async () => {
    const lifter = await signUpLifter();
    await openApp({ lifter });

    await signOut();

    await waitFor(async () => expect((await lifter.get('/me')).status).toBe(401));
  });

  test('asks nothing when every set has been sent', async () => {
    const { device } = await openApp({ lifter: await signUpLifter() });

    await signOut();
    await findSignIn();

    expect(device.confirm).not.toHaveBeenCalled();
  });

  test.each(['goOffline', 'loseServer'])(
    'asks first after %s, and can be called off',
    async (cut) => {
      const { device } = await openApp({ lifter: await signUpLifter() });
      await openTab('Profile');
      device.confirm.mockResolvedValue(false);
      device.network[cut]();

      await press('Sign out');

      await waitFor(() => expect(device.confirm.mock.lastCall[0].title).toMatch(/no connection/));
      expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
    },
  );

  test('warns of unsent sets, and can then be called off', async () => {
    const { device, lifter } = await openWithUnsentSet();
    device.confirm.mockResolvedValue(false);

    await signOut();
    await restartApp(device);

    expect(device.confirm.mock.lastCall[0].title).toBe('Sign out with 1 unsent set?');
    expect(device.keychain.contents()).toContain(lifter.token);
  });

  test('works offline, and holds after a restart', async () => {
    const { device } = await openWithUnsentSet();

    await signOut();
    await findSignIn();
    await restartApp(device);

    expect(await findSignIn()).toBeOnTheScreen();
  });

  test('keeps unsent sets, which are sent when their lifter returns', async () => {
    const { device, lifter } = await openWithUnsentSet();
    await signOut();
    await findSignIn();

    device.network.goOnline();
    await signInAs(lifter.email);

    await expectUnsentSetToArrive(lifter);
  });
});

describe('a 401', () => {
  async function openWithEndedToken() {
    const { device, lifter } = await openWithUnsentSet();
    await lifter.post('/auth/sign-out');
    device.network.goOnline();
    await findSignIn();
    return lifter;
  }

  test('signs the lifter out and says why', async () => {
    await openWithEndedToken();

    expect(screen.getByText('Your sign-in has ended')).toBeOnTheScreen();
  });

  test('keeps unsent sets, which are sent when their lifter returns', async () => {
    const lifter = await openWithEndedToken();

    await signInAs(lifter.email);

    await expectUnsentSetToArrive(lifter);
  });
});

describe('another lifter on the same phone', () => {
  async function handOver() {
    const { device } = await openWithUnsentSet();
    await signOut();
    await findSignIn();
    device.network.goOnline();
    return { device, next: await signUpLifter({ displayName: 'Noor' }) };
  }

  test("sees none of the last one's sets while their own log loads", async () => {
    const { device, next } = await handOver();
    device.network.holdNextReply('GET /lifts');

    await signInAs(next.email);
    await screen.findByLabelText('Loading your log');

    expect(screen.queryAllByText(/1[45]0 kg/)).toEqual([]);
  });

  test("is not given the last one's profile when their own does not load", async () => {
    const { device, next } = await handOver();
    device.network.answerNext('GET /me', 503);

    await signInAs(next.email);

    expect(await screen.findByText('Your account did not load')).toBeOnTheScreen();
  });

  test("does not send the last one's sets", async () => {
    const { device, next } = await handOver();

    await signInAs(next.email);
    await screen.findByText('No lifts yet');

    expect(device.network.calls).not.toContain('POST /lifts');
  });
});
