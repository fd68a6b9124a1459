import { mapValues } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  CHEERING,
  EMPTY_HANDED,
  FLOOR,
  HITCHED,
  KNEE,
  LOCKOUT,
  RACKED,
  repeated,
  ROWED,
  SQUATTING,
  THIGH,
  tracksThrough,
} from '../../../../test/support/sparse-tracks';
import { decideRise } from './decide-rise';
import { decideRises, facingOf, findPulls } from './find-reps';

const REP = [FLOOR, LOCKOUT, LOCKOUT, FLOOR];

const pullsOf = (positions, options) => findPulls(tracksThrough(positions, options));
const outcomesOf = (positions, options) => pullsOf(positions, options).map((pull) => pull.outcome);
const reasonsOf = (positions) => decideRises(tracksThrough(positions)).map((rise) => rise.reason);

describe('reps', () => {
  test('fast touch-and-go reps all count', () => {
    const set = [FLOOR, ...repeated(6, LOCKOUT, FLOOR)];

    expect(outcomesOf(set, { secondsEach: 0.5 })).toEqual(repeated(6, 'rep'));
  });

  test('a clip cut from lift-off to lockout is one rep', () => {
    expect(outcomesOf([FLOOR, LOCKOUT])).toEqual(['rep']);
  });

  test('a deep hitch is one rep', () => {
    expect(outcomesOf([FLOOR, THIGH, HITCHED, LOCKOUT, LOCKOUT, FLOOR])).toEqual(['rep']);
  });

  test('practice with no load counts', () => {
    expect(outcomesOf(repeated(2, ...REP), { withPlate: false })).toEqual(['rep', 'rep']);
  });

  test('a lifter who is hidden behind the plate is counted by the plate', () => {
    const set = [EMPTY_HANDED, EMPTY_HANDED, ...repeated(2, ...REP)];

    expect(outcomesOf(set, { isHidden: (seconds) => seconds > 1.5 })).toEqual(['rep', 'rep']);
  });

  test("a rep whose poses are a passer-by's counts, since the bar moved as in the others", () => {
    const tracks = tracksThrough(repeated(3, ...REP));
    const [{ pose: passerBy }] = tracksThrough([EMPTY_HANDED, EMPTY_HANDED]).coarsePoses;
    const coarsePoses = tracks.coarsePoses.map((frame) =>
      frame.seconds > 3.5 && frame.seconds < 6 ? { ...frame, pose: passerBy } : frame,
    );

    expect(decideRises({ ...tracks, coarsePoses })[1]).toMatchObject({
      outcome: 'rep',
      reason: 'the bar moved as in the other rises',
    });
  });

  test('two reps stay two where the way down between them is not seen', () => {
    const tracks = tracksThrough(repeated(2, ...REP));
    const trails = tracks.motion.trails.flatMap(({ xs, ys }) => [
      { firstFrame: 0, xs: xs.slice(0, 30), ys: ys.slice(0, 30) },
      { firstFrame: 45, xs: xs.slice(45), ys: ys.slice(45) },
    ]);
    const coarsePoses = tracks.coarsePoses.filter(({ seconds }) => seconds < 2 || seconds > 3);

    expect(findPulls({ coarsePoses, motion: { ...tracks.motion, trails } })).toHaveLength(2);
  });

  test('a rep counts though the camera has come so near that its plates are out of the picture', () => {
    const tracks = tracksThrough(repeated(2, ...REP));
    const firstRep = tracksThrough(REP).motion.trails;
    const bodyInSecond = tracksThrough(REP, { withPlate: false }).motion.trails.map((trail) => ({
      ...trail,
      firstFrame: 60,
    }));
    const trails = [...firstRep, ...repeated(4, ...bodyInSecond)];

    expect(findPulls({ ...tracks, motion: { ...tracks.motion, trails } })).toHaveLength(2);
  });

  test('raising the arms before and after a single is no other exercise', () => {
    const cheer = [EMPTY_HANDED, CHEERING, EMPTY_HANDED];

    expect(outcomesOf([...cheer, ...REP, ...cheer])).toEqual(['rep']);
  });

  test("no count depends on the picture's size, the side, the tempo or a tilting camera", () => {
    const filming = fc.record({
      zoom: fc.double({ min: 0.8, max: 4, noNaN: true }),
      facing: fc.constantFrom(1, -1),
      secondsEach: fc.constantFrom(0.5, 1, 4),
      tiltPixelsPerSecond: fc.integer({ min: -40, max: 40 }),
    });
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 3 }), filming, (reps, options) => {
        const set = [EMPTY_HANDED, ...repeated(reps, ...REP), EMPTY_HANDED];

        expect(outcomesOf(set, options)).toEqual(repeated(reps, 'rep'));
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  test('reps, misses and breathers are told apart in any order', () => {
    const moves = {
      rep: REP,
      missed: [FLOOR, KNEE, FLOOR],
      breather: [FLOOR, EMPTY_HANDED, FLOOR],
    };
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...Object.keys(moves)), { maxLength: 5 }), (later) => {
        const order = ['rep', ...later];

        expect(outcomesOf(order.flatMap((name) => moves[name]))).toEqual(
          order.filter((name) => name !== 'breather'),
        );
      }),
      { seed: 1, numRuns: 25 },
    );
  });
});

