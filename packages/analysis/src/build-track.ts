import {
  TRACK_JOINTS,
  TRACK_SCALE,
  type ScoredReport,
  type Track,
  type TrackFrame,
  type TrackPoint,
} from '@chalkline/shared';
import { isSeen, middleOf } from './body';
import type { Point } from './geometry';
import type { FineFrame, ObservedSet, Pose } from './observation';

/** The two models differ a little, so a quick pose this near a close one would only add jitter. */
const CROWDING_SECONDS = 0.15;

const LIMB_JOINTS = ['Shoulder', 'Elbow', 'Wrist', 'Hip', 'Knee', 'Ankle'] as const;

/** What the replay draws: the best pose at each moment, the back's outline and the plate. */
export function buildTrack(set: ObservedSet, view: ScoredReport['view']): Track {
  const { width, height } = set.picture;
  const toTrackPoint = ({ x, y }: Point): TrackPoint => [
    Math.round((x / width) * TRACK_SCALE),
    Math.round((y / height) * TRACK_SCALE),
  ];
  const poses = new Map(bestPoses(set).map((frame) => [frame.seconds, frame]));
  const plates = new Map(set.pulls.flatMap((pull) => pull.plate).map((at) => [at.seconds, at]));

  function frameAt(seconds: number): TrackFrame {
    const { pose, back } = poses.get(seconds) ?? {};
    const drawn = pose && view === 'side' ? asOneSide(pose) : pose;
    const plate = plates.get(seconds);
    return {
      seconds,
      joints: TRACK_JOINTS.map((name) => drawn?.[name]).map((joint) =>
        joint && isSeen(joint) ? toTrackPoint(joint) : null,
      ),
      backLine: back?.map(toTrackPoint).reverse() ?? null,
      bar: plate ? toTrackPoint(plate) : null,
    };
  }

  const moments = [...new Set([...poses.keys(), ...plates.keys()])].sort((a, b) => a - b);
  return { aspectRatio: width / height, frames: moments.map(frameAt) };
}

function bestPoses({ frames, pulls }: ObservedSet): Pick<FineFrame, 'seconds' | 'pose' | 'back'>[] {
  const close = pulls.flatMap((pull) => pull.frames);
  const quick = frames.filter((frame) =>
    close.every(({ seconds }) => Math.abs(seconds - frame.seconds) > CROWDING_SECONDS),
  );
  return [...close, ...quick.map((frame) => ({ ...frame, back: null }))];
}

/** Side-on the far limbs are only guessed at, so one figure is drawn: the one that was measured. */
function asOneSide(pose: Pose): Partial<Pose> {
  return Object.fromEntries(LIMB_JOINTS.map((name) => [`left${name}`, middleOf(pose, name)]));
}
