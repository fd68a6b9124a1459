import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BUILD_NAMES } from '../../../../dev/drawn-lifter';
import { anObservedSet } from '../../../../test/support/observed-sets';
import { isNearlyStanding } from '../observation';
import { measureSet } from './measure-set';

const RUNS = { seed: 1, numRuns: 12 };

/** The drawn lifter's, in a clean conventional pull. */
const TRUNK_AT_FLOOR = 68;

const anyFilming = fc.record({
  yawDegrees: fc.integer({ min: -55, max: 60 }),
  facing: fc.constantFrom('left', 'right'),
  heightCm: fc.integer({ min: 40, max: 160 }),
  build: fc.constantFrom(...BUILD_NAMES),
});

const measured = (options) => measureSet(anObservedSet([{}], options));
const setUpOf = ({ pulls }) => pulls[0].postures[0];

test("the trunk's slope is found within 4°, from any side and for any build", () => {
  fc.assert(
    fc.property(anyFilming, (filming) => {
      expect(Math.abs(setUpOf(measured(filming)).trunkSlope - TRUNK_AT_FLOOR)).toBeLessThan(4);
    }),
    RUNS,
  );
});

test("the camera's angle is found within 7°", () => {
  fc.assert(
    fc.property(anyFilming, (filming) => {
      const error = measured(filming).cameraDegrees - Math.abs(filming.yawDegrees);

      expect(Math.abs(error)).toBeLessThan(7);
    }),
    RUNS,
  );
});

test.each(['side', 'angled', 'front'])('the %s view is named', (view) => {
  expect(measured({ view }).view).toBe(view);
});

test.each(['conventional', 'sumo'])('a %s stance is recognised at an angle', (stance) => {
  expect(measured({ view: 'angled', stance })).toMatchObject({ stance, variant: stance });
});

test('side-on, the stance is not guessed', () => {
  expect(measured({ stance: 'sumo' }).stance).toBeNull();
});

test('a wide stance does not overrule a logged Romanian', () => {
  const set = measured({ view: 'angled', stance: 'sumo', variant: 'romanian' });

  expect(set.variant).toBe('romanian');
});

test('left and right, mistaken in one frame, change nothing', () => {
  const set = anObservedSet([{}], { view: 'angled' });
  const { pose } = set.pulls[0].frames[0];
  const before = setUpOf(measureSet(set));

  [pose.leftKnee, pose.rightKnee] = [pose.rightKnee, pose.leftKnee];

  expect(setUpOf(measureSet(set)).kneeBend).toBeCloseTo(before.kneeBend);
});

test('a lone far wrist is not taken for the near one', () => {
  const set = anObservedSet([{}], { yawDegrees: 15 });
  const inView = setUpOf(measureSet(set));

  for (const { pose } of set.pulls[0].frames) pose.rightWrist.confidence = 0;

  expect(setUpOf(measureSet(set)).wrist.forward).toBeCloseTo(inView.wrist.forward, -0.5);
});

test('a lifter who is hard to see while bent is still measured, if they stand in plain view', () => {
  const set = anObservedSet([{}], { hidden: ['ear', 'elbow', 'wrist', 'knee'] });
  const [inView] = anObservedSet().pulls;

  set.pulls[0].frames = set.pulls[0].frames.map((frame, index) =>
    isNearlyStanding(frame) ? inView.frames[index] : frame,
  );

  expect(measureSet(set).pulls[0].postures).toHaveLength(inView.frames.length);
});

test('a joint that no body could reach is not seen, however sure the model is', () => {
  const set = anObservedSet([{}], { view: 'angled' });

  set.pulls[0].frames[0].pose.leftKnee.y -= 150;

  expect(setUpOf(measureSet(set)).seenJoints).not.toContain('leftKnee');
});

test('a knee behind the plate is placed from the feet and the hips', () => {
  const set = anObservedSet();
  const { pose } = set.pulls[0].frames[0];
  const inView = setUpOf(measureSet(set));

  pose.leftKnee.confidence = pose.rightKnee.confidence = 0;

  expect(Math.abs(setUpOf(measureSet(set)).kneeBend - inView.kneeBend)).toBeLessThan(8);
});

test('a pull that was taken for a rep, but stays bent over, is a missed attempt', () => {
  const set = anObservedSet([{ completed: false }]);

  set.pulls[0].completed = true;

  expect(measureSet(set).pulls[0].completed).toBe(false);
});
