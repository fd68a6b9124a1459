import { screen } from '@testing-library/react-native';

import {
  fixedAnalysis,
  openAnalysis,
  openApp,
  press,
  saveAnalysedLift,
  signUpLifter,
} from '../support';

function saveSet(lifter, performedAt, { driftCm = 11, cue = 'Lats tight.' }) {
  const result = fixedAnalysis(3, { focus: { check: 'bar-drift', cue } });
  result.report.checks[0].value = driftCm;
  return saveAnalysedLift(lifter, { performedAt }, result);
}

test('New Set carries the cue of the latest analysed set', async () => {
  const lifter = await signUpLifter();
  await saveSet(lifter, '2025-04-08', { cue: 'Push the floor away.' });
  await saveSet(lifter, '2025-04-01', { cue: 'Lats tight.' });
  await lifter.saveLift({ performedAt: '2025-04-15' });
  await openApp({ lifter, url: '/new-set' });

  expect(await screen.findByText('Focus: Push the floor away.')).toBeVisible();
});

test("New Set does not carry another variant's cue", async () => {
  const lifter = await signUpLifter();
  await saveSet(lifter, '2025-04-08', {});
  await openApp({ lifter, url: '/new-set' });
  await screen.findByText('Focus: Lats tight.');

  await press(/^Variant/);
  await press('Romanian', 'radio');

  expect(screen.queryByText(/^Focus:/)).not.toBeOnTheScreen();
});

test('an older analysis is held against the set before it, not the latest', async () => {
  const lifter = await signUpLifter();
  await saveSet(lifter, '2025-04-01', { driftCm: 14 });
  const { id } = await saveSet(lifter, '2025-04-08', { driftCm: 9 });
  await saveSet(lifter, '2025-04-15', { driftCm: 3 });
  await openApp({ lifter, url: `/lifts/${id}/analysis` });

  expect(await screen.findByText(/of 1 Apr 2025: 14 cm then, 9 cm now/)).toBeVisible();
});

test("the drill has a weight from the lifter's log", async () => {
  await openAnalysis({ fields: { weightKg: 200 } });

  expect(await screen.findByText('Drill at 130 kg:')).toBeVisible();
});
