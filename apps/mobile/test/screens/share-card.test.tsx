import { toKg } from '@chalkline/shared';
import { screen, waitFor, within } from '@testing-library/react-native';

import { openAnalysis, openApp, press, signUpLifter } from '../support';

async function openCard({ profile, earlier, ...fields } = {}) {
  const lifter = await signUpLifter(profile);
  if (earlier) await lifter.saveLift({ performedAt: '2025-01-01', ...earlier });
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
  await openCard({ earlier: { weightKg: 150, reps: 1 }, weightKg: 140, reps: 5 });

  expect(await screen.findByText('PR · Estimated 1RM')).toBeVisible();
});

test('a set that beat nothing has no record label', async () => {
  const { device } = await openCard({ earlier: { weightKg: 200 }, weightKg: 140 });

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
