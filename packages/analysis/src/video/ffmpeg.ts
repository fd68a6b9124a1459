import { ExecaError } from 'execa';

/** The longer side of the widest 4K format. */
export const MAX_FRAME_SIDE = 4096;

/** A little over 4K at 60 frames a second, and over 1080p at 240. */
export const MAX_PIXELS_PER_SECOND = 600_000_000;

/**
 * How ffmpeg or ffprobe opens an upload. It may be read only as MP4, MOV or WebM, and only from
 * disk, so a playlist in disguise can open nothing else and a giant frame cannot fill the memory.
 */
export function safeInputArguments(path: string, maxPixels = MAX_FRAME_SIDE ** 2): string[] {
  return [
    ...['-format_whitelist', 'mov,matroska'],
    ...['-protocol_whitelist', 'file'],
    ...['-max_pixels', String(maxPixels)],
    ...['-i', `file:${path}`],
  ];
}

/** ffmpeg's exit code once a signal has told it to stop. */
const INTERRUPTED = 255;

/** Whether the program gave up on its input, as against being missing, stopped or out of disk. */
export function isRefusal(error: unknown): error is ExecaError {
  if (!(error instanceof ExecaError) || error.exitCode === undefined) return false;
  return error.exitCode !== INTERRUPTED && !error.message.includes('No space left');
}
