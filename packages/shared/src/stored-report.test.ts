import { expect, test } from 'vitest';

import { failedReport, reportSchema, tipText } from './report';
import { upgradeReport } from './stored-report';

const CUE = 'Brace and set your back before the bar moves.';

function aFinding(check, pointsLost) {
  const words = { title: check, measured: '9% curve', expected: 'a flat back' };
  return { check, ...words, atSeconds: 1.5, part: 'back', pointsLost };
}

function aCheck(check, value) {
  return { check, name: check, value, unit: '%', error: 3, howToFilm: null };
}

const VERSION_1 = {
  errorReason: null,
  overall: 70,
  form: 58,
  rangeOfMotion: 100,
  movementPattern: 70,
  injuryRisk: 58,
  partlySeen: ['overall', 'movementPattern'],
  view: 'side',
  verdict: 'Only partly seen. To work on: rounded back.',
  detectedReps: 1,
  reps: [
    {
      repIndex: 1,
      completed: true,
      score: 70,
      startSeconds: 1.1,
      lockoutSeconds: 2.4,
      endSeconds: 3.5,
      meanSpeedMps: 0.42,
      faults: ['rounded-back'],
      findings: [aFinding('rounded-back', 28), aFinding('bar-drift', 2)],
      strengths: [],
      improvements: [CUE],
      safetyNotes: [],
    },
  ],
  checks: [
    aCheck('rounded-back', 9),
    aCheck('bar-drift', 6),
    aCheck('hitch', 0),
    aCheck('early-hip-rise', null),
  ],
  speedLossPercent: null,
  tips: [
    `Your back rounded, curving out by 9% of its length. ${CUE} Drill: lighter pulls.`,
    'Hip rise could not be judged, which caps the score. Film side-on.',
    'If you had two or more reps left in you, add the smallest plates. Drill: paused reps.',
  ],
  focus: { check: 'rounded-back', cue: CUE },
};

test("a report with no version becomes a version 1 report of today's shape", () => {
  expect(reportSchema.parse(upgradeReport(VERSION_1)).analyserVersion).toBe(1);
});

test('every stored score and word is unchanged', () => {
  expect(upgradeReport(VERSION_1)).toMatchObject(VERSION_1);
});

test('a tip is parted into what was seen, its cue and its drill', () => {
  expect(upgradeReport(VERSION_1).coaching[0]).toEqual({
    check: 'rounded-back',
    seen: 'Your back rounded, curving out by 9% of its length.',
    cue: CUE,
    drill: 'lighter pulls.',
  });
});

test('the parted tips read back as the stored sentences', () => {
  expect(upgradeReport(VERSION_1).coaching.map(tipText)).toEqual(VERSION_1.tips);
});

test("each check's outcome follows from the reps' findings", () => {
  const outcomes = upgradeReport(VERSION_1).checks.map(({ outcome }) => outcome);

  expect(outcomes).toEqual(['fault', 'unclear', 'sound', 'unseen']);
});

test("a rep's pull time runs from its start to its lockout", () => {
  expect(upgradeReport(VERSION_1).reps[0].pullSeconds).toBe(1.3);
});

test('a failed report gains only its version', () => {
  const { analyserVersion, ...stored } = failedReport('video too dark');

  expect(upgradeReport(stored)).toEqual({ ...stored, analyserVersion: 1 });
});

test('a report that names its version is left alone', () => {
  const report = failedReport('video too dark');

  expect(upgradeReport(report)).toBe(report);
});

test("a fault on a missed attempt alone is not the set's", () => {
  const [rep] = VERSION_1.reps;
  const missed = { ...rep, completed: false, faults: ['hitch'], findings: [aFinding('hitch', 20)] };

  expect(upgradeReport({ ...VERSION_1, reps: [rep, missed] }).checks[2].outcome).toBe('sound');
});
