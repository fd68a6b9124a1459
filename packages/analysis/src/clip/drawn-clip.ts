import { createRequire } from 'node:module';
import { Readable } from 'node:stream';
import { renderAsync } from '@resvg/resvg-js';
import { range } from 'es-toolkit';
import type { Size } from '../geometry';
import { scaledEvenly, scaleTo720p, uprightFrameFilters, writeMp4, type VideoInfo } from '../video';
import { cutInputArguments, type Cut } from './cut';
import { overlaySvg, type Overlay } from './overlay-svg';

interface DrawOptions {
  signal?: AbortSignal;
  /** Called with a share that rises from 0 to 1. */
  onProgress?: (share: number) => void;
}

const MAX_FRAMES_PER_SECOND = 30;

const FONT = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/barlow/700Bold/Barlow_700Bold.ttf',
);

/**
 * Writes part of a video with the replay's drawing on it. The drawing reaches
 * ffmpeg as pixels, so it needs no optional filter and no text is ever part of the command.
 */
export async function writeDrawnClip(
  target: string,
  cut: Cut,
  overlay: Overlay,
  { signal, onProgress }: DrawOptions = {},
): Promise<void> {
  const { video, fromSeconds, toSeconds } = cut;
  // A small video is enlarged, which keeps the lines and the words sharp.
  const size = scaledEvenly(video, scaleTo720p(video));
  const rate = Math.min(video.framesPerSecond, MAX_FRAMES_PER_SECOND);
  const frames = range(Math.round(fromSeconds * rate), Math.round(toSeconds * rate));
  const times = frames.map((frame) => frame / rate);

  const ffmpegArguments = [
    ...cutInputArguments(cut),
    ...overlayArguments(evenFrameFilters(video, size, rate, times[0] ?? 0), size, rate),
    ...['-frames:v', String(times.length), '-r', String(rate), '-an'],
    ...['-c:v', 'libx264', '-preset', 'superfast', '-crf', '23', '-pix_fmt', 'yuv420p'],
  ];
  await writeMp4(target, ffmpegArguments, {
    input: Readable.from(overlayPixels(overlay, size, times), { objectMode: false }),
    onFrames: (written) => onProgress?.(written / times.length),
    signal,
  });
}

/** Frames at an even rate, so that the overlay's nth picture belongs to the nth frame. */
function evenFrameFilters(
  video: VideoInfo,
  size: Size,
  rate: number,
  firstSeconds: number,
): string {
  return [
    ...uprightFrameFilters(video, size, `gte(t,${firstSeconds - 1 / rate})`),
    `fps=${rate}:start_time=${firstSeconds}`,
    'setpts=PTS-STARTPTS',
    'setsar=1',
  ].join(',');
}

function overlayArguments(videoFilters: string, { width, height }: Size, rate: number): string[] {
  const graph = [
    `[0:V:0]${videoFilters}[video]`,
    '[1]scale=flags=fast_bilinear:out_color_matrix=bt709,format=yuva420p[drawing]',
    '[video][drawing]overlay',
  ];
  return [
    ...['-f', 'rawvideo', '-pixel_format', 'rgba', '-video_size', `${width}x${height}`],
    ...['-framerate', String(rate), '-i', 'pipe:0', '-filter_complex', graph.join(';')],
  ];
}

async function* overlayPixels(
  overlay: Overlay,
  size: Size,
  times: number[],
): AsyncGenerator<Buffer> {
  const svgAt = overlaySvg(overlay, size);
  const font = { loadSystemFonts: false, fontFiles: [FONT] };
  for (const seconds of times) yield (await renderAsync(svgAt(seconds), { font })).pixels;
}
