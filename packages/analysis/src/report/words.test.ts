import { expect, test } from 'vitest';
import {
  anObservedSet,
  aRepWith,
  reportOf,
  reportOn,
  reportOnBacks,
} from '../../../../test/support/observed-sets';
import { GOOD_FINISH } from '../checks/check';
import { roundedBack } from '../checks/rounded-back';
import { namedReps } from './phrases';

const rounded = aRepWith('rounded-back');

const strengthsIn = ({ reps }) => reps.flatMap((rep) => rep.strengths);

test('an improvement says what was seen in words, then one cue', () => {
  expect(reportOn([rounded]).reps[0].improvements).toEqual([
    'Your back was clearly rounded from the start of the pull. Breathe in, brace and lift your chest before the bar moves.',
  ]);
});

test('a back that starts flat is said to give way', () => {
  const [set, flat] = [anObservedSet([rounded]), anObservedSet()];
  set.pulls[0].frames.forEach((frame, index) => {
    if (frame.phase === 'lift-off') frame.back = flat.pulls[0].frames[index].back;
  });

  expect(reportOf(set).coaching[0].seen).toContain('gave way');
});

test('a finding sets the measured figure beside a sound one', () => {
  expect(reportOn([rounded]).reps[0].findings[0]).toMatchObject({
    title: 'Rounded back',
    measured: '10 cm of curve',
    expected: 'about 1 cm',
    part: 'back',
  });
});

test('a safety note says that it is not medical advice', () => {
  expect(reportOn([rounded]).reps[0].safetyNotes).toEqual([
    expect.stringMatching(/Not medical advice\.$/),
  ]);
});

test('between sound and faulty, the back is neither faulted nor praised', () => {
  const report = reportOnBacks(0.8, 0.8, 0.8);

  expect(report.checks[0]).toMatchObject({ check: 'rounded-back', outcome: 'unclear' });
  expect(
    [report.verdict, report.tips, report.reps[0].improvements, strengthsIn(report)].join(),
  ).not.toContain('back');
});

test('a back that was not seen is never praised', () => {
  expect(strengthsIn(reportOn([{}, {}, {}], { view: 'front' }))).not.toContain(
    roundedBack.strength,
  );
});

test('a back that was not seen is never faulted', () => {
  expect(reportOn([rounded], { view: 'front' }).reps[0].faults).toEqual([]);
});

test('a flat outline is not praised while the head hangs, as under a hood', () => {
  const [set, flat] = [anObservedSet([rounded]), anObservedSet()];
  set.pulls[0].frames.forEach((frame, index) => {
    frame.back = flat.pulls[0].frames[index].back;
  });

  expect(strengthsIn(reportOf(set))).not.toContain(roundedBack.strength);
});

test('a lifter who leans back is not praised for the lockout', () => {
  const leaning = aRepWith('lean-back');

  expect(strengthsIn(reportOn([leaning, leaning, leaning]))).not.toContain(GOOD_FINISH);
});

test('a set filmed from the front is told where to put the phone, with no drill', () => {
  expect(reportOn([{}], { view: 'front' }).coaching).toMatchObject([
    { cue: expect.stringContaining('round to your side'), drill: null },
  ]);
});

test.each([
  ['a clean set in full view', true, [{}], {}],
  ['a partly seen set', false, [{}], { hidden: ['ear'] }],
])('more weight is advised after %s: %s', (_, isAdvised, reps, filming) => {
  expect(reportOn(reps, filming).tips.join().includes('add the smallest plates')).toBe(isAdvised);
});

test('a pull that came near a fault is called sound, not clean', () => {
  expect(reportOnBacks(0.8).verdict).toBe('A sound pull, with no clear fault.');
});

test('one clean rep is not praised in the same words as the last', () => {
  const [first, second] = reportOn([{}, {}], { view: 'angled' }).reps;

  expect(second.strengths).not.toEqual(first.strengths);
});

test('the verdict, the first tip and the focus name the costliest fault', () => {
  expect(reportOn([{ faults: { 'bent-arms': 1, 'soft-lockout': 1 } }])).toMatchObject({
    verdict: expect.stringContaining('soft lockout'),
    coaching: [{ check: 'soft-lockout' }, { check: 'bent-arms' }],
    focus: { check: 'soft-lockout' },
  });
});

test.each([
  [[rounded, rounded], 'On every rep, your back'],
  [[rounded, {}, rounded], 'On reps 1 and 3, your back'],
])('a tip says which reps had the fault (%#)', (reps, opening) => {
  expect(reportOn(reps).tips[0]).toContain(opening);
});

test.each([
  [[3], 'rep 3'],
  [[2, 3], 'reps 2 and 3'],
  [[2, 3, 4, 5, 6, 7, 8, 9], 'reps 2–9'],
  [[1, 3, 4, 5, 8], 'reps 1, 3–5 and 8'],
])('%j is written as "%s"', (repIndexes, words) => {
  expect(namedReps(repIndexes)).toBe(words);
});

test.each([
  ['A clean set. Keep lifting like this.', [{}, {}]],
  ['Room to improve. First to fix: leaning back.', [aRepWith('lean-back')]],
  ['Form faded from rep 3: rounded back.', [{}, {}, rounded, rounded]],
  ['Fix this before adding weight: rounded back.', [aRepWith('rounded-back', 'soft-lockout')]],
  ['No clear fault, but not every pull reached lockout.', [{}, { completed: false }]],
  ['A missed attempt: the bar did not reach lockout.', [{ completed: false }]],
])('the verdict can be "%s"', (verdict, reps) => {
  expect(reportOn(reps).verdict).toBe(verdict);
});

test('slowing over the set is mentioned but not scored', () => {
  const report = reportOf(anObservedSet([{}, {}]), {
    bar: { isTiring: true, speedLossPercent: 40 },
  });

  expect(report).toMatchObject({ overall: 100, tips: [expect.stringContaining('40% slower')] });
});

test('a clean pull as slow as a limit lift is not told to add weight', () => {
  const report = reportOf(anObservedSet(), { bar: { reps: [{ meanSpeedMps: 0.18 }] } });

  expect(report.coaching[0].cue).toContain('add no weight');
});
