import { Readable } from 'node:stream';
import { renderAsync } from '@resvg/resvg-js';
import { execa } from 'execa';
import type { Camera } from './camera';

/** Renders each distinct picture once, and keeps it only while a later frame needs it. */
async function* pixelsOf(pictures: readonly string[]): AsyncGenerator<Buffer> {
  const lastUse = new Map(pictures.map((svg, index) => [svg, index]));
  const kept = new Map<string, Buffer>();
  for (const [index, svg] of pictures.entries()) {
    const pixels =
      kept.get(svg) ?? (await renderAsync(svg, { font: { loadSystemFonts: false } })).pixels;
    if (lastUse.get(svg) === index) kept.delete(svg);
    else kept.set(svg, pixels);
    yield pixels;
  }
}

/** Writes SVG frames as an H.264 video. */
export async function encodeVideo(
  path: string,
  pictures: readonly string[],
  { width, height }: Camera['size'],
  fps: number,
): Promise<void> {
  const input = Readable.from(pixelsOf(pictures), { objectMode: false });
  await execa({ input })`ffmpeg -v error -y
    -f rawvideo -pixel_format rgba -video_size ${width}x${height} -framerate ${fps} -i pipe:0
    -c:v libx264 -preset superfast -crf 20 -pix_fmt yuv420p -movflags +faststart -f mp4 file:${path}`;
}
