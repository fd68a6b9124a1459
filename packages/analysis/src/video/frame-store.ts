import { randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { limitAsync } from 'es-toolkit';
import type { Size } from '../geometry';
import { decodeInto, keptSize, type Decoder } from './decoder';
import type { Frame } from './picture';
import type { VideoInfo } from './probe';
import { UnreadableVideoError } from './unreadable';

export type TimedFrame = Frame & { seconds: number };

type FrameWork<Result> = (frame: TimedFrame) => Promise<Result> | Result;

/** Enough to keep the models' threads fed, and few enough to keep memory flat. */
const FRAMES_IN_FLIGHT = 4;

/**
 * A clip's frames, decoded once and readable in any order while the decoding goes on. They are kept
 * in a scratch file, so memory does not grow with the clip's length.
 */
export class FrameStore {
  /** Told what share of the clip has been read so far. */
  onAdvance?: (share: number) => void;

  private readonly times: number[] = [];
  private readonly spareBuffers: Uint8Array[] = [];

  private constructor(
    readonly size: Size,
    readonly durationSeconds: number,
    private readonly file: FileHandle,
    private readonly decoder: Decoder,
    private readonly signal: AbortSignal | undefined,
  ) {}

  static async open(path: string, video: VideoInfo, signal?: AbortSignal): Promise<FrameStore> {
    const { writing, reading } = await openScratchFile();
    const decoder = decodeInto(writing.fd, path, video, signal);
    await writing.close();
    return new FrameStore(keptSize(video), video.durationSeconds, reading, decoder, signal);
  }

  /** The frame nearest to a moment, for the caller to keep. */
  frameAt(seconds: number): Promise<TimedFrame> {
    return this.withFrameAt(seconds, (frame) => this.frameOf(frame.pixels.slice(), frame.seconds));
  }

  /**
   * Lends the nearest frame until `work` has ended. A pass over many frames borrows them, since
   * collecting a fresh half megabyte for each would take a sixth of the analysis's time.
   */
  async withFrameAt<Result>(seconds: number, work: FrameWork<Result>): Promise<Result> {
    return this.lend(await this.indexAt(seconds), work);
  }

  /**
   * Lends the frames nearest to some moments, several at a time, and gives the results in the
   * moments' order. A frame that is nearest to two of them gives one result.
   */
  async mapAt<Result>(moments: number[], work: FrameWork<Result>): Promise<Result[]> {
    const results = new Map<number, Promise<Result>>();
    const resultAt = limitAsync(async (seconds: number) => {
      const index = await this.indexAt(seconds);
      const result = results.get(index) ?? this.lend(index, work);
      results.set(index, result);
      return [index, await result] as const;
    }, FRAMES_IN_FLIGHT);
    return [...new Map(await Promise.all(moments.map(resultAt))).values()];
  }

  /** The moments at which there is a frame, both ends included. */
  async timesBetween(fromSeconds: number, toSeconds: number): Promise<number[]> {
    await this.decodePast(toSeconds);
    return this.times.filter((time) => time >= fromSeconds && time <= toSeconds);
  }

  async close(): Promise<void> {
    await this.decoder.stop();
    // The system can take a fifth of a second to free the file, and no result need wait for that.
    void Promise.allSettled([this.file.close()]);
  }

  private async indexAt(seconds: number): Promise<number> {
    await this.decodePast(seconds);
    const gaps = this.times.map((time) => Math.abs(time - seconds));
    return gaps.indexOf(Math.min(...gaps));
  }

  private async lend<Result>(index: number, work: FrameWork<Result>): Promise<Result> {
    const { width, height } = this.size;
    const pixels = this.spareBuffers.pop() ?? new Uint8Array(width * height * 1.5);
    await this.file.read(pixels, 0, pixels.length, index * pixels.length);
    const result = await work(this.frameOf(pixels, this.times[index] ?? 0));
    this.spareBuffers.push(pixels);
    return result;
  }

  /** Made in one place, since a loop over pixels runs at half speed once it has met many shapes of object. */
  private frameOf(pixels: Uint8Array, seconds: number): TimedFrame {
    return { width: this.size.width, height: this.size.height, pixels, seconds };
  }

  private async decodePast(seconds: number): Promise<void> {
    this.signal?.throwIfAborted();
    while ((this.times.at(-1) ?? -Infinity) < seconds) {
      const time = await this.decoder.nextFrame();
      if (time === null) break;
      this.times.push(time);
      this.onAdvance?.(Math.min(1, time / this.durationSeconds));
    }
    if (this.times.length === 0) throw new UnreadableVideoError('damaged');
  }
}

/**
 * Opened twice, since on Windows a read moves the place at which its descriptor writes. The file has
 * no name once open, so the system reclaims it however this process ends.
 */
async function openScratchFile(): Promise<{ writing: FileHandle; reading: FileHandle }> {
  const path = join(tmpdir(), `chalkline-frames-${randomUUID()}`);
  const writing = await open(path, 'wx', 0o600);
  const reading = await open(path, 'r');
  await unlink(path);
  return { writing, reading };
}
