import { screen } from '@testing-library/react-native';

import { fixedAnalysis, openApp, saveAnalysedLift, signUpLifter } from '../support';

function saveSet(lifter, performedAt, { driftCm = 11, cue = 'Lats tight.' }) {
  const check = { check: 'bar-drift', name: 'Bar drift', unit: ' cm', error: 2, howToFilm: null };
  const report = { checks: [{ ...check, value: driftCm }], focus: { check: 'bar-drift', cue } };
  return saveAnalysedLift(lifter, { performedAt }, fixedAnalysis(3, report));
}

test('New Set carries the cue of the latest analysed set', async () => {
  const lifter = await signUpLifter();
  await saveSet(lifter, '2025-04-08', { cue: 'Push the floor away.' });
  await saveSet(lifter, '2025-04-01', { cue: 'Lats tight.' });
  await lifter.saveLift({ performedAt: '2025-04-15' });
  await openApp({ lifter, url: '/new-set' });

  expect(await screen.findByText('Focus: Push the floor away.')).toBeVisible();
});

test.each([
  [5, 'Your focus got better'],
  [10, 'No clear change in your focus'],
  [15, 'Your focus got worse'],
])('after a focus on 11 cm of drift, %d cm opens with "%s"', async (driftCm, outcome) => {
  const lifter = await signUpLifter();
  await saveSet(lifter, '2025-04-01', { driftCm: 11 });
  const { id } = await saveSet(lifter, '2025-04-08', { driftCm });
  await openApp({ lifter, url: `/lifts/${id}/analysis` });

  expect(await screen.findByText(outcome)).toBeVisible();
});

test('an older analysis is held against the set before it, not the latest', async () => {
  const lifter = await signUpLifter();
  await saveSet(lifter, '2025-04-01', { driftCm: 14 });
  const { id } = await saveSet(lifter, '2025-04-08', { driftCm: 9 });
  await saveSet(lifter, '2025-04-15', { driftCm: 3 });
  await openApp({ lifter, url: `/lifts/${id}/analysis` });

  expect(await screen.findByText(/14 cm last time, 9 cm now/)).toBeVisible();
});
