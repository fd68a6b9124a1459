import {
  TRACK_JOINTS,
  TRACK_SCALE,
  type Track,
  type TrackFrame,
  type TrackPoint,
} from '@chalkline/shared';
import { mapValues, sortBy, union, zip } from 'es-toolkit';
import { middleOf } from './joints';
import type { MeasuredSet } from './body/measure-set';
import type { Point } from './geometry';
import type { FineFrame, Joint, JointName, ObservedSet, Pose } from './observation';

type DrawnFrame = Pick<FineFrame, 'seconds' | 'pose' | 'back'>;

/** The two models differ a little, so a coarse pose this near a fine one would only add jitter. */
const CROWDING_SECONDS = 0.15;

/** No fitted body vouches for a coarse joint, so the model must be surer of it. */
const MIN_COARSE_CONFIDENCE = 0.45;

const LIMB_JOINTS = ['Shoulder', 'Elbow', 'Wrist', 'Hip', 'Knee', 'Ankle'] as const;

/** What the replay draws: the joints that were really seen, the back's outline and the plate. */
export function buildTrack(set: ObservedSet, measured: MeasuredSet): Track {
  const { width, height } = set.picture;
  const toTrackPoint = ({ x, y }: Point): TrackPoint => [
    Math.round((x / width) * TRACK_SCALE),
    Math.round((y / height) * TRACK_SCALE),
  ];
  const poses = new Map(drawnFrames(set, measured).map((frame) => [frame.seconds, frame]));
  const plates = new Map(set.pulls.flatMap((pull) => pull.plate).map((at) => [at.seconds, at]));

  function frameAt(seconds: number): TrackFrame {
    const { pose, back } = poses.get(seconds) ?? {};
    const drawn = pose && (measured.view === 'side' ? asOneSide(pose) : asTwoSides(pose));
    const plate = plates.get(seconds);
    return {
      seconds,
      joints: TRACK_JOINTS.map((name) => drawn?.[name]).map((joint) =>
        joint && joint.confidence > 0 ? toTrackPoint(joint) : null,
      ),
      backLine: back?.map(toTrackPoint).reverse() ?? null,
      bar: plate ? toTrackPoint(plate) : null,
    };
  }

  const moments = union([...poses.keys()], [...plates.keys()]).sort((a, b) => a - b);
  return { aspectRatio: width / height, frames: moments.map(frameAt) };
}

function drawnFrames({ frames, pulls }: ObservedSet, measured: MeasuredSet): DrawnFrame[] {
  const postures = measured.pulls.flatMap((pull) => pull.postures);
  const fine = pulls
    .flatMap((pull) => pull.frames)
    .map(({ seconds, pose, back }) => {
      const { seenJoints = [], known = [] } = postures.find((at) => at.seconds === seconds) ?? {};
      const showsBack = measured.view !== 'front' && known.includes('shoulder');
      return {
        seconds,
        pose: withoutGuesses(pose, (_, name) => seenJoints.includes(name)),
        back: showsBack ? back : null,
      };
    });
  const coarse = frames
    .filter((frame) => fine.every((at) => Math.abs(at.seconds - frame.seconds) > CROWDING_SECONDS))
    .map(({ seconds, pose }) => ({
      seconds,
      pose: withoutGuesses(pose, ({ confidence }) => confidence >= MIN_COARSE_CONFIDENCE),
      back: null,
    }));
  return [...fine, ...coarse];
}

function withoutGuesses(pose: Pose, isSeen: (joint: Joint, name: JointName) => boolean): Pose {
  return mapValues(pose, (joint, name) =>
    isSeen(joint, name) ? joint : { ...joint, confidence: 0 },
  );
}

/** Side-on the far limbs are only guessed at, so one side is drawn. */
function asOneSide(pose: Pose): Partial<Pose> {
  return Object.fromEntries(LIMB_JOINTS.map((name) => [`left${name}`, middleOf(pose, name)]));
}

/** Left is the picture's left, so that a joint whose twin is not drawn stays on its own limb. */
function asTwoSides(pose: Pose): Partial<Pose> {
  const sides = LIMB_JOINTS.flatMap((name) =>
    zip(
      [`left${name}`, `right${name}`],
      sortBy([pose[`left${name}`], pose[`right${name}`]], ['x']),
    ),
  );
  return Object.fromEntries(sides);
}
