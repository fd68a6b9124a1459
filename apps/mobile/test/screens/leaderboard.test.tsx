import { toKg } from '@chalkline/shared';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, RefreshControl } from 'react-native';

import { shiftDay } from '@/lib/progress';

import {
  createTestDevice,
  fillIn,
  openApp,
  openTab,
  press,
  restartApp,
  sampleVideoPath,
  signUpLifter,
} from '../support';
import { fixToday } from '../support/fixed-date';

const today = '2025-06-11';
fixToday(today);

function setFontScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}
beforeEach(() => setFontScale(1));

async function openBoardAfter(sets, profile = {}) {
  const lifter = await signUpLifter(profile);
  for (const set of sets) await lifter.saveLift({ performedAt: today, ...set });
  return { lifter, ...(await openApp({ lifter, url: '/leaderboard' })) };
}

/** Every test's lifters share the real board, so an exact one has to be handed to the app. */
async function openBoardOf(rows, me = null) {
  const device = await createTestDevice();
  device.network.answerNext('GET /leaderboard', 200, { periodKey: 'all', rows, me });
  return openApp({ lifter: await signUpLifter(), url: '/leaderboard', device });
}

const boardCalls = ({ network }) => network.calls.filter((call) => call === 'GET /leaderboard');

function aRow(rank: number, fields = {}) {
  const lifter = { lifterId: crypto.randomUUID(), displayName: `Rival ${rank}` };
  return { rank, ...lifter, value: 301 - rank, verified: false, set: null, ...fields };
}

async function expectOwnRow(value: string) {
  expect(await screen.findAllByLabelText(`Sam (you), ${value}`, { exact: false })).not.toEqual([]);
}

describe('the board', () => {
  test('acceptance check 1: a new lifter has no row of their own', async () => {
    await openBoardAfter([]);

    expect(await screen.findByText(/^Log a set this week/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/\(you\)/)).toBeNull();
  });

  test('acceptance check 10: volume differs between Week and All-time', async () => {
    await openBoardAfter([
      { weightKg: 140, reps: 5 },
      { weightKg: 100, reps: 5, performedAt: shiftDay(today, -35) },
    ]);

    await press('Volume', 'radio');
    await expectOwnRow('700 kg');

    await press('All-time', 'radio');
    await expectOwnRow('1,200 kg');
  });

  test('shows weights in the viewer’s unit', async () => {
    await openBoardAfter([{ weightKg: toKg(405, 'lb') }], { unit: 'lb' });

    await expectOwnRow('405 lb');
  });

  test.each([1, 2])(
    'gives each row’s rank, name, value, set and mark at text size %d',
    async (size) => {
      setFontScale(size);

      await openBoardOf([
        aRow(1, { verified: true, set: { weightKg: 300, reps: 3 } }),
        aRow(2),
        aRow(3),
        aRow(4),
      ]);

      expect(
        await screen.findByLabelText('Rank 1, Rival 1, 300 kg, from 300 kg × 3, verified'),
      ).toBeOnTheScreen();
      expect(await screen.findByLabelText('Rank 4, Rival 4, 297 kg')).toBeOnTheScreen();
    },
  );

  test('shows the own row once while it is in view', async () => {
    const me = aRow(4, { displayName: 'Sam' });

    await openBoardOf([aRow(1), aRow(2), aRow(3), me], me);

    await screen.findByLabelText(/^Rank 1/);
    await waitFor(() => expect(screen.getAllByLabelText(/\(you\)/).length).toBe(1));
  });

  test('pins a lifter below the top 100 with their true rank', async () => {
    const top = Array.from({ length: 100 }, (_, index) => aRow(index + 1));

    await openBoardOf(top, aRow(4321, { displayName: 'Sam', value: 140 }));

    expect(
      await screen.findByLabelText('Rank 4321, Sam (you), 140 kg. 61 kg behind #100'),
    ).toBeOnTheScreen();
  });

  test('says how to take first place when nobody is ranked', async () => {
    await openBoardOf([]);

    expect(await screen.findByText('Log a set this week to take first place.')).toBeOnTheScreen();
  });

  test('shows a set that is saved from the empty board', async () => {
    const { device } = await openBoardOf([]);
    await press('New set');
    await fillIn(/^Weight/, '142.5');
    const release = device.network.holdNextReply('POST /lifts');
    device.network.answerNext('GET /leaderboard', 200, { periodKey: 'all', rows: [], me: null });
    await press('Save set');
    await waitFor(() => expect(boardCalls(device)).toHaveLength(2));

    release();

    await expectOwnRow('142.5 kg');
  });

  test('with Verified only, ranks the filmed set and not the heavier typed one', async () => {
    const { lifter } = await openBoardAfter([{ weightKg: 200 }]);
    const { id } = await lifter.saveLift({ performedAt: today, weightKg: 140 });
    await lifter.upload(id, sampleVideoPath);
    await lifter.waitForResult(id);

    fireEvent(screen.getByRole('switch', { name: 'Verified only' }), 'valueChange', true);

    await expectOwnRow('140 kg, from 140 kg × 5, verified');
  });

  test('tells a capped lifter why, and to film the lift', async () => {
    await openBoardAfter([{ weightKg: 500, reps: 20 }]);

    expect(await screen.findByText('Film your 500 kg × 20 to rank it')).toBeOnTheScreen();
    expect(screen.getByText(/833.5 kg is over 500 kg/)).toBeOnTheScreen();
  });

  test('tells a lifter with only other variants what counts', async () => {
    await openBoardAfter([{ variant: 'trap-bar' }]);

    expect(await screen.findByText(/^Log a conventional or sumo working set/)).toBeOnTheScreen();
  });

  test('is refreshed by pulling it down', async () => {
    const { lifter } = await openBoardAfter([{ weightKg: 140 }]);
    await expectOwnRow('140 kg');
    await lifter.saveLift({ performedAt: today, weightKg: 150 });

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    await expectOwnRow('150 kg');
  });
});

