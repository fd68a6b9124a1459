import { mapValues, range, union } from 'es-toolkit';
import { projectSet } from '../../dev/drawn-lifter';
import { measureSet } from '../../packages/analysis/src/body/measure-set';
import { FITTED_LIMITS } from '../../packages/analysis/src/checks/limits';
import { buildReport } from '../../packages/analysis/src/report/build-report';
import { momentsOf } from '../../packages/analysis/src/tracking/fine/moments';

const FPS = 15;
const HOLD_SECONDS = 0.5;
/** A long set's reps get the fewest frames. */
const LONG_SET = 5;
const YAW_DEGREES = { side: 0, angled: 40, front: 88 };

/**
 * The drawn lifter as flawless models would see it, with no video made. Each rep may give its
 * `faults`, and the last whether it is `completed`. Any option of the drawing, such as `yawDegrees`
 * or `build`, may follow.
 */
export function anObservedSet(
  reps = [{}],
  { view = 'side', hidden = [], variant, ...drawing } = {},
) {
  const faultIds = reps.map((rep) => Object.keys(rep.faults ?? {})).reduce((a, b) => union(a, b));
  const drawn = projectSet({
    reps: reps.filter((rep) => rep.completed !== false).length,
    missedAttempt: reps.at(-1).completed === false,
    faults: Object.fromEntries(faultIds.map((id) => [id, reps.map((rep) => rep.faults?.[id])])),
    size: { width: 600, height: 660 },
    yawDegrees: YAW_DEGREES[view],
    ...drawing,
  });
  const isHidden = (name) => hidden.some((part) => name.toLowerCase().endsWith(part));

  function fineFrameAt({ phase, seconds }) {
    const { joints, back } = drawn.at(seconds);
    return {
      seconds,
      phase,
      pose: mapValues(joints, (at, name) => ({ ...at, confidence: isHidden(name) ? 0.1 : 0.9 })),
      back: isHidden('back') ? null : back,
      cameraDrift: { x: 0, y: 0 },
    };
  }

  const pulls = drawn.pulls.map(({ completed, startSeconds, lockoutSeconds, endSeconds }) => {
    const climb = range(Math.ceil((lockoutSeconds - startSeconds) * FPS) + 1)
      .map((index) => startSeconds + index / FPS)
      .map((seconds) => ({ seconds, height: -drawn.at(seconds).joints.rightWrist.y }));
    const leaveSeconds = lockoutSeconds + HOLD_SECONDS;
    const rise = { startSeconds, topSeconds: lockoutSeconds, leaveSeconds, climb };
    const frames = momentsOf(rise, Array(LONG_SET).fill(rise)).map(fineFrameAt);
    return { completed, startSeconds, lockoutSeconds, endSeconds, climb, frames, plate: [] };
  });
  const facing = drawing.facing === 'left' ? -1 : 1;
  return { picture: drawn.size, facing, variant, frames: [], pulls };
}

/** The report on an observed set, with whatever is given of the bar. */
export function reportOf(set, { bar, limits = FITTED_LIMITS } = {}) {
  const speeds = {
    meanSpeedMps: null,
    peakSpeedMps: null,
    distanceM: null,
    slowestAtPercent: null,
  };
  const reps = set.pulls.map(() => ({ pullSeconds: 1, ...speeds }));
  const untimed = { loadedBar: 'seen', speedLossPercent: null, isTiring: false, reps };
  return buildReport(measureSet(set), { ...untimed, ...bar }, limits);
}

export const reportOn = (reps, options) => reportOf(anObservedSet(reps, options));

/** A rep with each of these faults, clear. */
export const aRepWith = (...faults) => ({
  faults: Object.fromEntries(faults.map((id) => [id, 1])),
});

/** The drawn lifter's back bulges this far when it is clearly rounded. */
const CLEAR_BULGE_CM = 10;

/** Reps whose backs have these severities, by a limit of 4 cm that no new fit moves. */
export function reportOnBacks(...severities) {
  const signals = { bulge: { typical: 0, severityPerUnit: 1 / 4 } };
  const back = { signals, soundSideOn: 0, soundAtAngle: 0 };
  const reps = severities.map((severity) => ({
    faults: { 'rounded-back': (4 * severity) / CLEAR_BULGE_CM },
  }));
  return reportOf(anObservedSet(reps), { limits: { ...FITTED_LIMITS, 'rounded-back': back } });
}
