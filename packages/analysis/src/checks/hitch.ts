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

function barHeights({ bar, startSeconds, lockoutSeconds }: MeasuredPull): Reading[] {
  const path = during(bar, startSeconds, lockoutSeconds);
  return path.map(({ seconds, heightCm }) => ({ seconds, value: heightCm }));
}

/** How high the knees hold the hips. In the lower half of a pull the plate hides the knees. */
function legLengths({ timeline, view }: MeasuredPull): Reading[] {
  const shoulders = readingsOf(timeline, 'shoulderHeightCm');
  const heights = shoulders.map(({ value }) => value);
  const [bottom, top] = [Math.min(...heights), Math.max(...heights)];
  const halfway = shoulders
    .slice(heights.indexOf(bottom))
    .find(({ value }) => value >= (bottom + top) / 2);
  if (!halfway || view === 'front') return [];
  return readingsOf(during(timeline, halfway.seconds, Infinity), 'kneeBend').map(
    ({ seconds, value }) => ({ seconds, value: BODY_CM.leg * Math.cos(toRadians(value / 2)) }),
  );
}

export const hitch: Check = {
  id: 'hitch',
  name: 'Dip on the way up',
  title: 'Hitching',
  part: 'legs',
  views: ['side', 'angled', 'front'],
  // Either the bar sinks, or the knees bend again and the hips sink under it.
  measure: (pull) => worstOf(deepestDip(barHeights(pull)), deepestDip(legLengths(pull))),
  unit: ' cm',
  // Competition allows no downward movement at all, but tracking wobbles by up to 2 cm.
  limit: 5,
  error: 2,
  marked: 12,
  cost: 28,
  subScores: ['movementPattern'],
  words: {
    measure: 'dip',
    strength: 'The pull went up in one unbroken movement.',
    fault: (figure) => `you dipped ${figure} on the way up before finishing the pull`,
    cue: 'Keep the bar moving: once it passes your knees, drive your hips forward.',
    drill: 'lighter, faster pulls.',
    inSight: 'your legs and the near plate',
  },
};
