import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat, statfs } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { Inject, Injectable, type HttpException, type OnModuleInit } from '@nestjs/common';

import { SETTINGS } from '../dependencies';
import { unavailable } from '../http/refusals';
import type { Settings } from '../settings';

export function storageUnavailable(cause: unknown): HttpException {
  return unavailable(cause, 'Video storage is unavailable at the moment. Try again shortly.');
}

/**
 * The media folder. `work/` holds what is passing through: uploads, each named by its video's key,
 * unfinished copies and exported clips. `playback/` holds what is kept.
 */
@Injectable()
export class MediaStore implements OnModuleInit {
  readonly workFolder: string;
  private readonly playbackFolder: string;

  constructor(@Inject(SETTINGS) settings: Settings) {
    this.workFolder = join(settings.MEDIA_DIR, 'work');
    this.playbackFolder = join(settings.MEDIA_DIR, 'playback');
  }

  async onModuleInit(): Promise<void> {
    await mkdir(this.workFolder, { recursive: true });
  }

  async freeBytes(): Promise<number> {
    const { bavail, bsize } = await statfs(this.workFolder);
    return bavail * bsize;
  }

  newWorkName(): string {
    return randomUUID();
  }

  /** A video has at most two clips in the work folder. */
  clipName(videoKey: string, overlay: boolean): string {
    return `${videoKey}-${overlay ? 'drawn' : 'plain'}`;
  }

  workPath(name: string): string {
    return join(this.workFolder, name);
  }

  /** Spread over 256 folders, so that none grows to millions of files. */
  playbackPath(videoKey: string): string {
    return join(this.playbackFolder, videoKey.slice(0, 2), `${videoKey}.mp4`);
  }

  async keepForPlayback(workName: string, videoKey: string): Promise<void> {
    // The original is deleted next, so the copy has to survive a power cut.
    const file = await open(this.workPath(workName), 'r+');
    await file.sync().finally(() => file.close());
    await mkdir(dirname(this.playbackPath(videoKey)), { recursive: true });
    await rename(this.workPath(workName), this.playbackPath(videoKey));
  }

  async workUntouchedSince(cutOff: Date): Promise<string[]> {
    const untouched: string[] = [];
    for (const name of await readdir(this.workFolder)) {
      // A job may have finished with the file since it was listed.
      const facts = await stat(this.workPath(name)).catch(() => null);
      if (facts && facts.mtime < cutOff) untouched.push(name);
    }
    return untouched;
  }

  renameWork(name: string, newName: string): Promise<void> {
    return rename(this.workPath(name), this.workPath(newName));
  }

  removeWork(name: string): Promise<void> {
    return removeFile(this.workPath(name));
  }

  async removeVideo(videoKey: string): Promise<void> {
    await this.removeWork(videoKey);
    for (const overlay of [true, false]) await this.removeWork(this.clipName(videoKey, overlay));
    await removeFile(this.playbackPath(videoKey));
  }
}

async function removeFile(path: string): Promise<void> {
  await rm(path, { force: true }).catch((error: unknown) => {
    throw storageUnavailable(error);
  });
}
