import {
  mean,
  TRACK_JOINTS,
  TRACK_SCALE,
  type ScoredReport,
  type Track,
  type TrackFrame,
  type TrackJoint,
  type TrackPoint,
} from '@chalkline/shared';
import { isSeen } from './body';
import type { Point } from './geometry';
import type { CloseFrame, ObservedSet } from './observation';

/** The two models differ a little, so a quick pose this near a close one would only add jitter. */
const CROWDING_SECONDS = 0.15;

/** What the replay draws: the best pose at each moment, the back's outline and the plate. */
export function buildTrack(set: ObservedSet, view: ScoredReport['view']): Track {
  const { width, height } = set.picture;
  const toTrackPoint = ({ x, y }: Point): TrackPoint => [
    Math.round((x / width) * TRACK_SCALE),
    Math.round((y / height) * TRACK_SCALE),
  ];
  const poses = new Map(bestPoses(set).map((frame) => [frame.seconds, frame]));
  const plates = new Map(set.pulls.flatMap((pull) => pull.plate).map((at) => [at.seconds, at]));
  const drawn = view === 'side' ? nearSideJoints(set) : TRACK_JOINTS;

  function frameAt(seconds: number): TrackFrame {
    const { pose, back } = poses.get(seconds) ?? {};
    const plate = plates.get(seconds);
    return {
      seconds,
      joints: TRACK_JOINTS.map((name) =>
        pose && drawn.includes(name) && isSeen(pose[name]) ? toTrackPoint(pose[name]) : null,
      ),
      backLine: back?.map(toTrackPoint).reverse() ?? null,
      bar: plate ? toTrackPoint(plate) : null,
    };
  }

  const moments = [...new Set([...poses.keys(), ...plates.keys()])].sort((a, b) => a - b);
  return { aspectRatio: width / height, frames: moments.map(frameAt) };
}

function bestPoses({ frames, pulls }: ObservedSet): CloseFrame[] {
  const close = pulls.flatMap((pull) => pull.frames);
  const quick = frames.filter((frame) =>
    close.every(({ seconds }) => Math.abs(seconds - frame.seconds) > CROWDING_SECONDS),
  );
  return [...close, ...quick.map((frame) => ({ ...frame, back: null }))];
}

/** Side-on, the far limbs are hidden and the model only guesses at them. */
function nearSideJoints({ frames }: ObservedSet): readonly TrackJoint[] {
  const confidenceOf = (names: TrackJoint[]): number =>
    mean(frames.flatMap(({ pose }) => names.map((name) => pose[name].confidence)));
  const left = TRACK_JOINTS.filter((name) => name.startsWith('left'));
  const right = TRACK_JOINTS.filter((name) => name.startsWith('right'));
  return confidenceOf(left) >= confidenceOf(right) ? left : right;
}
