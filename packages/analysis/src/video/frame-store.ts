import { randomUUID } from 'node:crypto';
import { readSync } from 'node:fs';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Size } from '../geometry';
import { decodeInto, keptSize, type Decoder } from './decoder';
import type { Frame } from './picture';
import type { VideoInfo } from './probe';
import { UnreadableVideoError } from './unreadable';

/**
 * A clip's frames, decoded once and readable in any order while the decoding goes on. They are kept
 * in a scratch file, so memory does not grow with the clip's length.
 */
export class FrameStore {
  /** Told what share of the clip has been read so far. */
  onAdvance?: (share: number) => void;

  private readonly times: number[] = [];
  private readonly pixels: Uint8Array;

  private constructor(
    readonly size: Size,
    readonly durationSeconds: number,
    private readonly file: FileHandle,
    private readonly decoder: Decoder,
    private readonly signal: AbortSignal | undefined,
  ) {
    this.pixels = new Uint8Array(size.width * size.height * 1.5);
  }

  static async open(path: string, video: VideoInfo, signal?: AbortSignal): Promise<FrameStore> {
    const file = await openScratchFile();
    const decoder = decodeInto(file.fd, path, video, signal);
    return new FrameStore(keptSize(video), video.durationSeconds, file, decoder, signal);
  }

  /** The frame nearest to a moment. Its pixels last only until the next frame is asked for. */
  async frameAt(seconds: number): Promise<Frame & { seconds: number }> {
    await this.decodePast(seconds);
    const gaps = this.times.map((time) => Math.abs(time - seconds));
    const index = gaps.indexOf(Math.min(...gaps));
    readSync(this.file.fd, this.pixels, { position: index * this.pixels.length });
    return { ...this.size, seconds: this.times[index] ?? seconds, pixels: this.pixels };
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

/** It has no name once open, so the system reclaims it however this process ends. */
async function openScratchFile(): Promise<FileHandle> {
  const path = join(tmpdir(), `chalkline-frames-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  await unlink(path);
  return file;
}
