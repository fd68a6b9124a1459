import { open } from 'node:fs/promises';
import { constants, getPriority, setPriority } from 'node:os';
import type { Readable } from 'node:stream';
import { execa } from 'execa';
import { displayMatrixOf, UPRIGHT, type Orientation } from './orientation';

interface Mp4Options {
  /** How a player is to turn the frames. */
  orientation?: Orientation;
  /** What ffmpeg reads as `pipe:0`. */
  input?: Readable;
  signal?: AbortSignal;
  onFrames?: (written: number) => void;
}

/** With the index first, the one track's header lies well within this. */
const HEAD_BYTES = 1024;

/** From the name of a `tkhd` box to its matrix, whose numbers are in 16.16 fixed point. */
const MATRIX_OFFSET = 44;
const ONE = 0x10000;

/** Has ffmpeg write an MP4 that has no metadata, and plays before it has all arrived. */
export async function writeMp4(
  target: string,
  ffmpegArguments: string[],
  { orientation = UPRIGHT, input, signal, onFrames }: Mp4Options,
): Promise<void> {
  const ffmpeg = execa(
    'ffmpeg',
    [
      ...['-v', 'error', '-nostdin', '-y', '-progress', 'pipe:1', ...ffmpegArguments],
      ...['-map_metadata', '-1', '-map_chapters', '-1'],
      ...['-movflags', '+faststart', '-f', 'mp4', `file:${target}`],
    ],
    { input, cancelSignal: signal, killSignal: 'SIGKILL' },
  );
  // An analysis that someone is waiting for gets the processor first.
  const priority = Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL);
  if (ffmpeg.pid) setPriority(ffmpeg.pid, priority);

  for await (const line of ffmpeg) {
    const [name, value] = line.split('=');
    if (name === 'frame') onFrames?.(Number(value));
  }
  await markOrientation(target, orientation);
}

/** Written into the file directly, since ffmpeg 5 and 7 share no option for it. */
export async function markOrientation(path: string, orientation: Orientation): Promise<void> {
  const [a = 1, b = 0, c = 0, d = 1] = displayMatrixOf(orientation);
  const matrix = Buffer.alloc(32);
  [a, b, 0, c, d].forEach((cell, index) => matrix.writeInt32BE(cell * ONE, 4 * index));

  const file = await open(path, 'r+');
  try {
    const { buffer: head } = await file.read({ buffer: Buffer.alloc(HEAD_BYTES) });
    await file.write(matrix, 0, matrix.length, head.indexOf('tkhd') + MATRIX_OFFSET);
  } finally {
    await file.close();
  }
}
