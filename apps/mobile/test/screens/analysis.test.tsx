import { failedReport, failureReasonSchema } from '@chalkline/shared';
import { screen, waitFor } from '@testing-library/react-native';

import {
  analyseNextAs,
  createTestDevice,
  expectOnServer,
  fillIn,
  fixedAnalysis,
  holdAnalyses,
  openAnalysis,
  openApp,
  openSharedAnalysis,
  press,
  restartApp,
  sampleVideoPath,
  saveAnalysedLift,
  signUpLifter,
} from '../support';

const VERIFIED = { name: /^Verified/ };

const failure = (reason) => ({ report: failedReport(reason), track: null });

describe('the report', () => {
  test('acceptance check 5: a video of 3 reps shows a score, four sub-scores, 3 reps and a tip', async () => {
    await openAnalysis({ fields: { reps: 3 }, result: fixedAnalysis(3) });

    expect(await screen.findByRole('img', { name: 'Overall score 86 out of 100' })).toBeVisible();
    expect(screen.getAllByRole('progressbar').map((bar) => bar.props['aria-label'])).toEqual([
      'Form 88 out of 100',
      'Range of motion 95 out of 100',
      'Movement pattern 74 out of 100',
      'Injury risk 90 out of 100. Higher is safer',
    ]);
    expect(screen.getAllByRole('button', { name: /^Rep \d, score/ })).toHaveLength(3);
    expect(screen.getByText('Drag the bar up your legs.')).toBeVisible();
  });

  test('a rep expands to its strengths, improvements and safety notes', async () => {
    await openSharedAnalysis();
    await press(/^Rep 3, score 76/);

    expect(await screen.findByText(/Your back held its shape/)).toBeOnTheScreen();
    expect(screen.getByText(/^The bar swung 11 cm away/)).toBeOnTheScreen();
    expect(screen.getByText(/loads the lower back/)).toBeOnTheScreen();
  });

  test('a single opens with its one rep expanded', async () => {
    await openAnalysis({ fields: { reps: 1 }, result: fixedAnalysis(1) });

    expect(await screen.findByRole('button', { name: /^Rep 1, score/ })).toBeExpanded();
  });

  test('a single shows its bar speed, though it has no chart', async () => {
    await openAnalysis({ fields: { reps: 1 }, result: fixedAnalysis(1) });

    expect(await screen.findByText('Rep 1 · 0.40 m/s')).toBeVisible();
  });

  test('the coaching says that it is not medical advice', async () => {
    await openSharedAnalysis();

    expect(await screen.findByText(/Not medical advice/)).toBeVisible();
  });

  test('a missed attempt is named as one', async () => {
    const result = fixedAnalysis(3);
    result.report.reps[1].completed = false;
    await openAnalysis({ result });

    expect(await screen.findByRole('button', { name: /^Rep 2.*Missed attempt/ })).toBeVisible();
  });

  test('score and bar speed are charted by rep', async () => {
    await openSharedAnalysis();

    expect(await screen.findByRole('img', { name: 'Score by rep: 92, 92, 76' })).toBeVisible();
    expect(screen.getByRole('img', { name: 'Bar speed, m/s: 0.50, 0.50, 0.40' })).toBeVisible();
  });

  test('a score that the first analyser capped is marked as partly seen', async () => {
    await openAnalysis({
      result: fixedAnalysis(3, { analyserVersion: 1, overall: 70, partlySeen: ['overall'] }),
    });

    expect(await screen.findByLabelText('Overall score 70 out of 100. Partly seen')).toBeVisible();
  });

  test('unseen checks that need the same camera angle share one sentence', async () => {
    const unseen = {
      outcome: 'unseen',
      pointsLost: 3,
      value: null,
      unit: '°',
      error: 5,
      howToFilm: 'Film from the side.',
    };
    const checks = ['Lean', 'Hip rise'].map((name) => ({ ...unseen, check: name, name }));
    await openAnalysis({ result: fixedAnalysis(3, { checks }) });

    expect(await screen.findByText('Lean · Hip rise Film from the side.')).toBeVisible();
    expect(screen.getAllByText('0 of 2 checks seen')[0]).toBeVisible();
  });

  test('a check says what it cost', async () => {
    await openSharedAnalysis();

    expect(await screen.findByLabelText('14 points lost')).toBeVisible();
  });

  test("the table gives each rep's time, speeds, distance and slowest point", async () => {
    await openSharedAnalysis();

    const row = 'Rep 3: Pull 1.0 s, Mean 0.40 m/s, Peak 0.80 m/s, Rise 0.50 m, Slowest 60 % up';
    expect(await screen.findByLabelText(row)).toBeVisible();
  });

  test('a set that could not be judged shows no number, and says why it is not verified', async () => {
    await openAnalysis({ result: fixedAnalysis(3, { overall: null }) });

    expect(await screen.findByLabelText('Overall score not judged')).toBeVisible();
    expect(screen.getByText('The mark needs a form score.')).toBeVisible();
  });

  test('a missed attempt offers to delete its set', async () => {
    const { lifter } = await openAnalysis({
      result: fixedAnalysis(1, { overall: null, detectedReps: 0 }),
    });

    await press('Delete this set');

    await expectOnServer(lifter, []);
  });
});

