import { toKg } from '@chalkline/shared';
import { screen, waitFor, within } from '@testing-library/react-native';

import {
  createTestDevice,
  fixedAnalysis,
  openAnalysis,
  openApp,
  press,
  restartApp,
  saveAnalysedLift,
  signUpLifter,
} from '../support';

async function openCard({ profile, other, ...fields } = {}) {
  const lifter = await signUpLifter(profile);
  if (other) await lifter.saveLift({ performedAt: '2025-01-01', ...other });
  const { id } = await lifter.saveLift(fields);
  return { lifter, ...(await openApp({ lifter, url: `/lifts/${id}/share` })) };
}

/** Presses Export, and gives queries for the very view that was captured. */
async function exportCard(device) {
  await press('Export');
  await waitFor(() => expect(device.shareFile).toHaveBeenCalled());
  const [captured] = device.captureView.mock.lastCall;
  return within(screen.UNSAFE_root.find(({ instance }) => instance === captured.current));
}

test('acceptance check 12: Export opens the share sheet with a PNG of the scores', async () => {
  const { device } = await openAnalysis();
  await press('Share Card');

  const card = await exportCard(device);

  expect(device.shareFile).toHaveBeenCalledWith('file:///card.png', 'png');
  for (const text of ['86', '88', '95', '74', '90', 'Verified']) {
    expect(card.getByText(text)).toBeVisible();
  }
});

test('the picture is 1080 by 1350 pixels', async () => {
  const { device } = await openCard();
  await exportCard(device);

  expect(device.captureView.mock.lastCall[1]).toEqual({ width: 1080, height: 1350 });
});

test('a record with no video gets a card', async () => {
  const { device } = await openCard({ weightKg: 140, reps: 5, performedAt: '2025-04-01' });

  const card = await exportCard(device);

  for (const text of ['140 kg × 5', 'Estimated 1RM 163.5 kg', 'PR · Heaviest lift', /1 Apr 2025/]) {
    expect(card.getByText(text)).toBeVisible();
  }
});

test('more reps at a lighter weight is labelled as a record estimate', async () => {
  await openCard({ other: { weightKg: 150, reps: 1 }, weightKg: 140, reps: 5 });

  expect(await screen.findByText('PR · Estimated 1RM')).toBeVisible();
});

test('a set that beat nothing has no record label', async () => {
  const { device } = await openCard({ other: { weightKg: 200 }, weightKg: 140 });

  expect((await exportCard(device)).queryByText(/PR/)).toBeNull();
});

test("the card is in the lifter's unit", async () => {
  await openCard({ profile: { unit: 'lb' }, weightKg: toKg(225, 'lb'), reps: 10 });

  expect(await screen.findByText('225 lb × 10')).toBeVisible();
  expect(screen.getByText('Estimated 1RM 300 lb')).toBeVisible();
});

test('the card shows neither the note nor the e-mail address', async () => {
  const { device } = await openCard({ note: 'Sore knee' });

  expect((await exportCard(device)).queryByText(/Sore knee|@/)).toBeNull();
});

test("the card's text ignores the phone's text size", async () => {
  const { device } = await openAnalysis();
  await press('Share Card');

  const texts = (await exportCard(device)).getAllByText(/./);

  expect(texts.filter(({ props }) => props.allowFontScaling !== false)).toHaveLength(0);
});

test('a failed export says so', async () => {
  const { device } = await openCard();
  device.captureView.mockRejectedValueOnce(new Error('No space left on device'));
  await press('Export');

  expect(await screen.findByText('The card was not exported')).toBeOnTheScreen();
});

test('a record that has been beaten is a past one', async () => {
  await openCard({ other: { performedAt: '2025-05-01', weightKg: 200 }, weightKg: 140 });

  expect(await screen.findByText('Past PR · Heaviest lift')).toBeVisible();
});

test('the card names the variant and the RPE', async () => {
  await openCard({ variant: 'sumo', rpe: 8.5 });

  expect(await screen.findByText(/Deadlift · Sumo/)).toBeVisible();
  expect(screen.getByText(/RPE 8.5/)).toBeVisible();
});

test("a missed attempt's card claims no record and no estimate", async () => {
  const result = fixedAnalysis(1, { overall: null, detectedReps: 0 });
  const { device } = await openAnalysis({ result });
  await press('Share Card');

  const card = await exportCard(device);

  expect(card.getByText('Missed attempt')).toBeVisible();
  expect(card.queryByText(/PR|1RM/)).toBeNull();
});

test('a set whose analysis was never opened has its whole card offline', async () => {
  const lifter = await signUpLifter();
  const { id } = await saveAnalysedLift(lifter);
  const { device } = await openApp({ lifter });
  await waitFor(() => expect(device.cache.contents()).toContain('rangeOfMotion'));

  device.network.goOffline();
  await restartApp(device, `/lifts/${id}/share`);

  expect(await screen.findByText('95')).toBeVisible();
});

test('with the analysis out of reach, the card still has the overall score', async () => {
  const lifter = await signUpLifter();
  const { id } = await saveAnalysedLift(lifter);
  const device = await createTestDevice();
  device.network.answerNext(/analysis$/, 503);
  device.network.answerNext(/analysis$/, 503);
  await openApp({ lifter, device, url: `/lifts/${id}/share` });

  expect((await exportCard(device)).getByText('Form 86')).toBeVisible();
});

test('with the analysis out of reach, a set with no score is not said to have one', async () => {
  const lifter = await signUpLifter();
  const { id } = await saveAnalysedLift(lifter, {}, fixedAnalysis(3, { overall: null }));
  const device = await createTestDevice();
  device.network.answerNext(/analysis$/, 503);
  device.network.answerNext(/analysis$/, 503);
  await openApp({ lifter, device, url: `/lifts/${id}/share` });

  await screen.findByRole('button', { name: 'Export' });

  expect(screen.queryByText(/overall score/)).not.toBeOnTheScreen();
});
