import { expect, test } from 'vitest';
import { anObservedSet, aRepWith } from '../../../../test/support/observed-sets';
import { roundedBack } from '../checks/rounded-back';
import { buildReport } from './build-report';

const reportOn = (reps, camera) => buildReport(anObservedSet(reps, camera));

const rounded = aRepWith('rounded-back');
const nearlyRounded = { faults: { 'rounded-back': 0.56 } };

test('an improvement gives what was seen, with its figure, then one cue', () => {
  expect(reportOn([rounded]).reps[0].improvements).toEqual([
    'Your back rounded, curving out by 11% of its length. Brace and set your back before the bar moves.',
  ]);
});

test('a finding sets the measured figure beside the expected one', () => {
  expect(reportOn([rounded]).reps[0].findings).toMatchObject([
    {
      title: 'Rounded back',
      measured: '11% curve',
      expected: 'a flat back (a fault from 7%)',
      part: 'back',
    },
  ]);
});

test('a safety note says that it is not medical advice', () => {
  expect(reportOn([rounded]).reps[0].safetyNotes).toEqual([
    expect.stringMatching(/Not medical advice\.$/),
  ]);
});

test('a slight fault on a good rep gets no safety note', () => {
  const [rep] = reportOn([{ faults: { 'rounded-back': 0.68 } }]).reps;

  expect(rep).toMatchObject({ faults: ['rounded-back'], safetyNotes: [] });
});

test('a reading near the limit is a finding but no fault', () => {
  expect(reportOn([nearlyRounded]).reps[0]).toMatchObject({
    faults: [],
    safetyNotes: [],
    findings: [{ title: 'Back rounding, short of a fault' }],
    improvements: ['Not a fault, but worth watching: back rounding (6%).'],
  });
});

test('a back that was not seen is never praised', () => {
  const { reps } = reportOn([{}, {}, {}], { view: 'angled' });

  expect(reps.flatMap((rep) => rep.strengths)).not.toContain(roundedBack.words.strength);
});

test('a back that was not seen is never faulted', () => {
  expect(reportOn([rounded], { view: 'angled' }).reps[0].findings).toEqual([]);
});

test('a set filmed at an angle is told to film side-on', () => {
  expect(reportOn([{}], { view: 'angled' }).tips[0]).toContain('Film side-on');
});

test('a partly seen set is not told to add weight', () => {
  expect(reportOn([{}], { view: 'angled' }).tips.join()).not.toContain('add the smallest plates');
});

test('one clean rep is not praised in the same words as the last', () => {
  const [first, second] = reportOn([{}, {}]).reps;

  expect(new Set([...first.strengths, ...second.strengths]).size).toBe(6);
});

test('a clean set still gets a tip with a drill', () => {
  expect(reportOn([{}]).tips).toEqual([expect.stringContaining('Drill:')]);
});

test('the costliest fault is the first tip and the focus', () => {
  const report = reportOn([{ faults: { 'rounded-back': 0.7, 'lean-back': 1 } }]);

  expect(report.focus.check).toBe('lean-back');
  expect(report.tips[0]).toContain(report.focus.cue);
});

test.each([
  [[rounded, rounded], 'On every rep, your back'],
  [[rounded, {}, rounded], 'On reps 1 and 3, your back'],
  [[{}, {}, rounded, rounded], 'Form faded from rep 3: your back'],
])('a tip says which reps had the fault (%#)', (reps, opening) => {
  expect(reportOn(reps).tips[0]).toContain(opening);
});

test.each([
  ['A clean set. Keep lifting like this.', [{}, {}]],
  ['A sound pull. One to watch: back rounding.', [nearlyRounded]],
  ['Room to improve. First to fix: leaning back.', [aRepWith('lean-back')]],
  ['Form faded from rep 3: rounded back.', [{}, {}, rounded]],
  ['Fix this before adding weight: rounded back.', [aRepWith('rounded-back', 'soft-lockout')]],
  ['Sound form, but not every pull reached lockout.', [{}, { completed: false }]],
  ['A missed attempt: no lockout.', [{ completed: false }]],
])('the verdict can be "%s"', (verdict, reps) => {
  expect(reportOn(reps).verdict).toBe(verdict);
});

test('slowing over the set is mentioned but not scored', () => {
  const report = reportOn([{ speedMps: 0.5 }, { speedMps: 0.25 }]);

  expect(report.overall).toBe(100);
  expect(report.tips[0]).toContain(`${report.speedLossPercent}% slower`);
});
