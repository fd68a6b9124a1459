import { toRadians } from '../geometry';
import type { MeasuredPull } from '../measure/measure-set';
import { highest, readingsOf, worstOf, type Reading } from '../measure/reading';
import { BODY_CM } from '../measure/scale';
import { during } from '../series';
import type { Check } from './check';

/** The furthest that something falls back from the highest it has been. */
function deepestDip(heights: Reading[]): Reading | null {
  const values = heights.map(({ value }) => value);
  const dips = heights.map(({ seconds, value }, index) => ({
    seconds,
    value: Math.max(...values.slice(0, index + 1)) - value,
  }));
  return highest(dips);
}

/** With no plate to follow, the shoulders stand in: the bar hangs from them. */
function barDip({ bar, timeline, startSeconds, lockoutSeconds }: MeasuredPull): Reading | null {
  const heights =
    bar.length > 0
      ? bar.map(({ seconds, heightCm }) => ({ seconds, value: heightCm }))
      : readingsOf(timeline, 'shoulderHeightCm');
  return deepestDip(during(heights, startSeconds, lockoutSeconds));
}

/** A passing plate can throw off the knee or the hip, so both must show the sinking. */
function kneeDip({ timeline, startSeconds, lockoutSeconds }: MeasuredPull): Reading | null {
  const postures = during(timeline, startSeconds, lockoutSeconds);
  const legLengths = readingsOf(postures, 'kneeBend').map(({ seconds, value }) => ({
    seconds,
    value: BODY_CM.leg * Math.cos(toRadians(value / 2)),
  }));
  const byKnees = deepestDip(legLengths);
  const byHips = deepestDip(readingsOf(postures, 'hipHeightCm'));
  return byKnees && byHips && { ...byKnees, value: Math.min(byKnees.value, byHips.value) };
}

export const hitch: Check = {
  id: 'hitch',
  name: 'Dip on the way up',
  title: 'Hitching',
  part: 'legs',
  views: ['side', 'angled', 'front'],
  // Either the bar sinks, or the knees bend again and the hips sink under it.
  measure: (pull) => (pull.completed ? worstOf(barDip(pull), kneeDip(pull)) : null),
  unit: ' cm',
  // Competition allows no downward movement at all, but tracking wobbles by up to 2 cm.
  limit: 5,
  error: 2,
  marked: 12,
  cost: 28,
  subScores: ['movementPattern'],
  words: {
    measure: 'dip',
    expected: 'no dip',
    strength: 'The pull went up in one unbroken movement.',
    fault: (figure) => `you dipped ${figure} on the way up before finishing the pull`,
    cue: 'Keep the bar moving: once it passes your knees, drive your hips forward.',
    drill: 'lighter, faster pulls.',
  },
};
