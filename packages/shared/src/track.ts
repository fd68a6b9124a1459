import { z } from 'zod';

/** Points are whole thousandths of the upright picture, which keeps a minute's track small. */
export const TRACK_SCALE = 1000;

/** The order of each frame's `joints`, which is also MoveNet's. */
export const TRACK_JOINTS = [
  'leftShoulder',
  'rightShoulder',
  'leftElbow',
  'rightElbow',
  'leftWrist',
  'rightWrist',
  'leftHip',
  'rightHip',
  'leftKnee',
  'rightKnee',
  'leftAnkle',
  'rightAnkle',
] as const;
export type TrackJoint = (typeof TRACK_JOINTS)[number];

const trackPointSchema = z.tuple([z.int(), z.int()]).describe('x and y from the top left.');
export type TrackPoint = z.infer<typeof trackPointSchema>;

/** Whatever was not seen in a frame is null. */
export const trackFrameSchema = z.object({
  seconds: z.number(),
  joints: z.array(trackPointSchema.nullable()),
  backLine: z.array(trackPointSchema).nullable(),
  bar: trackPointSchema.nullable(),
});
export type TrackFrame = z.infer<typeof trackFrameSchema>;

/** What the replay draws over the video. */
export const trackSchema = z.object({
  aspectRatio: z.number().positive().describe('Width over height, once turned upright.'),
  frames: z.array(trackFrameSchema).describe('In time order, and unevenly spaced.'),
});
export type Track = z.infer<typeof trackSchema>;