describe('what is no rep', () => {
  test('standing up after the set', () => {
    expect(reasonsOf([...REP, EMPTY_HANDED])).toEqual([
      'pulled to standing',
      'the bar stayed down',
    ]);
  });

  test('standing up from a bar that never moves', () => {
    expect(reasonsOf([FLOOR, EMPTY_HANDED, EMPTY_HANDED])).toEqual([
      'nothing was seen to be lifted',
    ]);
  });

  test("someone else's bar, which goes up beside a lifter who stays down", () => {
    const otherBarUp = { ...FLOOR, bar: LOCKOUT.bar };

    expect(reasonsOf([FLOOR, otherBarUp, FLOOR])).toEqual(['the hands did not go with it']);
  });

  test('walking away, which moves the whole body up the picture', () => {
    const further = mapValues({ ...LOCKOUT, ankle: [0, 0] }, ([x, y]) => [x, y + 50]);

    expect(reasonsOf([LOCKOUT, LOCKOUT, further])).toEqual(['the feet left their place']);
  });

  test('a pull that stalls at the knee is missed', () => {
    expect(outcomesOf([FLOOR, KNEE, FLOOR])).toEqual(['missed']);
  });

  test('a stall on the thighs is missed, since it ends below the other reps', () => {
    expect(outcomesOf([...REP, THIGH, THIGH, FLOOR])).toEqual(['rep', 'missed']);
  });

  test('a stall on the thighs is missed, though its hidden hands are guessed too high', () => {
    const stalled = { ...THIGH, wrist: LOCKOUT.wrist };

    expect(outcomesOf([...REP, stalled, stalled, FLOOR])).toEqual(['rep', 'missed']);
  });

  test('the last of a pull that was under way as the clip began', () => {
    const nearlyUp = { ...THIGH, wrist: [10, 54], bar: [10, 45] };

    expect(reasonsOf([nearlyUp, LOCKOUT, ...REP])[0]).toBe('it was under half a rep');
  });

  test('a pull that the clip cuts off at the knee is neither a rep nor a miss', () => {
    expect(outcomesOf([...REP, KNEE])).toEqual(['rep']);
  });
});

