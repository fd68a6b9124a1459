import { readFile, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';

import { execa } from 'execa';

const H264 = '-c:v libx264 -preset ultrafast -crf 18';

/** Ways in which the same set can arrive, as ffmpeg options. */
const FORMATS = {
  mirrored: `-vf hflip ${H264}`,
  'rotated by metadata': `-vf transpose=cclock ${H264}`,
  '480p': `-vf scale=480:480:force_original_aspect_ratio=increase:force_divisible_by=2 ${H264}`,
  'HEVC 10-bit': '-c:v libx265 -preset ultrafast -crf 20 -pix_fmt yuv420p10le -tag:v hvc1',
  '24 fps': `-vf fps=24 ${H264}`,
  '60 fps': `-vf fps=60 ${H264}`,
  // Every other second has half its frames.
  'variable rate': `-vf select='mod(floor(t),2)+not(mod(n,2))' -fps_mode vfr ${H264}`,
  // Written as a browser writes it: as a stream, with no duration in its header.
  WebM: '-c:v libvpx-vp9 -deadline realtime -cpu-used 8 -crf 24 -b:v 0 -f webm -live 1',
  'half speed': `-vf setpts=2*PTS ${H264}`,
};
export type VideoFormat = keyof typeof FORMATS;

/** These must not change the score either. */
export const SAME_SPEED_FORMATS = (Object.keys(FORMATS) as VideoFormat[]).filter(
  (format) => format !== 'half speed',
);

/** Writes a video again in another format, and gives the new file's path. */
export async function convertVideo(path: string, format: VideoFormat, folder: string) {
  const converted = join(folder, `${parse(path).name}, ${format}.mp4`);
  await execa`ffmpeg -v error -y -i ${path} ${FORMATS[format].split(' ')} ${converted}`;
  if (format === 'rotated by metadata') await setDisplayMatrix(converted, [0, 1, -1, 0]);
  return converted;
}

/** Marks how an MP4 is to be turned. ffmpeg's option for this differs between versions. */
export async function setDisplayMatrix(path: string, [a = 1, b = 0, c = 0, d = 1]: number[]) {
  const bytes = await readFile(path);
  const matrixAt = bytes.lastIndexOf('tkhd') + 44;
  const ONE = 0x10000;
  [a, b, 0, c, d].forEach((cell, index) => bytes.writeInt32BE(cell * ONE, matrixAt + 4 * index));
  await writeFile(path, bytes);
}
