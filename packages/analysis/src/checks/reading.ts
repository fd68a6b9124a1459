import type { Part } from '../body/jointed-body';
import type { MeasuredPull } from '../body/measure-set';
import { MIN_FRAMES, type Posture } from '../body/posture';
import type { Phase } from '../observation';
import { robustMean } from '../series';

/** A measurement, and the moment that shows it best. */
export interface Reading {
  value: number;
  seconds: number;
}

/** The first half of the way up, where the back is most loaded. */
export const BELOW_KNEES: Phase[] = ['lift-off', 'mid-pull'];

export const TRUNK: Part[] = ['hip', 'shoulder'];
export const TRUNK_AND_LEGS: Part[] = ['ankle', 'knee', ...TRUNK];

/** A pull's postures in some phases, less those in which one of the parts is a guess. */
export function posturesIn({ postures }: MeasuredPull, phases: Phase[], parts: Part[]): Posture[] {
  return postures.filter(
    ({ phase, known }) => phases.includes(phase) && parts.every((part) => known.includes(part)),
  );
}

export function atLiftOff(pull: MeasuredPull): Posture[] {
  return posturesIn(pull, ['lift-off'], TRUNK_AND_LEGS);
}

/** Gives nothing for a frame that does not show it. */
type Measure<Frame> = (frame: Frame, index: number) => number | undefined;

function highestFirst<Frame extends { seconds: number }>(
  frames: Frame[],
  measure: Measure<Frame>,
): Reading[] {
  const readings = frames.flatMap((frame, index) => {
    const value = measure(frame, index);
    return value === undefined ? [] : { value, seconds: frame.seconds };
  });
  return readings.sort((a, b) => b.value - a.value);
}

/** Like the others here, it is null where too few frames show it. */
export function typical<Frame extends { seconds: number }>(
  frames: Frame[],
  measure: Measure<Frame>,
): Reading | null {
  const readings = highestFirst(frames, measure);
  const middle = readings[Math.floor((readings.length - 1) / 2)];
  if (!middle || readings.length < MIN_FRAMES) return null;
  return { ...middle, value: robustMean(readings.map(({ value }) => value)) };
}

/** The highest value that a second frame bears out. */
export function highest<Frame extends { seconds: number }>(
  frames: Frame[],
  measure: Measure<Frame>,
): Reading | null {
  return highestFirst(frames, measure)[MIN_FRAMES - 1] ?? null;
}

export function lowest<Frame extends { seconds: number }>(
  frames: Frame[],
  measure: Measure<Frame>,
): Reading | null {
  return highestFirst(frames, measure).at(-MIN_FRAMES) ?? null;
}

/** The mean of the two highest values, for what may last only a moment. */
export function peak<Frame extends { seconds: number }>(
  frames: Frame[],
  measure: Measure<Frame>,
): Reading | null {
  return typical(highestFirst(frames, measure).slice(0, MIN_FRAMES), ({ value }) => value);
}
