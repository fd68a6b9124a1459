import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { mean } from 'es-toolkit';
import { execa } from 'execa';
import { afterAll } from 'vitest';

import { setDisplayMatrix } from './video-formats';

const folder = await mkdtemp(join(tmpdir(), 'chalkline-videos-'));
afterAll(() => rm(folder, { recursive: true, force: true }));

/** A path that is removed once the test file has run. */
export function scratchPath(extension = 'mp4') {
  return join(folder, `${randomUUID()}.${extension}`);
}

/** Runs ffmpeg with these options, none of which may hold a space, and gives its output's path. */
export async function ffmpeg(options: string, extension = 'mp4') {
  const path = scratchPath(extension);
  await execa('ffmpeg', ['-v', 'error', ...options.trim().split(/\s+/), path]);
  return path;
}

/** A small real video with nobody in it. `options` are ffmpeg's. */
export function aVideo({
  seconds = 1,
  size = '90x160',
  fps = 10,
  options = '',
  extension = 'mp4',
} = {}) {
  return ffmpeg(
    `-f lavfi -i testsrc2=size=${size}:rate=${fps}:duration=${seconds} ${options}`,
    extension,
  );
}

/** All that ffprobe says of a file. */
export async function inspect(path: string) {
  const { stdout } =
    await execa`ffprobe -v error -of json -show_format -show_streams -show_entries frame=pts_time ${path}`;
  return JSON.parse(stdout);
}

/** Marks an MP4 as filmed upright by a phone. */
export async function turnedQuarter(path: string) {
  await setDisplayMatrix(path, [0, 1, -1, 0]);
  return path;
}

/** Options of the `h264_metadata` filter: reserved values, and a matrix that no camera uses. */
export const ODD_COLOUR_TAGS = [
  'matrix_coefficients=3',
  'matrix_coefficients=8',
  'colour_primaries=3:transfer_characteristics=3',
  'colour_primaries=0:transfer_characteristics=0',
];

/** The red, green and blue bytes of one frame, as a player shows it. */
export async function pixelsOf(path: string, seconds = 0) {
  const { stdout } = await execa({ encoding: 'buffer', stripFinalNewline: false })`ffmpeg -v error
    -ss ${seconds} -i ${path} -frames:v 1 -pix_fmt rgb24 -f rawvideo -`;
  return stdout;
}

export function meanDifference(a: Uint8Array, b: Uint8Array) {
  return mean(Array.from(a, (value, at) => Math.abs(value - (b[at] ?? NaN))));
}
