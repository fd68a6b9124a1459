import { expect, test } from 'vitest';
import { anObservedSet, aRepWith } from '../../../../test/support/observed-sets';
import { buildReport } from '../report/build-report';
import { nearest } from '../series';
import { CHECKS } from './index';

const IDS = CHECKS.map((check) => check.id);

const findingsIn = (set) => buildReport(set).reps[0].findings;
const unseenIn = (set) =>
  buildReport(set)
    .checks.filter(({ value }) => value === null)
    .map(({ check }) => check);

test('a clean pull has no finding', () => {
  expect(findingsIn(anObservedSet())).toEqual([]);
});

test.each(IDS)('%s sets off its own check and no other', (id) => {
  const [rep] = buildReport(anObservedSet([aRepWith(id)])).reps;

  expect(rep.faults).toEqual([id]);
});

test.each([
  ['back', ['rounded-back']],
  ['plate', ['bar-drift']],
  ['elbow', ['bent-arms']],
  ['knee', ['soft-lockout']],
  ['ankle', ['soft-lockout', 'lean-back', 'squatted-start', 'partial-range']],
])('a hidden %s leaves %j unseen', (part, unseen) => {
  expect(unseenIn(anObservedSet([{}], { hidden: [part] }))).toEqual(unseen);
});

test('an angled view shows neither the back nor bar drift', () => {
  expect(unseenIn(anObservedSet([{}], { view: 'angled' }))).toEqual(['rounded-back', 'bar-drift']);
});

test('a front view shows only a hitch', () => {
  expect(unseenIn(anObservedSet([{}], { view: 'front' }))).toEqual(
    IDS.filter((id) => id !== 'hitch'),
  );
});

test('an angled view gets the benefit of the doubt', () => {
  const slightLean = [{ faults: { 'lean-back': 0.45 } }];

  const faultsFrom = (view) => buildReport(anObservedSet(slightLean, { view })).reps[0].faults;

  expect([faultsFrom('side'), faultsFrom('angled')]).toEqual([['lean-back'], []]);
});

test('a video that ends as the bar arrives does not show the lockout', () => {
  const set = anObservedSet([aRepWith('soft-lockout')]);
  set.pulls[0].endSeconds = set.pulls[0].lockoutSeconds + 0.1;

  expect(unseenIn(set)).toEqual(['soft-lockout']);
});

test('knees misplaced for one frame are not a hitch', () => {
  const set = anObservedSet();
  const { pose } = nearest(set.frames, set.pulls[0].lockoutSeconds - 0.3);
  pose.leftKnee.x += 80;
  pose.rightKnee.x += 80;

  expect(findingsIn(set)).toEqual([]);
});

test('a tilted phone is not a lean back', () => {
  const set = anObservedSet();
  for (const joint of set.frames.flatMap(({ pose }) => Object.values(pose)))
    joint.x += 0.3 * joint.y;

  expect(findingsIn(set).map(({ check }) => check)).not.toContain('lean-back');
});

test("a finding's moment is when the fault shows", () => {
  const [rep] = buildReport(anObservedSet([aRepWith('early-hip-rise')])).reps;

  expect(rep.findings[0].atSeconds).toBeGreaterThan(rep.startSeconds);
  expect(rep.findings[0].atSeconds).toBeLessThan((rep.startSeconds + rep.lockoutSeconds) / 2);
});
