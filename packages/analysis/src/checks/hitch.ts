import type { MeasuredPull } from '../measure/measure-set';
import { highest, readingsOf, worstOf, type Reading } from '../measure/reading';
import { BODY_CM } from '../measure/scale';
import { during, withoutSpikes } from '../series';
import type { Check } from './check';

/** The furthest that something falls back from the highest it has been. */
function deepestDip(heights: Reading[]): Reading | null {
  const steady = withoutSpikes(heights.map(({ value }) => value));
  const dips = heights.map(({ seconds, value }, index) => ({
    seconds,
    value: Math.max(...steady.slice(0, index + 1)) - (steady[index] ?? value),
  }));
  return highest(dips);
}

/** Either the bar sinks, or the knees bend again and the hips sink under it. */
function dipCm({
  bar,
  timeline,
  view,
  startSeconds,
  lockoutSeconds,
}: MeasuredPull): Reading | null {
  const barHeights = during(bar, startSeconds, lockoutSeconds).map(({ seconds, heightCm }) => ({
    seconds,
    value: heightCm,
  }));
  const legLengths = readingsOf(view === 'front' ? [] : timeline, 'kneeBend').map(
    ({ seconds, value }) => ({ seconds, value: BODY_CM.leg * Math.cos((value * Math.PI) / 360) }),
  );
  return worstOf(deepestDip(barHeights), deepestDip(legLengths));
}

export const hitch: Check = {
  id: 'hitch',
  name: 'Dip on the way up',
  title: 'Hitching',
  part: 'legs',
  views: ['side', 'angled', 'front'],
  measure: dipCm,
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
