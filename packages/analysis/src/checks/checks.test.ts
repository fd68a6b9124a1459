import { mapValues } from 'es-toolkit';
import { expect, test } from 'vitest';
import { BUILD_NAMES } from '../../../../dev/drawn-lifter';
import {
  anObservedSet,
  aRepWith,
  reportOf,
  reportOn,
} from '../../../../test/support/observed-sets';
import { CHECKS } from './index';

const IDS = CHECKS.map((check) => check.id);

const faultsIn = (report) => report.reps[0].faults;
const unseenIn = ({ checks }) =>
  checks.filter(({ outcome }) => outcome === 'unseen').map(({ check }) => check);

test.each(BUILD_NAMES)('a clean pull by a %s lifter has no fault in either stance', (build) => {
  const reports = ['conventional', 'sumo'].map((stance) => reportOn([{}], { build, stance }));

  expect(reports.map(faultsIn)).toEqual([[], []]);
});

test.each(IDS)('%s sets off its own check and no other, side-on or at an angle', (id) => {
  const reports = [0, 50, -40].map((yawDegrees) => reportOn([aRepWith(id)], { yawDegrees }));

  expect(reports.map(faultsIn)).toEqual([[id], [id], [id]]);
});

test.each([
  ['back', ['rounded-back']],
  ['ear', ['lean-back']],
  ['elbow', ['bar-drift', 'bent-arms']],
  [
    'ankle',
    [
      'bar-drift',
      'soft-lockout',
      'lean-back',
      'stiff-legged-start',
      'squatted-start',
      'partial-range',
    ],
  ],
])('a hidden %s leaves %j unseen', (part, unseen) => {
  expect(unseenIn(reportOn([{}], { hidden: [part] }))).toEqual(unseen);
});

test('an angled view shows every check', () => {
  expect(unseenIn(reportOn([{}], { view: 'angled' }))).toEqual([]);
});

test('a front view shows neither the back nor the lockout', () => {
  expect(unseenIn(reportOn([{}], { view: 'front' }))).toEqual(
    expect.arrayContaining(['rounded-back', 'soft-lockout']),
  );
});

test('a lifter who stands up out of the picture has no lockout to judge', () => {
  const set = anObservedSet();
  const cut = set.pulls[0].frames.at(-1).pose.rightShoulder.y + 10;
  for (const joint of set.pulls[0].frames.flatMap(({ pose }) => Object.values(pose))) {
    joint.y = Math.max(20, joint.y - cut);
  }

  expect(unseenIn(reportOf(set))).toContain('soft-lockout');
});

test.each([
  ['romanian', 'stiff-legged-start'],
  ['romanian', 'partial-range'],
  ['block', 'partial-range'],
  ['trap-bar', 'squatted-start'],
])('a %s deadlift is not checked for %s', (variant, id) => {
  const { checks } = reportOn([aRepWith(id)], { variant });

  expect(checks.map(({ check }) => check)).not.toContain(id);
});

test('sumo may start lower than conventional', () => {
  const low = [{ faults: { 'squatted-start': 0.55 } }];

  const reports = ['conventional', 'sumo'].map((variant) => reportOn(low, { variant }));

  expect(reports.map(faultsIn)).toEqual([['squatted-start'], []]);
});

test.each([
  ['mid-pull', 'Hip', { x: 0, y: 40 }],
  ['mid-pull', 'Wrist', { x: 60, y: 0 }],
  ['top', 'Shoulder', { x: -50, y: 0 }],
  ['top', 'Knee', { x: 50, y: 0 }],
])('one %s frame with a misplaced %s names no fault', (phase, joint, shift) => {
  const set = anObservedSet();
  const { pose } = set.pulls[0].frames.findLast((frame) => frame.phase === phase);
  for (const moved of [pose[`left${joint}`], pose[`right${joint}`]]) {
    moved.x += shift.x;
    moved.y += shift.y;
  }

  expect(faultsIn(reportOf(set))).toEqual([]);
});

test('a phone tilted by 8° is not a lean back', () => {
  const set = anObservedSet([{}], { hidden: ['back'] });
  const [cos, sin] = [0.99, 0.139];
  for (const joint of set.pulls[0].frames.flatMap(({ pose }) => Object.values(pose))) {
    Object.assign(joint, {
      x: cos * joint.x + sin * joint.y,
      y: cos * joint.y - sin * joint.x + 40,
    });
  }

  expect(faultsIn(reportOf(set))).toEqual([]);
});

test("a finding's moment is when the fault shows", () => {
  const [rep] = reportOn([aRepWith('early-hip-rise')]).reps;

  expect(rep.findings[0].atSeconds).toBeGreaterThan(rep.startSeconds);
  expect(rep.findings[0].atSeconds).toBeLessThan((rep.startSeconds + rep.lockoutSeconds) / 2);
});

test('looking down is no fault by itself', () => {
  const [set, hanging] = [anObservedSet(), anObservedSet([{ faults: { 'rounded-back': 1.6 } }])];
  set.pulls[0].frames.forEach(({ pose }, index) => {
    const other = hanging.pulls[0].frames[index].pose;
    for (const name of ['nose', 'leftEar', 'rightEar']) {
      pose[name].x = pose.leftShoulder.x + other[name].x - other.leftShoulder.x;
      pose[name].y = pose.leftShoulder.y + other[name].y - other.leftShoulder.y;
    }
  });

  expect(faultsIn(reportOf(set))).toEqual([]);
});

test('a passer-by at lift-off names no fault', () => {
  const set = anObservedSet([{}, {}]);
  const { frames } = set.pulls[0];
  for (const frame of frames.filter(({ phase }) => phase === 'set-up' || phase === 'lift-off')) {
    frame.pose = mapValues(frames.at(-1).pose, (at) => ({
      ...at,
      x: at.x + 80,
      y: 1.5 * at.y - 200,
    }));
  }

  expect(reportOf(set).reps[0]).toMatchObject({ faults: [], score: expect.any(Number) });
});
