import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { drillShareOf, followFocus, tipsWithFocus } from './focus';
import { followUpWords } from './focus-words';
import { aFilmedSet, FILM_SIDE_ON, FIRST_CUE, SECOND_CUE } from './test/filmed-sets';

const ROUNDED = aFilmedSet('fault');
const UNSEEN = aFilmedSet('unseen');

const outcomeAfter = (...sets) => followFocus(sets).followUp.outcome;
const cueAfter = (...sets) => followFocus(sets).focus?.cue;
const wordsAfter = (...sets) => followUpWords(followFocus(sets).followUp, 'kg');

describe('what became of the cue', () => {
  test.each([
    ['sound', 9, 'gone'],
    ['unclear', 9, 'borderline'],
    ['fault', 7, 'smaller'],
    ['fault', 8, 'same'],
    ['fault', 12, 'same'],
    ['fault', 13, 'worse'],
    ['unseen', null, 'unseen'],
  ])('a fault of 10, give or take 2, then %s at %s is "%s"', (outcome, value, expected) => {
    expect(outcomeAfter(ROUNDED, aFilmedSet(outcome, { value }))).toBe(expected);
  });

  test('advice on filming is followed up too', () => {
    expect(wordsAfter(UNSEEN, aFilmedSet('sound')).title).toBe('This time we could see your back');
  });

  test('a much lighter set is not credited', () => {
    expect(outcomeAfter(ROUNDED, aFilmedSet('sound', { weightKg: 100 }))).toBe('lighter');
  });

  test('a missed attempt is not credited', () => {
    expect(outcomeAfter(ROUNDED, aFilmedSet('sound', { detectedReps: 0 }))).toBe('missed');
  });

  test("two analysers' values are never compared", () => {
    const old = aFilmedSet('fault', { value: 30, analyserVersion: 1 });

    expect(outcomeAfter(old, ROUNDED)).toBe('same');
  });

  test.each([
    [1, 'same'],
    [2, 'smaller'],
  ])('under analyser %i, a lower value from another angle is "%s"', (analyserVersion, expected) => {
    const later = aFilmedSet('fault', { analyserVersion, value: 5, view: 'angled' });

    expect(outcomeAfter(aFilmedSet('fault', { analyserVersion }), later)).toBe(expected);
  });

  test('nothing is said after a set that gave no cue', () => {
    expect(followFocus([aFilmedSet('sound'), ROUNDED]).followUp).toBeNull();
  });

  test('a change past the error is given in figures', () => {
    expect(wordsAfter(ROUNDED, aFilmedSet('fault', { value: 7 }))).toEqual({
      title: 'Rounded back: less, but still there',
      detail: 'Against your 140 kg × 5 of 1 Apr 2025: 10% then, 7% now.',
    });
  });

  test('whatever follows a cue, the set that gave it is named', () => {
    const outcome = fc.constantFrom('sound', 'unclear', 'fault', 'unseen');
    const changes = fc.record({
      value: fc.nat(30),
      weightKg: fc.nat(300),
      detectedReps: fc.nat(2),
      analyserVersion: fc.constantFrom(1, 2),
    });

    fc.assert(
      fc.property(fc.constantFrom(ROUNDED, UNSEEN), outcome, changes, (earlier, ...later) => {
        expect(wordsAfter(earlier, aFilmedSet(...later)).detail).toContain('140 kg × 5 of 1 Apr');
      }),
      { seed: 1 },
    );
  });
});

describe('the cue for the next set', () => {
  test.each([
    ['could not show it', UNSEEN],
    ['was much lighter', aFilmedSet('sound', { weightKg: 60 })],
  ])('is kept after a set that %s', (_, set) => {
    expect(cueAfter(ROUNDED, set)).toBe(FIRST_CUE.cue);
  });

  test('once kept, is still held against the set that gave it', () => {
    expect(followFocus([ROUNDED, UNSEEN, aFilmedSet('sound')]).followUp.focus.from).toBe(ROUNDED);
  });

  test.each(['sound', 'unclear'])('is dropped once the check is %s', (outcome) => {
    expect(cueAfter(ROUNDED, aFilmedSet(outcome))).toBeUndefined();
  });

  test('stays how to film, however often the back is hidden', () => {
    expect(cueAfter(...Array(5).fill(UNSEEN))).toBe(FILM_SIDE_ON);
  });

  test.each([
    [2, FIRST_CUE],
    [3, SECOND_CUE],
  ])('changes only with the third set of no gain: after %i', (count, { cue }) => {
    expect(cueAfter(ROUNDED, ...Array(count).fill(ROUNDED))).toBe(cue);
  });

  test('gets three more sets after a gain', () => {
    const less = aFilmedSet('fault', { value: 7 });

    expect(cueAfter(ROUNDED, ROUNDED, ROUNDED, less, less)).toBe(FIRST_CUE.cue);
  });

  test('stays the second one while that is working', () => {
    expect(cueAfter(...Array(4).fill(ROUNDED), aFilmedSet('fault', { value: 7 }))).toBe(
      SECOND_CUE.cue,
    );
  });

  test('brings its own drill and weight to the tip', () => {
    const [tip] = tipsWithFocus(ROUNDED.report, followFocus(Array(4).fill(ROUNDED)).focus);

    expect({ ...tip, weightShare: drillShareOf(tip) }).toMatchObject(SECOND_CUE);
  });
});
