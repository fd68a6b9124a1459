import { expect, test } from 'vitest';
import { lerp } from '../geometry';
import { skeletonOf } from '../skeleton';
import { pullHeights } from './heights';
import { handsEndHigh, isCaught, looksLikePull, movementOf, reachesStanding } from './movement';
import { findRises } from './rises';

// Centimetres ahead of the ankles and above them.
const FLOOR = {
  Ankle: [0, 0],
  Knee: [12, 40],
  Hip: [-25, 65],
  Shoulder: [18, 85],
  Wrist: [12, 28],
};
const LOCKOUT = { Ankle: [0, 0], Knee: [2, 42], Hip: [2, 85], Shoulder: [2, 135], Wrist: [10, 80] };
const AT_KNEE = { ...FLOOR, Hip: [-22, 78], Shoulder: [15, 112], Wrist: [12, 55] };
const RACKED = { ...LOCKOUT, Wrist: [12, 133] };
const DEEP_SQUAT = { ...FLOOR, Hip: [-22, 35], Shoulder: [2, 80], Wrist: [12, 78] };

/** The rises of a lifter who passes through these positions, one a second. */
function movementsThrough(positions) {
  const skeletons = Array.from({ length: 5 * (positions.length - 1) + 1 }, (_, look) => {
    const seconds = look / 5;
    const [from, to] = [positions[Math.floor(seconds)], positions[Math.ceil(seconds)]];
    return skeletonOf({ seconds, pose: poseBetween(from, to, seconds % 1) });
  });
  const tripod = () => ({ x: 0, y: 0 });
  const rises = findRises(pullHeights(skeletons, tripod, 135), 20);
  return rises.map((rise) => movementOf(rise, skeletons, tripod));
}

const moving = (...positions) => movementsThrough(positions)[0];

function poseBetween(from, to, share) {
  const pose = {};
  for (const name of Object.keys(from)) {
    const [x, height] = from[name].map((value, axis) => lerp(value, to[name][axis], share));
    pose[`left${name}`] = pose[`right${name}`] = { x, y: -height, confidence: 0.6 };
  }
  return { ...pose, leftElbow: pose.leftWrist, rightElbow: pose.rightWrist };
}

function shifted(position, ahead, up) {
  const joints = Object.entries(position).map(([name, [x, y]]) => [name, [x + ahead, y + up]]);
  return Object.fromEntries(joints);
}

test('from the floor to lockout is a completed pull', () => {
  const movement = moving(FLOOR, LOCKOUT, FLOOR);

  expect([looksLikePull(movement), reachesStanding(movement)]).toEqual([true, true]);
});

test('from the floor to the knee is a pull that was not completed', () => {
  const movement = moving(FLOOR, AT_KNEE, FLOOR);

  expect([looksLikePull(movement), reachesStanding(movement)]).toEqual([true, false]);
});

test.each([
  ['a squat', [DEEP_SQUAT, RACKED, DEEP_SQUAT]],
  ['a good morning', [{ ...FLOOR, Wrist: [14, 88] }, RACKED, RACKED]],
  ['getting up to walk away', [FLOOR, shifted(LOCKOUT, 70, 0), shifted(LOCKOUT, 150, 0)]],
])('%s is not a pull', (_, positions) => {
  expect(looksLikePull(moving(...positions))).toBe(false);
});

test.each([
  ['a swing', [FLOOR, { ...LOCKOUT, Wrist: [55, 122] }, FLOOR]],
  ['a power clean', [FLOOR, AT_KNEE, RACKED, RACKED]],
])('in %s the hands end high', (_, positions) => {
  expect(handsEndHigh(moving(...positions))).toBe(true);
});

test('a pull that is followed at once by a front squat was caught', () => {
  expect(isCaught(...movementsThrough([FLOOR, LOCKOUT, DEEP_SQUAT, RACKED]))).toBe(true);
});

test('a pull that is followed at once by another was not', () => {
  expect(isCaught(...movementsThrough([FLOOR, LOCKOUT, FLOOR, LOCKOUT]))).toBe(false);
});

test('sinking under a bar that rests on the thighs does not start a new pull', () => {
  const sittingBack = { ...AT_KNEE, Hip: [-25, 40], Shoulder: [-20, 88] };

  expect(
    movementsThrough([FLOOR, AT_KNEE, AT_KNEE, sittingBack, sittingBack, LOCKOUT]),
  ).toHaveLength(1);
});

test('cheering after the bar is dropped does not turn a pull into a clean', () => {
  const cheer = { ...LOCKOUT, Wrist: [10, 190] };

  expect(handsEndHigh(moving(FLOOR, LOCKOUT, LOCKOUT, cheer, cheer))).toBe(false);
});

test('rising in the picture after standing erect does not delay the lockout', () => {
  const { rise } = moving(FLOOR, LOCKOUT, LOCKOUT, shifted(LOCKOUT, 0, 30));

  expect(rise.topSeconds).toBeCloseTo(1, 0);
});
