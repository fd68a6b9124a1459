import { mapValues, range, windowed } from 'es-toolkit';
import { pointBetween } from '../../packages/analysis/src/geometry';
import { JOINT_NAMES } from '../../packages/analysis/src/observation';

const FPS = 15;
const POSE_EVERY_FRAMES = 3;

// Side-on positions, as centimetres ahead of and above the ankle.
const ON_FLOOR = [8, 14];
const UPRIGHT = { knee: [2, 42], hip: [0, 85], shoulder: [0, 135] };
const HINGED = { knee: [8, 41], hip: [-25, 68], shoulder: [18, 82] };
const CROUCHED = { knee: [22, 36], hip: [-18, 38], shoulder: [2, 84] };

export const FLOOR = { ...HINGED, elbow: [13, 52], wrist: [8, 24], bar: ON_FLOOR };
export const KNEE = {
  knee: [4, 42],
  hip: [-24, 75],
  shoulder: [14, 107],
  elbow: [11, 77],
  wrist: [8, 49],
  bar: [8, 41],
};
export const THIGH = {
  knee: [10, 40],
  hip: [-10, 77],
  shoulder: [6, 123],
  elbow: [8, 93],
  wrist: [10, 65],
  bar: [10, 56],
};
export const LOCKOUT = { ...UPRIGHT, elbow: [3, 105], wrist: [8, 78], bar: [8, 69] };
/** The bar lies on the thighs, and the body has sunk under it. */
export const HITCHED = {
  knee: [22, 36],
  hip: [-16, 52],
  shoulder: [-8, 100],
  elbow: [2, 80],
  wrist: [10, 62],
  bar: [10, 54],
};
export const EMPTY_HANDED = { ...LOCKOUT, bar: ON_FLOOR };
export const CHEERING = { ...EMPTY_HANDED, elbow: [5, 160], wrist: [5, 188] };
export const ROWED = { ...HINGED, elbow: [-8, 88], wrist: [4, 66], bar: [4, 58] };
export const RACKED = { ...UPRIGHT, elbow: [24, 124], wrist: [8, 136], bar: [8, 138] };
export const SQUATTING = { ...CROUCHED, elbow: [26, 73], wrist: [10, 85], bar: [10, 87] };

/** Patches a fist apart, over the plate, the trunk and head, and the arm. */
function patchesOn({ bar, hip, shoulder, elbow, wrist }) {
  const offsets = range(-20, 21, 8);
  const along = (from, to, shares) => shares.map((share) => pointBetween(from, to, share));
  const spine = along(hip, shoulder, [0, 0.2, 0.4, 0.6, 0.8, 1, 1.2, 1.4]);
  return [
    ...offsets.flatMap((x) => offsets.map((y) => ({ x: bar.x + x, y: bar.y + y }))),
    ...spine.flatMap(({ x, y }) => [-10, 0, 10].map((up) => ({ x, y: y + up }))),
    ...along(elbow, wrist, [-0.5, 0, 0.3, 0.6, 0.9, 1.2, 1.3, 1.4]),
  ];
}

/**
 * What the sparse pass would give for a lifter who moves from each position to the next, with no
 * video made. Where `isHidden(seconds)`, the pose is the model's wild guess: a heap on the plate.
 */
export function tracksThrough(
  positions,
  {
    secondsEach = 1,
    zoom = 2,
    facing = 1,
    tiltPixelsPerSecond = 0,
    withPlate = true,
    isHidden = () => false,
  } = {},
) {
  const points = positions.map((position) =>
    mapValues({ ankle: [0, 0], ...position }, ([x, y]) => ({ x, y })),
  );
  const framesEach = Math.round(secondsEach * FPS);
  const bodies = windowed(points, 2).flatMap(([from, to]) =>
    range(framesEach).map((frame) => {
      const eased = (1 - Math.cos((Math.PI * (frame + 1)) / framesEach)) / 2;
      return mapValues(from, (point, name) => pointBetween(point, to[name], eased));
    }),
  );
  const times = bodies.map((_, frame) => frame / FPS);
  const inRoom = ({ x, y }) => ({ x: (100 + facing * x) * zoom, y: (210 - y) * zoom });

  function poseAt(frame) {
    const [body, seconds] = [bodies[frame], times[frame]];
    const joints = JOINT_NAMES.map((name) => {
      const part = body[name.replace(/left|right/, '').toLowerCase()] ?? body.shoulder;
      const { x, y } = inRoom(isHidden(seconds) ? pointBetween(body.bar, part, 0.2) : part);
      const confidence = isHidden(seconds) ? 0.19 : 0.7;
      return [name, { x, y: y + tiltPixelsPerSecond * seconds, confidence }];
    });
    return { seconds, pose: Object.fromEntries(joints) };
  }

  const patches = bodies.map((body) =>
    patchesOn(withPlate ? body : { ...body, bar: body.ankle }).map(inRoom),
  );
  const trails = patches[0].map((_, patch) => ({
    firstFrame: 0,
    xs: patches.map((frame) => frame[patch].x),
    ys: patches.map((frame) => frame[patch].y),
  }));
  const cameraDrift = times.map((seconds) => ({ x: 0, y: tiltPixelsPerSecond * seconds }));
  return {
    picture: { width: 200 * zoom, height: 230 * zoom },
    coarsePoses: range(0, times.length, POSE_EVERY_FRAMES).map(poseAt),
    motion: { times, cameraDrift, trails },
  };
}

/** Some positions, gone through a number of times. */
export const repeated = (count, ...positions) => range(count).flatMap(() => positions);
