import { scoredReportSchema, sum } from '@chalkline/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anObservedSet, aRepWith } from '../../../../test/support/observed-sets';
import { CHECKS } from '../checks';
import { buildReport } from './build-report';

const IDS = CHECKS.map((check) => check.id);
const RUNS = { seed: 1, numRuns: 30 };

const reportOn = (reps, camera) => buildReport(anObservedSet(reps, camera));

const anyRep = fc.record({
  faults: fc.dictionary(fc.constantFrom(...IDS), fc.constantFrom(0.3, 0.55, 1), { maxKeys: 3 }),
  completed: fc.boolean(),
});
const anyCamera = fc.record({
  view: fc.constantFrom('side', 'angled', 'front'),
  hidden: fc.subarray(['back', 'plate', 'shoulder', 'hip', 'knee', 'ankle', 'wrist']),
});

test('a clean set loses no points', () => {
  expect(reportOn([{}, {}])).toMatchObject({
    overall: 100,
    form: 100,
    rangeOfMotion: 100,
    movementPattern: 100,
    injuryRisk: 100,
    partlySeen: [],
  });
});

test.each(IDS)('a marked %s scores from 55 to 79', (id) => {
  const { overall } = reportOn([aRepWith(id)]);

  expect(overall).toBeGreaterThanOrEqual(55);
  expect(overall).toBeLessThan(80);
});

test('several marked faults score under 40', () => {
  expect(reportOn([aRepWith('rounded-back', 'bar-drift', 'hitch')]).overall).toBeLessThan(40);
});

test('the score falls in small steps as a fault grows', () => {
  const scores = Array.from(
    { length: 21 },
    (_, step) => reportOn([{ faults: { 'rounded-back': step / 20 } }]).overall,
  );

  const drops = scores.slice(1).map((score, index) => scores[index] - score);

  expect(drops.filter((drop) => drop < 0 || drop > 5)).toEqual([]);
});

test('a fault lowers only the sub-scores that it belongs to', () => {
  const report = reportOn([aRepWith('soft-lockout')]);

  expect(report.rangeOfMotion).toBeLessThan(report.overall);
  expect(report).toMatchObject({ form: 100, movementPattern: 100, injuryRisk: 100 });
});

test('a fault on half the reps costs the set half as much', () => {
  const { overall, reps } = reportOn([{}, aRepWith('lean-back')]);

  expect(overall).toBe(Math.round((reps[0].score + reps[1].score) / 2));
});

test('a missed attempt is listed, but neither counted nor held against the set', () => {
  expect(reportOn([{}, { completed: false }])).toMatchObject({
    detectedReps: 1,
    overall: 100,
    reps: [{ completed: true }, { repIndex: 2, completed: false }],
  });
});

test('an unseen back caps the scores that depend on it', () => {
  expect(reportOn([{}], { hidden: ['back'] })).toMatchObject({
    partlySeen: ['overall', 'form', 'injuryRisk'],
    overall: 70,
    form: 70,
    rangeOfMotion: 100,
  });
});

test('a rep that hides the back does not water down the rounding seen on another', () => {
  const set = anObservedSet([aRepWith('rounded-back'), aRepWith('rounded-back')]);
  for (const frame of set.pulls[1].frames) frame.back = null;

  const report = buildReport(set);

  expect(report.overall).toBe(report.reps[0].score);
});

test('a lifter hidden behind the plate is counted, with every score partly seen', () => {
  const set = anObservedSet();
  set.pulls[0].frames = [];

  const report = buildReport(set);

  expect(report.detectedReps).toBe(1);
  expect(report.partlySeen).toHaveLength(5);
});

test('every point that a rep loses is in one of its findings', () => {
  fc.assert(
    fc.property(anyRep, (drawn) => {
      const [rep] = reportOn([drawn]).reps;

      expect(rep.score).toBe(100 - sum(rep.findings.map(({ pointsLost }) => pointsLost)));
    }),
    RUNS,
  );
});

test('the score is the same facing either way and at any size', () => {
  fc.assert(
    fc.property(anyRep, (rep) => {
      expect(reportOn([rep], { facing: -1, zoom: 6 }).overall).toBe(reportOn([rep]).overall);
    }),
    RUNS,
  );
});

test('whatever is hidden, the report is valid and has one to three tips', () => {
  fc.assert(
    fc.property(fc.array(anyRep, { minLength: 1, maxLength: 3 }), anyCamera, (reps, camera) => {
      const report = scoredReportSchema.parse(reportOn(reps, camera));

      expect([1, 2, 3]).toContain(report.tips.length);
    }),
    RUNS,
  );
});
