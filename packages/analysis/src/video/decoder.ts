import { createWriteStream } from 'node:fs';
import { availableParallelism } from 'node:os';
import { execa } from 'execa';
import type { Size } from '../geometry';
import { isRefusal } from './ffmpeg';
import type { VideoInfo } from './probe';
import { UnreadableVideoError } from './unreadable';
import { probedInputArguments, scaledEvenly, uprightFrameFilters } from './upright-frames';

/** Enough to time a fast pull, and it divides a camera's 30 or 60 evenly. */
export const KEPT_FRAMES_PER_SECOND = 15;

/** From this rate up, enough is left without the frames that no other frame is built from. */
const FRAMES_TO_SPARE = 48;

/** Every clip is scaled to this area. It leaves a lifter about as tall as the models' input. */
const KEPT_PIXELS = 768 * 432;

/** From this size up, shrinking a frame smooths its blocks' edges, so the decoder need not. */
const PIXELS_TO_SPARE = 2 * KEPT_PIXELS;

/** Six keep two cores busy. Each further one holds more 4K frames in memory. */
const DECODING_THREADS = availableParallelism() > 1 ? '6' : '1';

export interface Decoder {
  /** The time of the next frame, once it is in the file. Null after the last. */
  nextFrame(): Promise<number | null>;
  stop(): Promise<void>;
}

export function keptSize(size: Size): Size {
  return scaledEvenly(size, Math.sqrt(KEPT_PIXELS / (size.width * size.height)));
}

/**
 * ffmpeg writes each frame to the file and then its time to us. So it never waits while a model has
 * this thread, and if this process dies, the broken pipe ends it.
 */
export function decodeInto(
  fileDescriptor: number,
  path: string,
  video: VideoInfo,
  signal?: AbortSignal,
): Decoder {
  const file = createWriteStream('', { fd: fileDescriptor, autoClose: false });
  const ffmpeg = execa('ffmpeg', decodingArguments(path, video), {
    stdio: ['ignore', 'pipe', 'pipe', file],
    cancelSignal: signal,
    killSignal: 'SIGKILL',
  });
  const ended = Promise.allSettled([ffmpeg]);
  const times = secondsIn(ffmpeg.iterable());

  async function nextFrame(): Promise<number | null> {
    try {
      const next = await times.next();
      if (!next.done) return next.value;
      // Of several callers that wait together, only the first is told of a failure by `times`.
      await ffmpeg;
      return null;
    } catch (error) {
      signal?.throwIfAborted();
      throw isRefusal(error) ? new UnreadableVideoError('damaged', { cause: error }) : error;
    }
  }

  async function stop(): Promise<void> {
    ffmpeg.kill();
    await ended;
  }

  return { nextFrame, stop };
}

async function* secondsIn(lines: AsyncIterable<string>): AsyncGenerator<number> {
  for await (const line of lines) {
    if (!line.startsWith('#')) yield Number(line) / 1000;
  }
}

function decodingArguments(path: string, video: VideoInfo): string[] {
  const frames = '[f=rawvideo:flush_packets=1:onfail=abort]pipe:3';
  const milliseconds = '[f=mkvtimestamp_v2:flush_packets=1:onfail=abort]pipe:1';
  return [
    ...['-v', 'error', '-threads', DECODING_THREADS, '-filter_threads', '1'],
    ...['-skip_frame', framesToSkip(video)],
    ...['-skip_loop_filter', video.width * video.height >= PIXELS_TO_SPARE ? 'all' : 'default'],
    ...probedInputArguments(path, video),
    ...['-map', '0:V:0', '-vf', filtersFor(video).join(',')],
    ...[
      '-fps_mode',
      'passthrough',
      '-enc_time_base',
      '1:1000',
      '-c:v',
      'rawvideo',
      '-threads',
      '1',
    ],
    ...['-f', 'tee', `${frames}|${milliseconds}`],
  ];
}

/** `noref` is the frames that no other is built from. */
function framesToSkip({ framesPerSecond, encoding }: VideoInfo): 'noref' | 'default' {
  const keepsEverySecond =
    encoding.codec === 'h264' &&
    encoding.longestUnreferencedRun === 1 &&
    Math.ceil(framesPerSecond) >= 2 * KEPT_FRAMES_PER_SECOND;
  return framesPerSecond >= FRAMES_TO_SPARE || keepsEverySecond ? 'noref' : 'default';
}

function filtersFor(video: VideoInfo): string[] {
  // The fifth keeps a slot's edge clear of the moments at which a camera's frames fall.
  const slotOf = (time: string): string => `floor(${time}*${KEPT_FRAMES_PER_SECOND}+0.2)`;
  const isFirstInSlot = `gt(${slotOf('t')},${slotOf('prev_selected_t')})`;
  return [...uprightFrameFilters(video, keptSize(video), isFirstInSlot), 'format=yuv420p'];
}
