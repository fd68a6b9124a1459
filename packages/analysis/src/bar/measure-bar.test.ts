import { mapValues } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { BUILD_NAMES, projectSet } from '../../../../dev/drawn-lifter';
import { stepsBetween } from '../series';
import { measureBar } from './measure-bar';

const STILL = { x: 0, y: 0 };

/** The drawn lifter's pulls, as a flawless tracker would follow them. */
function drawnPulls(options) {
  const { at, pulls } = projectSet({ reps: 1, ...options });
  const frameAt = (seconds, phase) => {
    const pose = mapValues(at(seconds).joints, (joint) => ({ ...joint, confidence: 0.9 }));
    return { seconds, phase, pose, cameraDrift: STILL };
  };
  const plateAt = (seconds) =>
    at(seconds).plate ? { seconds, ...at(seconds).plate, cameraDrift: STILL } : [];
  return pulls.map((pull) => ({
    ...pull,
    frames: [frameAt(pull.startSeconds, 'lift-off'), frameAt(pull.lockoutSeconds, 'top')],
    plate: stepsBetween(pull.startSeconds - 0.43, pull.lockoutSeconds + 0.5, 1 / 15).flatMap(
      plateAt,
    ),
    plateCover: 1,
    loweringSeconds: 0.6,
  }));
}

function slowed(pull, by) {
  const later = (item) => ({ ...item, seconds: item.seconds * by });
  return {
    ...mapValues(pull, (value, name) => (name.endsWith('Seconds') ? value * by : value)),
    frames: pull.frames.map(later),
    plate: pull.plate.map(later),
  };
}

const firstRepOf = (pulls) => measureBar({ pulls }).reps[0];
const speedsOf = (pulls) => measureBar({ pulls }).reps.map((rep) => rep.meanSpeedMps);

describe('mean speed is within 0.03 m/s', () => {
  test.each([
    ...[0.2, 0.7].map((speedMps) => ({ speedMps })),
    ...[0, 30, 50, -50].map((yawDegrees) => ({ yawDegrees })),
    ...BUILD_NAMES.map((build) => ({ build })),
    { heightCm: 20, distanceCm: 250 },
    { heightCm: 170, distanceCm: 250 },
    { stance: 'sumo' },
    { faults: { 'partial-range': 1 }, speedMps: 0.25 },
  ])('with %o', (options) => {
    const pulls = drawnPulls(options);

    expect(Math.abs(firstRepOf(pulls).meanSpeedMps - pulls[0].meanSpeedMps)).toBeLessThan(0.031);
  });
});

test('a smooth pull peaks at π/2 times its mean speed', () => {
  expect(firstRepOf(drawnPulls({ speedMps: 0.4 })).peakSpeedMps).toBeCloseTo(0.63, 1);
});

test('the distance is how far the bar rose', () => {
  const pulls = drawnPulls({ build: 'tall' });

  expect(firstRepOf(pulls).distanceM).toBeCloseTo(pulls[0].distanceM, 1.5);
});

test('a hitched bar is slowest on the thigh', () => {
  expect(firstRepOf(drawnPulls({ faults: { hitch: 1 } })).slowestAtPercent).toBeGreaterThan(60);
});

test('a camera that tilts up with the bar does not shorten the pull', () => {
  const [pull] = drawnPulls({});
  const plate = pull.plate.map((at) => ({
    ...at,
    y: at.y + 40 * at.seconds,
    cameraDrift: { x: 0, y: 40 * at.seconds },
  }));

  expect(firstRepOf([{ ...pull, frames: [], plate }])).toEqual(firstRepOf([pull]));
});

test('a rep with no plate has its pull time, and no speed', () => {
  expect(firstRepOf(drawnPulls({ load: 'stick', speedMps: 0.26 }))).toMatchObject({
    pullSeconds: expect.closeTo(2, 0.5),
    meanSpeedMps: null,
  });
});

describe('there is no speed', () => {
  test('from small plates, which would give a false scale', () => {
    expect(speedsOf(drawnPulls({ load: 'small plates' }))).toEqual([null]);
  });

  test('from small plates in a short pull, which only the body gives away', () => {
    const pulls = drawnPulls({ load: 'small plates', faults: { 'partial-range': 1 } });

    expect(speedsOf(pulls)).toEqual([null]);
  });

  test('for a missed attempt', () => {
    expect(speedsOf(drawnPulls({ reps: 0, missedAttempt: true }))).toEqual([null]);
  });

  test('where the video begins in mid-pull', () => {
    const [pull] = drawnPulls({});
    const plate = pull.plate.filter(({ seconds }) => seconds > pull.startSeconds + 0.4);

    expect(speedsOf([{ ...pull, plate }])).toEqual([null]);
  });

  test('where a splice skips a part of the pull', () => {
    const [pull] = drawnPulls({});
    const rest = pull.plate.slice(18).map((at) => ({ ...at, seconds: at.seconds - 6 / 15 }));

    expect(speedsOf([{ ...pull, plate: [...pull.plate.slice(0, 12), ...rest] }])).toEqual([null]);
  });

  test.each([4, 8])('in a clip that is slowed %i times', (by) => {
    expect(speedsOf(drawnPulls({ speedMps: 0.7 }).map((pull) => slowed(pull, by)))).toEqual([null]);
  });

  test.each([2, 4])('in a set whose last rep is slowed %i times', (by) => {
    const [first, last] = drawnPulls({ reps: 2 });

    expect(speedsOf([first, slowed(last, by)])).toEqual([null, null]);
  });
});

test('a last rep at half the speed that comes down as usual is a tired lifter', () => {
  const pulls = drawnPulls({ reps: 3, speedLossPercent: 50 });

  expect(measureBar({ pulls })).toMatchObject({
    speedLossPercent: expect.closeTo(50, -1),
    isTiring: true,
  });
});

describe('a loaded bar', () => {
  const [bare] = drawnPulls({ load: 'stick' });
  const inPlainView = { ...bare, plateCover: 0.1 };

  test('is seen where a plate was followed through any rep', () => {
    expect(measureBar({ pulls: [inPlainView, ...drawnPulls({})] }).loadedBar).toBe('seen');
  });

  test('is absent where the room shows all along the bar', () => {
    expect(measureBar({ pulls: [inPlainView] }).loadedBar).toBe('absent');
  });

  test('is in doubt where no plate was found but one could be hidden', () => {
    expect(measureBar({ pulls: [bare] }).loadedBar).toBe('doubtful');
  });
});