describe('opting out', () => {
  test('acceptance check 11: turning the leaderboard off in Profile removes the row', async () => {
    await openBoardAfter([{ weightKg: 140 }]);
    await expectOwnRow('140 kg');

    await openTab('Profile');
    fireEvent(await screen.findByRole('switch', { name: /leaderboard/ }), 'valueChange', false);
    await openTab('Leaderboard');

    await screen.findByText('You are not on the leaderboard');
    await waitFor(() => expect(screen.queryAllByLabelText(/\(you\)/).length).toBe(0));
  });

  test('a lifter who opted out can join from the board', async () => {
    await openBoardAfter([{ weightKg: 140 }], { leaderboardOptIn: false });

    await press('Join the leaderboard');

    await expectOwnRow('140 kg');
  });

  test('joining while the board is first loading does not wait for that answer', async () => {
    const lifter = await signUpLifter({ leaderboardOptIn: false });
    await lifter.saveLift({ performedAt: today, weightKg: 140 });
    const device = await createTestDevice();
    device.network.hangNext('GET /leaderboard');
    await openApp({ lifter, url: '/leaderboard', device });
    await waitFor(() => expect(boardCalls(device)).toHaveLength(1));

    await press('Join the leaderboard');

    await expectOwnRow('140 kg');
  });
});

describe('offline', () => {
  test('the last board is shown with its time, also after a restart', async () => {
    const { device } = await openBoardAfter([{ weightKg: 140 }]);
    await expectOwnRow('140 kg');
    await waitFor(() => expect(device.cache.contents()).toContain('displayName'));

    device.network.goOffline();
    await restartApp(device, '/leaderboard');

    await expectOwnRow('140 kg');
    expect(screen.getByText(/^Last updated \d+ \w+ at \d\d:\d\d$/)).toBeOnTheScreen();
  });

  test('on a connection that hangs, the board gives its time and can be asked for again', async () => {
    const { device, lifter } = await openBoardAfter([{ weightKg: 140 }]);
    await expectOwnRow('140 kg');
    device.network.holdNextReply('GET /leaderboard');
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await screen.findByText('The connection is slow');
    await screen.findByText(/^Last updated/);
    await lifter.saveLift({ performedAt: today, weightKg: 150 });

    await press('Try now');

    await expectOwnRow('150 kg');
  });

  test('a board that was never fetched says so, and loads on reconnecting', async () => {
    const { device } = await openBoardAfter([{ weightKg: 140, reps: 5 }]);
    await expectOwnRow('140 kg');

    device.network.goOffline();
    await press('Volume', 'radio');
    await screen.findByText('This board did not load');
    device.network.goOnline();

    await expectOwnRow('700 kg');
  });

  test('a phone with no room for the copy still shows the board', async () => {
    const { device } = await openBoardAfter([{ weightKg: 140, reps: 5 }]);
    device.storage.setItem.mockRejectedValue(new Error('The disk is full.'));

    await press('Volume', 'radio');

    await expectOwnRow('700 kg');
  });
});
