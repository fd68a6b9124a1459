import { createStore } from 'zustand/vanilla';

import type { QueueStore } from './queue-store';
import { withUploadResult } from './queue-updates';
import type { QueuedVideo } from './stored-queue';
import { Upload, type UploadDependencies } from './upload';
import { afterUpload, msUntilDue } from './upload-attempts';

/** Two, so that a slow video holds up no other. No more, since iOS holds each one in memory. */
const MAX_UPLOADS = 2;

/** With a full disk an outcome cannot be noted, and the video would be sent again and again. */
const UNWRITABLE_WAIT_MS = 120_000;

/** Decides which queued videos go when. */
export class VideoUploader {
  /** The share sent of each upload in progress, by lift id. */
  readonly progress = createStore<Record<string, number>>(() => ({}));

  private readonly uploads = new Map<QueuedVideo, Upload>();
  private isPaused = true;
  private cancelTimer: (() => void) | undefined;

  constructor(
    private readonly dependencies: UploadDependencies & { queue: QueueStore },
    private readonly onStartOrEnd: () => void,
  ) {}

  get uploading(): QueuedVideo[] {
    return [...this.uploads.keys()];
  }

  /** An upload in progress may still finish, but its failure no longer uses an attempt. */
  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    if (isPaused) for (const upload of this.uploads.values()) upload.stopCountingFailure();
    this.wake();
  }

  abortAll(): void {
    for (const upload of this.uploads.values()) upload.abort();
  }

  /** Stops the uploads that have left the queue, and starts those that are due. */
  wake(): void {
    const { queue, clock } = this.dependencies;
    this.cancelTimer?.();
    for (const [video, upload] of this.uploads) {
      if (!queue.current.videos.includes(video)) upload.abort();
    }
    if (this.isPaused) return;

    const waitsMs: number[] = [];
    for (const video of queue.current.videos.filter((each) => this.isReady(each))) {
      const waitMs = msUntilDue(video, clock.now());
      if (waitMs > 0) waitsMs.push(waitMs);
      else if (this.uploads.size < MAX_UPLOADS) void this.run(video);
    }
    if (waitsMs.length > 0) this.cancelTimer = clock.after(Math.min(...waitsMs), () => this.wake());
  }

  /** A video follows its set and the set's edits, so that it is judged against the right reps. */
  private isReady(video: QueuedVideo): boolean {
    const ahead = [...this.dependencies.queue.current.changes, ...this.uploading];
    return video.state === 'waiting' && !ahead.some(({ liftId }) => liftId === video.liftId);
  }

  private async run(video: QueuedVideo): Promise<void> {
    const { queue, clock } = this.dependencies;
    const report = (share: number): void => this.progress.setState({ [video.liftId]: share });
    const upload = new Upload(this.dependencies, video, report);
    this.uploads.set(video, upload);
    report(0);
    this.onStartOrEnd();

    const result = afterUpload(video, await upload.run(), clock.now());
    try {
      await queue.update((now) => withUploadResult(now, video, result));
      this.end(video);
    } catch {
      if (this.isPaused) this.end(video);
      else clock.after(UNWRITABLE_WAIT_MS, () => this.end(video));
    }
  }

  private end(video: QueuedVideo): void {
    this.uploads.delete(video);
    this.onStartOrEnd();
    this.wake();
  }
}
