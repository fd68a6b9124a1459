import {
  ANALYSER_VERSION,
  tipText,
  type RepFeedback,
  type ScoredReport,
  type Tip,
  type Track,
  type TrackFrame,
  type TrackPoint,
} from '@chalkline/shared';

const REP_SECONDS = 2;
const CUE = 'Drag the bar up your legs.';
const TIP: Tip = {
  check: 'bar-drift',
  seen: 'On the last rep, the bar swung away from you.',
  cue: CUE,
  drill: 'pause just below the knee.',
};

/** A plausible set whose last rep lets the bar drift. */
export function fixedAnalysis(detectedReps: number, changes: Partial<ScoredReport> = {}) {
  const reps = Array.from({ length: detectedReps }, (_, index) =>
    index === detectedReps - 1 ? driftingRep(index) : cleanRep(index),
  );
  const report: ScoredReport = {
    analyserVersion: ANALYSER_VERSION,
    errorReason: null,
    overall: 86,
    form: 88,
    rangeOfMotion: 95,
    movementPattern: 74,
    injuryRisk: 90,
    partlySeen: [],
    view: 'side',
    cameraDegrees: 5,
    stance: 'conventional',
    loadedBar: 'seen',
    verdict: 'A solid set. The bar drifted forward on the last rep.',
    detectedReps,
    reps,
    checks: [
      {
        check: 'bar-drift',
        name: 'Bar drift',
        outcome: 'fault',
        pointsLost: 14,
        value: 6,
        unit: ' cm',
        error: 2,
        howToFilm: null,
      },
      {
        check: 'rounded-back',
        name: 'Back rounding',
        outcome: 'sound',
        pointsLost: 0,
        value: 4,
        unit: '%',
        error: 2,
        howToFilm: null,
      },
    ],
    speedLossPercent: detectedReps > 1 ? 20 : null,
    coaching: [TIP],
    tips: [tipText(TIP)],
    focus: { check: 'bar-drift', cue: CUE },
    ...changes,
  };
  const track: Track = {
    aspectRatio: 9 / 16,
    frames: reps.flatMap((rep) => [onTheFloor(rep.startSeconds), lockedOut(rep.lockoutSeconds)]),
  };
  return { report, track };
}

function cleanRep(index: number): RepFeedback {
  const startSeconds = index * REP_SECONDS;
  return {
    repIndex: index + 1,
    completed: true,
    score: 92,
    startSeconds,
    lockoutSeconds: startSeconds + 1,
    endSeconds: startSeconds + REP_SECONDS,
    pullSeconds: 1,
    meanSpeedMps: 0.5,
    peakSpeedMps: 0.8,
    distanceM: 0.5,
    slowestAtPercent: 60,
    faults: [],
    findings: [],
    strengths: ['Your back held its shape from floor to lockout.'],
    improvements: [],
    safetyNotes: [],
  };
}

function driftingRep(index: number): RepFeedback {
  const rep = cleanRep(index);
  return {
    ...rep,
    score: 76,
    meanSpeedMps: 0.4,
    faults: ['bar-drift'],
    findings: [
      {
        check: 'bar-drift',
        title: 'Bar drifted forward',
        measured: '11 cm',
        expected: 'under 8 cm',
        atSeconds: rep.startSeconds + 0.5,
        part: 'bar',
        pointsLost: 16,
      },
    ],
    improvements: ['The bar swung 11 cm away from you. Keep it against your legs.'],
    safetyNotes: ['A bar that drifts forward loads the lower back.'],
  };
}

function onTheFloor(seconds: number) {
  return frame(seconds, [560, 520], [560, 640], [560, 760], [330, 600], [520, 700], [500, 880]);
}

function lockedOut(seconds: number) {
  return frame(seconds, [490, 290], [510, 410], [540, 540], [490, 530], [500, 700], [500, 880]);
}

type Side = [TrackPoint, TrackPoint, TrackPoint, TrackPoint, TrackPoint, TrackPoint];

/** Seen from the left, so the right side is hidden. */
function frame(seconds: number, ...leftSide: Side): TrackFrame {
  const [shoulder, , wrist, hip] = leftSide;
  return {
    seconds,
    joints: leftSide.flatMap((joint) => [joint, null]),
    backLine: [shoulder, hip],
    bar: wrist,
  };
}
