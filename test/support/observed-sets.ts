import { mapValues, range, union } from 'es-toolkit';
import { projectSet } from '../../dev/drawn-lifter';
import { during } from '../../packages/analysis/src/series';

const FPS = 15;
const YAW_DEGREES = { side: 0, angled: 40, front: 88 };

/**
 * The drawn lifter as flawless models would see it, with no video made. Each rep may give its
 * `faults` and its `speedMps`, and the last whether it is `completed`. Any option of the drawing,
 * such as `yawDegrees` or `build`, may follow.
 */
export function anObservedSet(
  reps = [{}],
  { view = 'side', facing = 1, zoom = 3, hidden = [], ...drawing } = {},
) {
  const faultIds = reps.map((rep) => Object.keys(rep.faults ?? {})).reduce((a, b) => union(a, b));
  const drawn = projectSet({
    reps: reps.filter((rep) => rep.completed !== false).length,
    missedAttempt: reps.at(-1).completed === false,
    faults: Object.fromEntries(faultIds.map((id) => [id, reps.map((rep) => rep.faults?.[id])])),
    speedMps: reps.map((rep) => rep.speedMps),
    size: { width: 200 * zoom, height: 220 * zoom },
    facing: facing === 1 ? 'right' : 'left',
    yawDegrees: YAW_DEGREES[view],
    ...drawing,
  });

  const isHidden = (name) => hidden.some((part) => name.toLowerCase().endsWith(part));
  const frames = range(Math.ceil(drawn.seconds * FPS)).map((index) => {
    const { joints, back, plate } = drawn.at(index / FPS);
    return {
      seconds: index / FPS,
      pose: mapValues(joints, (at, name) => ({ ...at, confidence: isHidden(name) ? 0.1 : 0.9 })),
      back: isHidden('back') ? null : back,
      plate: isHidden('plate') ? null : plate,
    };
  });

  const pulls = drawn.pulls.map(({ completed, startSeconds, lockoutSeconds, endSeconds }) => {
    const seen = during(frames, startSeconds - 0.4, lockoutSeconds + 0.4);
    const plate = seen.flatMap(({ seconds, plate }) =>
      plate ? [{ seconds, ...plate, cameraDrift: { x: 0, y: 0 } }] : [],
    );
    return { completed, startSeconds, lockoutSeconds, endSeconds, frames: seen, plate };
  });
  return { picture: drawn.size, facing, frames, pulls };
}

/** A rep with each of these faults, clear. */
export const aRepWith = (...faults) => ({
  faults: Object.fromEntries(faults.map((id) => [id, 1])),
});
