import { ExecaError } from 'execa';

/** The longer side of the widest 4K format. */
export const MAX_FRAME_SIDE = 4096;

/**
 * How ffmpeg or ffprobe opens an upload. It may be read only as MP4, MOV or WebM, and only from
 * disk, so a playlist in disguise can open nothing else and a giant frame cannot fill the memory.
 */
export function safeInputArguments(path: string): string[] {
  return [
    ...['-format_whitelist', 'mov,matroska'],
    ...['-protocol_whitelist', 'file'],
    ...['-max_pixels', String(MAX_FRAME_SIDE ** 2)],
    ...['-i', `file:${path}`],
  ];
}

/** ffmpeg's exit code once a signal has told it to stop. */
const INTERRUPTED = 255;

/** Whether the program ran and gave up on its input, as against being missing or stopped. */
export function isRefusal(error: unknown): error is ExecaError {
  return (
    error instanceof ExecaError && error.exitCode !== undefined && error.exitCode !== INTERRUPTED
  );
}
