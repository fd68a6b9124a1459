import { toKg } from '@chalkline/shared';
import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  aLift,
  expectOnServer,
  fillIn,
  leaveUploadProgress,
  openApp,
  openLog,
  press,
  sampleVideoPath,
  saveFilmedSet,
  saveSet,
  signUpLifter,
} from '../support';

async function openVerifiedLift() {
  const lifter = await signUpLifter();
  const { id } = await lifter.saveLift();
  await lifter.upload(id, sampleVideoPath);
  const lift = await lifter.waitForResult(id);
  const { device } = await openApp({ lifter, url: `/lifts/${id}` });
  await screen.findByText('Verified');
  return { lifter, lift, device };
}

test('an edit of the note alone leaves the weight unrounded', async () => {
  const weightKg = toKg(233, 'lb');
  const { lifter } = await openLog([{ weightKg }], { unit: 'kg' });
  await press(/^105.69 kg/);
  await press('Edit');

  await fillIn('Note', 'Hook grip');
  await press('Save changes');

  await expectOnServer(lifter, [{ weightKg, note: 'Hook grip' }]);
});

test('an edit made offline shows at once, with its records worked out again', async () => {
  const { device } = await openLog([
    { weightKg: 140, reps: 1 },
    { weightKg: 100, reps: 1 },
  ]);
  device.network.goOffline();
  await press(/^100 kg/);
  await press('Edit');

  await fillIn(/^Weight/, '150');
  await press('Save changes');

  expect(await screen.findByText('Heaviest lift')).toBeVisible();
  expect(screen.getByText('Not sent yet')).toBeVisible();
});

test('raising a verified weight clears the mark, and the form says so first', async () => {
  const { device } = await openVerifiedLift();
  device.network.goOffline();
  await press('Edit');

  await press('Add 2.5 kg');
  await screen.findByText('This weight cannot be Verified');
  await press('Save changes');

  expect(await screen.findByText('Not verified')).toBeVisible();
});

test("a refused set shows the server's reason on its row and at its field", async () => {
  const { device } = await openLog([{ weightKg: 200 }]);
  device.network.answerNext('POST /lifts', 422, { message: 'No.', fields: { reps: 'Too many.' } });
  await saveSet('100', '5');

  await press('100 kg × 5, Not accepted, Too many.');
  await press('Correct it');

  expect(await screen.findByLabelText('Reps')).toHaveProp('accessibilityHint', 'Too many.');
});

test('a refused set can be sent again as it is', async () => {
  const { lifter, device } = await openLog();
  device.network.answerNext('POST /lifts', 422, { message: 'No.', fields: { reps: 'Too many.' } });
  await saveSet('100', '5');
  await press(/Not accepted/);
  await press('Correct it');

  await press('Save changes');

  await expectOnServer(lifter, [{ weightKg: 100 }]);
});

test('a delete that is not confirmed keeps the set', async () => {
  const { device } = await openLog([{}]);
  await press(/^140 kg/);
  device.confirm.mockResolvedValueOnce(false);

  await press('Delete set');
  await press('Edit');

  expect(await screen.findByLabelText(/^Weight/)).toHaveDisplayValue('140');
});

test("a deleted lift's analysis leaves the phone too", async () => {
  const { lift, device } = await openVerifiedLift();
  await press('Open analysis');
  await waitFor(() => expect(device.cache.contents()).toContain('detectedReps'));
  router.back();

  await press('Delete set');

  await waitFor(() => expect(device.cache.contents()).not.toContain(lift.analysisId));
});

test('a link to a set that is gone says so', async () => {
  await openApp({ lifter: await signUpLifter(), url: `/lifts/${aLift().id}` });

  expect(await screen.findByText('This set is not in your log')).toBeVisible();
});

test('a video removed offline leaves the server on reconnecting, and the set stays', async () => {
  const { lifter, device } = await openVerifiedLift();
  device.network.goOffline();
  await press('Remove video');
  await screen.findByText('Add a video for a score');

  device.network.goOnline();

  await expectOnServer(lifter, [{ status: 'logged', videoKey: null }]);
});

test('an analysed video is replaced by another', async () => {
  const { lifter, lift } = await openVerifiedLift();
  await press('Replace video');

  await press('Upload');

  await screen.findByLabelText(/^Range of motion/);
  expect((await lifter.readLift(lift.id)).videoKey).not.toBe(lift.videoKey);
});

test('a replacement that is not confirmed keeps the old video', async () => {
  const { device } = await openVerifiedLift();
  device.confirm.mockResolvedValueOnce(false);
  await press('Replace video');

  await press('Upload');

  await waitFor(() => expect(device.confirm).toHaveBeenCalled());
  expect(screen.getByText('Verified')).toBeVisible();
});

test('a video that is only on this phone is not replaced without a question', async () => {
  const { device } = await openLog([{}]);
  device.network.goOffline();
  await saveFilmedSet();
  await leaveUploadProgress();
  await press(/Waiting to upload$/);
  await press('Replace video');

  await press('Upload');

  await waitFor(() => expect(device.confirm.mock.lastCall?.[0].title).toBe('Replace the video?'));
});
