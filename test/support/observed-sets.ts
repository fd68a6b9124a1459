import { deadliftSet } from '../../dev/drawn-lifter/deadlift';
import { film } from '../../dev/drawn-lifter/script';
import { bearing, PLATE_RADIUS_CM, step } from '../../dev/drawn-lifter/skeleton';
import { pointBetween } from '../../packages/analysis/src/geometry';
import { JOINT_NAMES } from '../../packages/analysis/src/observation';
import { during, evenlySpaced } from '../../packages/analysis/src/series';

const FPS = 15;
const BREADTH_CM = { side: 0, angled: 30, front: 58 };

/**
 * The drawn lifter as flawless models would see it, with no video made.
 * Each rep may give its `faults`, its `speedMps` and whether it is `completed`.
 */
export function anObservedSet(
  reps = [{}],
  { view = 'side', facing = 1, zoom = 3, hidden = [] } = {},
) {
  const inPicture = ({ x, y }) => ({ x: (100 + facing * x) * zoom, y: (200 - y) * zoom });

  function jointOf(lifter, name) {
    const part = name.replace(/left|right/, '').toLowerCase();
    const { x, y } = { ...lifter, wrist: lifter.hand }[part] ?? lifter.shoulder;
    const aside = (BREADTH_CM[view] / 2) * (name.startsWith('left') ? 1 : -1);
    return { ...inPicture({ x: x + aside, y }), confidence: hidden.includes(part) ? 0.1 : 0.9 };
  }

  function backOf({ hip, shoulder, humpCm }) {
    return evenlySpaced(0, 1, 11).map((share) => {
      const depthCm = 11 + 4 * humpCm * share * (1 - share);
      return inPicture(
        step(pointBetween(hip, shoulder, share), bearing(hip, shoulder) - 90, depthCm),
      );
    });
  }

  const attempts = reps.map((rep) => ({ faults: {}, speedMps: 0.45, completed: true, ...rep }));
  const drawn = deadliftSet(attempts, 0);
  const frames = film(drawn.moves, FPS).map(({ lifter, bar }, index) => ({
    seconds: index / FPS,
    pose: Object.fromEntries(JOINT_NAMES.map((name) => [name, jointOf(lifter, name)])),
    back: hidden.includes('back') ? null : backOf(lifter),
    plate: { ...inPicture(bar), radius: PLATE_RADIUS_CM * zoom, cameraDrift: { x: 0, y: 0 } },
  }));

  const pulls = drawn.pulls.map(({ completed, startSeconds, lockoutSeconds }) => {
    const seen = during(frames, startSeconds - 0.4, lockoutSeconds + 0.4);
    const plate = hidden.includes('plate')
      ? []
      : seen.map(({ seconds, plate }) => ({ seconds, ...plate }));
    return {
      completed,
      startSeconds,
      lockoutSeconds,
      endSeconds: lockoutSeconds + 1.4,
      frames: seen,
      plate,
    };
  });
  return { picture: { width: 200 * zoom, height: 220 * zoom }, facing, frames, pulls };
}

/** A rep with each of these faults, marked. */
export const aRepWith = (...faults) => ({
  faults: Object.fromEntries(faults.map((id) => [id, 1])),
});
