import { z } from 'zod';

export const MAX_VIDEO_SECONDS = 60;
export const MAX_VIDEO_BYTES = 200 * 1024 * 1024;

/** A camera that is stopped at the limit runs on for a moment. */
const OVERSHOOT_SECONDS = 1;

export const VIDEO_TOO_LONG_MESSAGE = `The video is longer than ${MAX_VIDEO_SECONDS} seconds. Trim it to the set.`;
export const VIDEO_TOO_BIG_MESSAGE = 'The video is larger than 200 MB. Trim it to the set.';

export function isVideoTooLong(durationSeconds: number): boolean {
  return durationSeconds > MAX_VIDEO_SECONDS + OVERSHOOT_SECONDS;
}

export const uploadedVideoSchema = z.object({ videoKey: z.string() });
export type UploadedVideo = z.infer<typeof uploadedVideoSchema>;

export const playbackUrlSchema = z.object({ url: z.string(), expiresAt: z.iso.datetime() });
export type PlaybackUrl = z.infer<typeof playbackUrlSchema>;

export const clipRequestSchema = z.object({
  overlay: z
    .boolean('The overlay is true or false.')
    .default(false)
    .describe('Adds the drawing, the rep count and the weight.'),
});
export type ClipRequest = z.infer<typeof clipRequestSchema>;

export const clipProgressSchema = z.object({ percent: z.int().min(0).max(100) });
export type ClipProgress = z.infer<typeof clipProgressSchema>;
