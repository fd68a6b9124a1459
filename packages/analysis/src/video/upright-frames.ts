import type { Size } from '../geometry';
import { MAX_FRAME_SIDE, MAX_PIXELS_PER_SECOND, safeInputArguments } from './ffmpeg';
import { uprightFilters } from './orientation';
import type { VideoInfo } from './probe';

/** A decoder pads each frame's sides. */
const PADDING = 1.25;

/** How ffmpeg opens a probed video: not yet turned, and timed from its first frame, not its sound. */
export function probedInputArguments(path: string, video: VideoInfo): string[] {
  // A stream may grow after the frame that was probed, so the limits are put on every frame.
  const maxPixels = Math.ceil((PADDING * MAX_PIXELS_PER_SECOND) / video.framesPerSecond);
  return [
    ...['-noautorotate', '-copyts', '-itsoffset', (-video.startSeconds).toFixed(6)],
    ...video.colourRepair.inputOptions,
    ...safeInputArguments(path, Math.min(maxPixels, MAX_FRAME_SIDE ** 2)),
  ];
}

/**
 * Gives the frames that the `select` expression chooses, upright at `size`. The analysis and the
 * playback copy share it, so a track lies exactly over the copy.
 */
export function uprightFrameFilters(video: VideoInfo, size: Size, select: string): string[] {
  const { width, height } = size;
  const storedSize = video.orientation.swapsAxes ? `${height}:${width}` : `${width}:${height}`;
  return [
    ...video.colourRepair.filters,
    `select='isnan(prev_selected_t)+${select}'`,
    `scale=${storedSize}:flags=area:out_range=tv`,
    // Turning a frame costs far less once it has been chosen and made small.
    ...uprightFilters(video.orientation),
  ];
}

/** The scale at which a picture just fits into 1280 × 720, whichever way up it is. */
export function scaleTo720p({ width, height }: Size): number {
  return Math.min(720 / Math.min(width, height), 1280 / Math.max(width, height));
}

/** Colour is stored at half size, so both sides must be even. */
export function scaledEvenly({ width, height }: Size, scale: number): Size {
  const toEven = (side: number): number => 2 * Math.max(1, Math.round((side * scale) / 2));
  return { width: toEven(width), height: toEven(height) };
}
