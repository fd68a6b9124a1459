import type { VideoInfo } from '@chalkline/analysis/video';
import { clamp } from 'es-toolkit';

/** A minute of 720p at 30 frames a second, which is the most that the app records. */
const ORDINARY_PIXELS = 1280 * 720 * 30 * 60;
const MAX_MULTIPLE = 10;

/**
 * How long one attempt at an analysis may take. It is also how long a killed worker's job waits, so
 * it is short for an ordinary video and grows with the pixels that there are to decode.
 */
export function timeLimitSeconds(video: VideoInfo, ordinarySeconds: number): number {
  const pixels = video.width * video.height * video.framesPerSecond * video.durationSeconds;
  return Math.round(ordinarySeconds * clamp(pixels / ORDINARY_PIXELS, 1, MAX_MULTIPLE));
}
