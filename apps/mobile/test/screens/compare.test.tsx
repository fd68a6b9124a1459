import { act, screen, waitFor } from '@testing-library/react-native';

import { players } from '../stand-ins/video-player';
import {
  createTestDevice,
  fixedAnalysis,
  openAnalysis,
  openApp,
  press,
  saveAnalysedLift,
  signUpLifter,
} from '../support';

/** The fixed analysis's first and last reps, which leave the floor at 0 and 4 s. */
async function openTwoReps(device) {
  const lifter = await signUpLifter();
  const { id } = await saveAnalysedLift(lifter);
  await openApp({ lifter, device, url: `/lifts/${id}/compare/${id}` });
}

async function playTwoReps() {
  await openTwoReps();
  await waitFor(() => expect(screen.getAllByLabelText(/drawn over the video/)).toHaveLength(2));
  const byLiftOff = [...players].sort((a, b) => a.currentTime - b.currentTime);
  await press('Play');
  return byLiftOff;
}

test('a set is compared with the last one near its weight, from the earlier to the later', async () => {
  const lifter = await signUpLifter();
  await saveAnalysedLift(lifter, { performedAt: '2025-03-01', reps: 1 }, fixedAnalysis(1));
  const { id } = await saveAnalysedLift(lifter);
  await openApp({ lifter, url: `/lifts/${id}/analysis` });

  await press('Compare with…');
  await press(/^140 kg × 1, 1 Mar 2025/);

  expect(await screen.findByText('Bar drifted forward: gone')).toBeVisible();
  expect(screen.getByText('From 0.40 to 0.50 m/s')).toBeVisible();
  expect(await screen.findByLabelText(/two bar paths/)).toBeVisible();
});

test('two reps play together, each from its own lift-off', async () => {
  expect(await playTwoReps()).toMatchObject([
    { playing: true, currentTime: 0 },
    { playing: true, currentTime: 4 },
  ]);
});

test('a video that has fallen behind plays faster', async () => {
  const [first, last] = await playTwoReps();

  act(() => first.reach(0.2));

  expect(last.playbackRate).toBeGreaterThan(1);
});

test('both start again after the lockout', async () => {
  const [first, last] = await playTwoReps();
  act(() => last.reach(5.5));

  act(() => first.reach(1.5));

  expect([first.currentTime, last.currentTime]).toEqual([0, 4]);
});

test('what changed is still given where the videos do not load', async () => {
  const device = await createTestDevice();
  device.network.answerNext(/video-url$/, 503);
  await openTwoReps(device);

  expect(await screen.findByText('The video did not load')).toBeVisible();
  expect(screen.getByText('A slower bar')).toBeVisible();
});

test("a lifter's only single has nothing to be compared with", async () => {
  await openAnalysis({ fields: { reps: 1 }, result: fixedAnalysis(1) });

  await press('Compare with…');

  expect(await screen.findByText('Nothing to compare yet')).toBeVisible();
});
