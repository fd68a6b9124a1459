import { expect, test } from 'vitest';

import { TRACK_JOINTS } from '../track';
import { drawingAt } from './drawing';
import { sceneOf } from './scene';

/** On this picture a track's point keeps its numbers. */
const PICTURE = { left: 0, top: 0, width: 1000, height: 1000 };
const THIGH = 'M300.0 600.0L500.0 700.0';
const LEG = { leftHip: [300, 600], leftKnee: [500, 700] };

function aFrame(seconds, { backLine = null, bar = null, ...joints }) {
  return { seconds, backLine, bar, joints: TRACK_JOINTS.map((name) => joints[name] ?? null) };
}

function aRep(changes = {}) {
  return {
    startSeconds: 1,
    lockoutSeconds: 2,
    endSeconds: 3,
    faults: [],
    findings: [],
    ...changes,
  };
}

function draw(frames, reps, seconds) {
  return drawingAt(sceneOf({ aspectRatio: 1, frames }, PICTURE), reps, seconds);
}

const HITCH = { faults: ['hitch'], findings: [{ check: 'hitch', part: 'legs' }] };
const BAR_UP_AND_DOWN = [
  aFrame(1, { bar: [500, 800] }),
  aFrame(1.5, { bar: [540, 650] }),
  aFrame(2, { bar: [520, 500] }),
  aFrame(2.5, { bar: [600, 700] }),
];

test('two joints that were seen are joined', () => {
  expect(draw([aFrame(1, LEG)], [], 1).skeleton).toBe(THIGH);
});

test('no line is drawn to a joint that was not seen', () => {
  const frame = aFrame(1, { leftHip: [300, 600], leftAnkle: [480, 900] });

  expect(draw([frame], [], 1).skeleton).toBe('');
});

test('a joint that is on no line gets no dot', () => {
  expect(draw([aFrame(1, { leftAnkle: [480, 900] })], [], 1).joints).toBe('');
});

test('legs stay apart where one frame has left and right the other way round', () => {
  const [near, far] = [300, 700].map((x) => ({ knee: [x, 700], ankle: [x, 900] }));
  const legs = (left, right) => ({
    leftKnee: left.knee,
    leftAnkle: left.ankle,
    rightKnee: right.knee,
    rightAnkle: right.ankle,
  });
  const frames = [aFrame(1, legs(near, far)), aFrame(1.2, legs(far, near))];

  expect(draw(frames, [], 1.1).skeleton).toBe(draw(frames, [], 1).skeleton);
});

test('the part at fault moves to the warning pen', () => {
  expect(draw([aFrame(1, LEG)], [aRep(HITCH)], 1)).toMatchObject({ faults: THIGH, skeleton: '' });
});

test('a rounded back marks the trunk too, for the frames that have no outline', () => {
  const frame = aFrame(1, { leftShoulder: [560, 520], leftHip: [300, 600] });
  const rep = aRep({ faults: ['round'], findings: [{ check: 'round', part: 'back' }] });

  expect(draw([frame], [rep], 1).faults).toBe('M560.0 520.0L300.0 600.0');
});

test('a reading that was only near its limit is not marked', () => {
  expect(draw([aFrame(1, LEG)], [aRep({ ...HITCH, faults: [] })], 1).faults).toBe('');
});

test('a fault is not marked on the next rep of a touch-and-go set', () => {
  const next = aRep({ startSeconds: 3, lockoutSeconds: 4, endSeconds: 5 });

  expect(draw([aFrame(3, LEG)], [aRep(HITCH), next], 3).faults).toBe('');
});

test("the bar's path goes to the pen of its pace", () => {
  expect(draw(BAR_UP_AND_DOWN, [aRep()], 1.1)).toMatchObject({
    slowBar: '',
    steadyBar: 'M500.0 800.0L508.0 770.0',
    fastBar: '',
  });
});

test('the plumb line runs straight up from lift-off to the height of lockout', () => {
  expect(draw(BAR_UP_AND_DOWN, [aRep()], 1).plumbLine).toBe('M500.0 800.0L500.0 500.0');
});
