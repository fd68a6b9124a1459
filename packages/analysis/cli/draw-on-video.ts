import { Readable } from 'node:stream';
import type { Track } from '@chalkline/shared';
import { Resvg } from '@resvg/resvg-js';
import { execa } from 'execa';
import type { Size } from '../src/geometry';
import { stepsBetween } from '../src/series';
import { probeVideo, safeInputArguments } from '../src/video';
import { KEPT_FRAMES_PER_SECOND, keptSize } from '../src/video/decoder';
import { overlayAt } from './overlay';

/** Writes a copy of the video, at the size the analysis saw it, with its track drawn on top. */
export async function drawOnVideo(path: string, track: Track, outPath: string): Promise<void> {
  const video = await probeVideo(path);
  const size = keptSize(video);
  const input = Readable.from(overlays(track, video.durationSeconds, size), { objectMode: false });
  const filters = `[0:V:0]scale=${size.width}:${size.height},setsar=1[video];[video][1]overlay`;
  await execa({ input })`ffmpeg -v error -y ${safeInputArguments(path)}
    -f png_pipe -framerate ${KEPT_FRAMES_PER_SECOND} -i pipe:0
    -filter_complex ${filters} -an -pix_fmt yuv420p file:${outPath}`;
}

function* overlays(track: Track, durationSeconds: number, size: Size): Generator<Buffer> {
  for (const seconds of stepsBetween(0, durationSeconds, 1 / KEPT_FRAMES_PER_SECOND)) {
    const svg = overlayAt(track, seconds, size);
    yield new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
  }
}
