import { scoredReportSchema } from '@chalkline/shared';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  anObservedSet,
  aRepWith,
  reportOf,
  reportOn,
  reportOnBacks,
} from '../../../../test/support/observed-sets';
import { CHECKS } from '../checks';

const IDS = CHECKS.map((check) => check.id);

const NO_SCORES = {
  overall: null,
  form: null,
  rangeOfMotion: null,
  movementPattern: null,
  injuryRisk: null,
};

const anyRep = fc.record({
  faults: fc.dictionary(fc.constantFrom(...IDS), fc.constantFrom(0.3, 0.55, 1), { maxKeys: 3 }),
});
const anyFilming = fc.record({
  view: fc.constantFrom('side', 'angled', 'front'),
  hidden: fc.subarray(['back', 'ear', 'shoulder', 'knee', 'ankle', 'wrist'], { maxLength: 2 }),
});
const someReports = fc
  .sample(fc.tuple(fc.array(anyRep, { minLength: 1, maxLength: 2 }), anyFilming), {
    seed: 1,
    numRuns: 25,
  })
  .map(([reps, filming]) => reportOn(reps, filming));

const pointsIn = (losses) => sumBy(losses, ({ pointsLost }) => pointsLost);

test.each(['side', 'angled'])('a clean set in the %s view loses no points', (view) => {
  expect(reportOn([{}, {}], { view })).toMatchObject({
    overall: 100,
    form: 100,
    rangeOfMotion: 100,
    movementPattern: 100,
    injuryRisk: 100,
    partlySeen: [],
  });
});

test.each(IDS)('a clear %s scores from 55 to 79', (id) => {
  const { overall } = reportOn([aRepWith(id)]);

  expect(overall).toBeGreaterThanOrEqual(55);
  expect(overall).toBeLessThan(80);
});

test('several marked faults score under 40', () => {
  expect(reportOn([aRepWith('rounded-back', 'lean-back', 'hitch')]).overall).toBeLessThan(40);
});

test('the score never rises as a fault grows', () => {
  const scores = [0, 0.15, 0.25, 0.35, 0.5, 1].map(
    (degree) => reportOn([{ faults: { 'rounded-back': degree } }]).overall,
  );

  expect(scores).toEqual(scores.toSorted((a, b) => b - a));
});

test('a fault lowers only the sub-scores that it belongs to', () => {
  const report = reportOn([aRepWith('soft-lockout')]);

  expect(report.rangeOfMotion).toBeLessThan(report.overall);
  expect(report).toMatchObject({ form: 100, movementPattern: 100, injuryRisk: 100 });
});

test('a slight fault on most reps takes the set under 80', () => {
  expect(reportOnBacks(1.1, 0, 1.1).overall).toBeLessThan(80);
});

test('a fault on one rep of five leaves the set at 80 or more', () => {
  expect(reportOn([{}, {}, aRepWith('lean-back'), {}, {}]).overall).toBeGreaterThanOrEqual(80);
});

test('reps that differ only by noise get the same verdict', () => {
  const { reps } = reportOnBacks(0.9, 1.1, 1.2);

  expect(reps.map(({ faults }) => faults.length)).toEqual([1, 1, 1]);
});

test('a missed attempt is listed, but neither counted, scored nor held against the set', () => {
  expect(reportOn([{}, { completed: false }])).toMatchObject({
    detectedReps: 1,
    overall: 100,
    reps: [{ completed: true }, { repIndex: 2, completed: false, score: null }],
  });
});

test('a set with no completed rep has no score', () => {
  expect(reportOn([{ completed: false }])).toMatchObject({ ...NO_SCORES, detectedReps: 0 });
});

test('a lifter whose trunk is hidden is counted, with no score', () => {
  expect(reportOn([{}], { hidden: ['shoulder'] })).toMatchObject({
    ...NO_SCORES,
    detectedReps: 1,
    reps: [{ score: null }],
  });
});

test('a pull with no fine poses is counted, with no score', () => {
  const set = anObservedSet();
  set.pulls[0].frames = [];

  expect(reportOf(set)).toMatchObject({ ...NO_SCORES, detectedReps: 1 });
});

test('an unseen back costs the scores that depend on it ten points', () => {
  expect(reportOn([{}], { hidden: ['back'] })).toMatchObject({
    partlySeen: ['overall', 'form', 'injuryRisk'],
    overall: 90,
    form: 90,
    rangeOfMotion: 100,
  });
});

test('a seen fault comes off what an unseen check leaves', () => {
  const leaning = [aRepWith('lean-back')];

  expect(reportOn(leaning, { hidden: ['back'] }).overall).toBeLessThan(reportOn(leaning).overall);
});

test('a sub-score with no check behind it is null', () => {
  expect(reportOn([{}], { hidden: ['ankle'] }).rangeOfMotion).toBeNull();
});

test('a rep that hides the back does not water down the rounding seen on another', () => {
  const set = anObservedSet([aRepWith('rounded-back'), aRepWith('rounded-back')]);
  for (const frame of set.pulls[1].frames) frame.back = null;

  const report = reportOf(set);

  expect(report.overall).toBe(report.reps[0].score);
});

test('every point that a set loses belongs to one of its checks', () => {
  const scored = someReports.filter(({ overall }) => overall !== null);

  expect(scored.map(({ checks }) => 100 - pointsIn(checks))).toEqual(
    scored.map(({ overall }) => overall),
  );
});

test('every point that a rep in full view loses is in one of its findings', () => {
  const [rep] = reportOn([{ faults: { 'rounded-back': 1, 'lean-back': 0.25, hitch: 1 } }]).reps;

  expect(rep.score).toBe(100 - pointsIn(rep.findings));
});

test('whatever is hidden, the report is valid and has a tip', () => {
  for (const report of someReports) expect(scoredReportSchema.parse(report).tips).not.toEqual([]);
});
