import { screen, waitFor } from '@testing-library/react-native';

import { moderate, openApp, openTab, press, signUpLifter } from '../support';

const rivals = [];
afterEach(() => Promise.all(rivals.splice(0).map((rival) => rival.delete('/me'))));

/** Leads the all-time board, which every test's lifters share. */
async function aLeader() {
  const lifter = await signUpLifter({ displayName: 'Kim' });
  rivals.push(lifter);
  const { id: liftId } = await lifter.saveLift({ weightKg: 499, reps: 1 });
  const { body } = await lifter.get('/leaderboard?category=heaviest&period=all');
  return { ...lifter, liftId, lifterId: body.me.lifterId };
}

async function openLeadersRow() {
  const kim = await aLeader();
  const { device } = await openApp({ lifter: await signUpLifter(), url: '/leaderboard' });
  await press('All-time', 'radio');
  await press(/Kim, 499 kg/);
  return { kim, device };
}

describe("another lifter's row", () => {
  test('can be reported to the operator', async () => {
    const { kim } = await openLeadersRow();

    await press(/^Report the lift/);

    await screen.findByText('Report sent');
    expect(await moderate('reports')).toContain(kim.liftId);
  });

  test('says so when a report could not be sent', async () => {
    const { device } = await openLeadersRow();
    device.network.goOffline();

    await press(/^Report the name/);

    expect(await screen.findByText('The report was not sent')).toBeOnTheScreen();
  });

  test('goes at once when its lifter is hidden', async () => {
    const { device } = await openLeadersRow();
    device.network.holdNextReply('GET /leaderboard');

    await press(/^Hide this lifter/);

    await screen.findByText('Kim is hidden');
    await waitFor(() => expect(screen.queryByLabelText(/Kim, 499 kg/)).not.toBeOnTheScreen());
  });

  test('comes back when its lifter is shown again from Profile', async () => {
    await openLeadersRow();
    await press(/^Hide this lifter/);
    await screen.findByText('Kim is hidden');

    await openTab('Profile');
    await press('Hidden lifters');
    await press('Show');

    expect(await screen.findByText('Nobody is hidden')).toBeOnTheScreen();
  });
});

describe('a lifter is told', () => {
  test.each([
    ['remove-lift', 'liftId', /removed your 499 kg × 1 of 1 Apr 2025/],
    ['remove-lifter', 'lifterId', 'You were taken off the leaderboard'],
    ['reset-name', 'lifterId', 'Your name was reset'],
  ])('of %s', async (action, id, words) => {
    const kim = await aLeader();
    await moderate(action, kim[id]);

    await openApp({ lifter: kim, url: '/leaderboard' });

    expect(await screen.findByText(words)).toBeOnTheScreen();
  });

  test('until they have read it', async () => {
    const kim = await aLeader();
    await moderate('reset-name', kim.lifterId);
    await openApp({ lifter: kim, url: '/profile' });

    await press('OK');

    await waitFor(() => expect(screen.queryByText('Your name was reset')).not.toBeOnTheScreen());
  });
});