describe('other exercises have no pull', () => {
  test.each([
    ['squats', [RACKED, ...repeated(2, SQUATTING, RACKED)]],
    ['rows from the floor', [FLOOR, ...repeated(3, ROWED, FLOOR)]],
    ['rows after a deadlift that picks the bar up', [...REP, ...repeated(3, ROWED, FLOOR)]],
    ['a power clean', [FLOOR, RACKED, RACKED]],
    ['a clean caught in a squat', [FLOOR, LOCKOUT, SQUATTING, RACKED, RACKED]],
  ])('%s', (_, positions) => {
    expect(pullsOf(positions)).toEqual([]);
  });

  test.each([
    ['squats', [RACKED, RACKED, ...repeated(2, SQUATTING, RACKED)]],
    ['rows', [EMPTY_HANDED, EMPTY_HANDED, FLOOR, ...repeated(2, ROWED, FLOOR)]],
  ])('%s by a lifter who is hidden behind the plate', (_, set) => {
    expect(pullsOf(set, { isHidden: (seconds) => seconds > 1 })).toEqual([]);
  });

  test('a plate that rises while a hidden lifter has their hands overhead', () => {
    const [{ features }] = pullsOf([EMPTY_HANDED, EMPTY_HANDED, ...REP], {
      isHidden: (seconds) => seconds > 1.5,
    });

    expect(decideRise({ ...features, handDrop: -0.3 }).outcome).toBe('other lift');
  });

  test('a rise of a whole body length by someone in view', () => {
    const [{ features }] = pullsOf(REP);

    expect(decideRise({ ...features, travel: 1 }).outcome).toBe('other lift');
  });
});

describe('from behind, where the hidden hands are guessed to be at the chest', () => {
  function outcomeOf(positions, loadPatchCount) {
    const tracks = tracksThrough(positions);
    const coarsePoses = tracks.coarsePoses.map(({ seconds, pose }) => {
      const guess = { ...pose.leftShoulder, y: pose.leftShoulder.y + 30, confidence: 0.2 };
      return { seconds, pose: { ...pose, leftWrist: guess, rightWrist: guess } };
    });
    const [{ features }] = decideRises({ ...tracks, coarsePoses });
    // From there a trunk always looks upright, and the shoulders may leave the picture.
    return decideRise({ ...features, trunkDegrees: 0, headroom: 0, loadPatchCount }).outcome;
  }
  const [BARBELL, HIPS_ALONE] = [30, 10];

  test('a barbell that rises to the hips is a rep', () => {
    expect(outcomeOf(REP, BARBELL)).toBe('rep');
  });

  test('the same rise with no barbell is not', () => {
    expect(outcomeOf(REP, HIPS_ALONE)).not.toBe('rep');
  });

  test.each([
    ['a stall at the knee', [FLOOR, KNEE, KNEE, FLOOR]],
    ['a row', [FLOOR, ROWED, ROWED, FLOOR]],
    ['a squat', [RACKED, SQUATTING, RACKED, RACKED]],
  ])('%s is no rep', (_, positions) => {
    expect(outcomeOf(positions, BARBELL)).not.toBe('rep');
  });
});

describe('times and facing', () => {
  test('a rep runs from lift-off to lockout to the floor again', () => {
    const [{ rise }] = pullsOf([FLOOR, ...REP, FLOOR]);

    expect([rise.startSeconds, rise.topSeconds, rise.endSeconds].map(Math.round)).toEqual([
      1, 2, 4,
    ]);
  });

  test("a grinder's lockout is when the trunk straightens, not when the bar stalls", () => {
    const stalled = { ...LOCKOUT, hip: [-14, 84], shoulder: [6, 132] };

    const [{ rise }] = pullsOf([FLOOR, stalled, stalled, stalled, LOCKOUT, LOCKOUT, FLOOR]);

    expect(rise.topSeconds).toBeCloseTo(3.7, 0);
  });

  test('a shrug late in the hold does not move the lockout', () => {
    const shrugged = { ...LOCKOUT, bar: [8, 75] };

    const [{ rise }] = pullsOf([FLOOR, LOCKOUT, LOCKOUT, LOCKOUT, shrugged, FLOOR]);

    expect(rise.topSeconds).toBeCloseTo(1, 0);
  });

  test.each([1, -1])('a lifter who faces %i is seen to', (facing) => {
    expect(facingOf(pullsOf(REP, { facing }))).toBe(facing);
  });
});