describe('Score again', () => {
  const oldAnalysis = () => fixedAnalysis(3, { analyserVersion: 1, overall: 70 });

  test("an earlier analyser's score gives way to a new one", async () => {
    await openAnalysis({ result: oldAnalysis() });

    await press('Score again');

    expect(await screen.findByLabelText(/^Overall score 86/)).toBeVisible();
    expect(screen.queryByText('Score again')).toBeNull();
  });

  test('where it fails, the lifter is told that the old score stands', async () => {
    const { lifter } = await openAnalysis({ result: oldAnalysis() });
    await analyseNextAs(lifter, failure('service busy'));
    const release = await holdAnalyses(lifter);
    await press('Score again');
    await screen.findByText('Scoring…');

    await release();

    expect(await screen.findByText('The earlier result stands.')).toBeOnTheScreen();
  });
});

describe('the Verified mark', () => {
  test('it opens an explanation, which says that the load is not proved', async () => {
    await openSharedAnalysis();
    await press(VERIFIED.name);

    expect(await screen.findByText(/does not prove the load/)).toBeVisible();
  });

  test('acceptance check 6: 3 reps detected of 5 logged is not verified', async () => {
    const { lift } = await openAnalysis({ fields: { reps: 5 }, result: fixedAnalysis(3) });

    expect(await screen.findByText('We counted 3 reps; you logged 5.')).toBeVisible();
    expect(screen.queryByRole('button', VERIFIED)).toBeNull();
    expect(lift.verified).toBe(false);
  });

  test('it is withheld, with the reason, where no loaded bar is seen', async () => {
    await openAnalysis({ fields: { reps: 3 }, result: fixedAnalysis(3, { loadedBar: 'absent' }) });

    expect(await screen.findByText(/We could not see a loaded bar/)).toBeVisible();
  });

  test('correcting the reps through Edit earns it', async () => {
    await openAnalysis({ fields: { reps: 5 }, result: fixedAnalysis(3) });
    await press('Edit');
    await fillIn('Reps', '3');
    await press(/^Save/);

    expect(await screen.findByRole('button', VERIFIED)).toBeVisible();
  });

  test('a low score withholds it, and offers no edit', async () => {
    await openAnalysis({ result: fixedAnalysis(3, { overall: 39 }) });

    expect(await screen.findByText('The mark needs a score of 40 or more.')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  test('a raised weight withholds it', async () => {
    const lifter = await signUpLifter();
    const { id } = await saveAnalysedLift(lifter, { weightKg: 140 });
    await lifter.patch(`/lifts/${id}`, { weightKg: 150 });
    await openApp({ lifter, url: `/lifts/${id}/analysis` });

    expect(await screen.findByText(/The weight was raised/)).toBeVisible();
  });
});

describe('without a report', () => {
  test.each(failureReasonSchema.options)('"%s" is shown verbatim', async (reason) => {
    await openAnalysis({ result: failure(reason) });

    expect(await screen.findByRole('heading', { name: `No score: ${reason}` })).toBeVisible();
  });

  test('Retry sends the same video again, and leads to its report', async () => {
    const { lifter } = await openAnalysis({ result: failure('not a deadlift') });
    await analyseNextAs(lifter, failure('service busy'));
    await press('Upload');
    await screen.findByText('No score: service busy');

    await press('Retry');

    expect(await screen.findByLabelText(/^Overall score 86/)).toBeVisible();
  });

  test('a video that is still being analysed shows its progress', async () => {
    const lifter = await signUpLifter();
    const { id } = await lifter.saveLift();
    const release = await holdAnalyses(lifter);
    await lifter.upload(id, sampleVideoPath);
    await openApp({ lifter, url: `/lifts/${id}/analysis` });

    expect(await screen.findByText('Analysing…')).toBeVisible();
    await release();
  });

  test('a set with no video says so', async () => {
    const lifter = await signUpLifter();
    const { id } = await lifter.saveLift();
    await openApp({ lifter, url: `/lifts/${id}/analysis` });

    expect(await screen.findByText('This set has no video')).toBeVisible();
  });

  test('an analysis that did not load can be asked for again', async () => {
    const device = await createTestDevice();
    device.network.answerNext(/analysis$/, 503);
    await openSharedAnalysis({ device });
    await press('Try again');

    expect(await screen.findByLabelText(/^Overall score 86/)).toBeVisible();
  });
});

test('an analysis that has been seen once opens offline, without its video', async () => {
  const { device, url } = await openSharedAnalysis();
  await waitFor(() => expect(device.cache.contents()).toContain('Drag the bar up your legs.'));

  device.network.goOffline();
  await restartApp(device, url);

  expect(await screen.findByText('The video needs a connection')).toBeVisible();
  expect(screen.getByLabelText(/^Overall score 86/)).toBeVisible();
});
