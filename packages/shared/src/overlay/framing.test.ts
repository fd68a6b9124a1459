import fc from 'fast-check';
import { expect, test } from 'vitest';

import { frameLifter, toStage } from './framing';

const STAGE = 360;
const SQUARE = { width: STAGE, height: STAGE };
const REPS = [{ startSeconds: 0, endSeconds: 2 }];
const PORTRAIT = 9 / 16;
const LANDSCAPE = 16 / 9;

function aTrack(aspectRatio, joints) {
  return { aspectRatio, frames: [{ seconds: 0, joints, backLine: null, bar: null }] };
}

function standingAt(x, shoulderY, ankleY) {
  return [shoulderY, ankleY].map((y) => [x, y]);
}

const point = fc.tuple(fc.nat(1000), fc.nat(1000));
const anyTrack = fc
  .tuple(fc.constantFrom(PORTRAIT, 3 / 4, 1, 4 / 3, LANDSCAPE), fc.array(point))
  .map(([aspectRatio, joints]) => aTrack(aspectRatio, joints));

function forAnyTrack(check) {
  fc.assert(
    fc.property(anyTrack, (track) => check(track, frameLifter(track, REPS, SQUARE))),
    { seed: 1 },
  );
}

test('a portrait picture that the lifter fills stands between two side bars', () => {
  const picture = frameLifter(aTrack(PORTRAIT, standingAt(500, 100, 950)), REPS, SQUARE);

  expect(toStage([0, 0], picture)).toEqual([78.75, 0]);
  expect(toStage([1000, 1000], picture)).toEqual([281.25, 360]);
});

test('a landscape picture loses its sides, so that the lifter fills the stage', () => {
  const picture = frameLifter(aTrack(LANDSCAPE, standingAt(400, 100, 950)), REPS, SQUARE);

  expect(picture).toMatchObject({ top: 0, width: 640, height: 360 });
  expect(toStage([400, 500], picture)).toEqual([expect.closeTo(180), 180]);
});

test('a lifter at the edge of the picture leaves no part of the stage bare', () => {
  const picture = frameLifter(aTrack(LANDSCAPE, standingAt(980, 100, 950)), REPS, SQUARE);

  expect(picture.left + picture.width).toBeCloseTo(STAGE);
});

test('a distant lifter is enlarged only as far as the picture can bear', () => {
  const picture = frameLifter(aTrack(LANDSCAPE, standingAt(500, 480, 520)), REPS, SQUARE);

  expect(picture.height).toBeCloseTo(600);
});

test('a picture in which nobody was seen is shown whole', () => {
  const picture = frameLifter(aTrack(LANDSCAPE, [null]), REPS, SQUARE);

  expect(picture).toEqual({ left: 0, top: 78.75, width: 360, height: 202.5 });
});

test('walking up to the phone after the set does not change the framing', () => {
  const track = aTrack(LANDSCAPE, standingAt(500, 400, 800));
  const walking = { seconds: 5, joints: standingAt(900, 0, 1000), backLine: null, bar: null };
  const longer = { ...track, frames: [...track.frames, walking] };

  expect(frameLifter(longer, REPS, SQUARE)).toEqual(frameLifter(track, REPS, SQUARE));
});

test('the picture is never stretched', () => {
  forAnyTrack((track, picture) => {
    expect(picture.width / picture.height).toBeCloseTo(track.aspectRatio);
  });
});

test('no joint is ever cropped off the stage', () => {
  forAnyTrack((track, picture) => {
    const places = track.frames[0].joints.flatMap((joint) => toStage(joint, picture));

    expect(places.filter((place) => place < -0.01 || place > STAGE + 0.01)).toEqual([]);
  });
});

test('on a tall, narrow stage the lifter keeps the full height', () => {
  const track = aTrack(LANDSCAPE, standingAt(500, 100, 950));

  expect(frameLifter(track, REPS, { width: 180, height: 300 }).height).toBe(300);
});
