import { isMirrored, scaleTo720p, type VideoInfo } from '@chalkline/analysis/video';

/** Keeps every frame of a clip at 30 a second, and thins a faster one to about that. */
export const MIN_FRAME_GAP_SECONDS = 0.027;

const H264_PROFILES = ['Baseline', 'Constrained Baseline', 'Main', 'High'];
const PIXEL_FORMATS = ['yuv420p', 'yuvj420p'];

/** A player decodes from the keyframe before each seek. Phones write one every second or two. */
const MAX_KEYFRAME_GAP_SECONDS = 2.1;

/** Above what a phone's camera or its export writes at 720p. */
const MAX_BITS_PER_SECOND = 12_000_000;

/** Whether the frames play on both platforms and seek well as they are, as the app's own do. */
export function playsAsItIs(video: VideoInfo): boolean {
  const { encoding } = video;
  const isPlainH264 =
    encoding.codec === 'h264' &&
    H264_PROFILES.includes(encoding.profile) &&
    PIXEL_FORMATS.includes(encoding.pixelFormat) &&
    !encoding.isInterlaced;
  const isPlainPicture =
    video.hdr === null &&
    video.colourRepair.filters.length === 0 &&
    encoding.hasSquarePixels &&
    !isMirrored(video.orientation);
  const isLight =
    scaleTo720p(video) >= 1 &&
    video.framesPerSecond <= 1 / MIN_FRAME_GAP_SECONDS &&
    encoding.bitsPerSecond <= MAX_BITS_PER_SECOND &&
    encoding.longestKeyframeGapSeconds <= MAX_KEYFRAME_GAP_SECONDS;
  // What a lifter cut off is not kept.
  return isPlainH264 && isPlainPicture && isLight && !encoding.hasHiddenFrames;
}
