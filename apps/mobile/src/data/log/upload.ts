import type { VideoFolder } from '../../device/video-folder';
import { statusOf } from '../../lib/api-errors';
import type { Clock } from './clock';
import { finalRefusal, requestedWait, type LiftsApi } from './lifts-api';
import { hasVideoOnServer } from './logged-lift';
import type { ServerCopy } from './server-copy';
import type { QueuedVideo } from './stored-queue';
import type { UploadOutcome } from './upload-attempts';

/** An upload that has sent nothing for this long is dead. */
const STALLED_MS = 120_000;

/** Some phones never report progress, so until one does, the whole video is given time to go. */
const UNREPORTED_MS = 600_000;

/** Calls fail a moment before the system says that the network has gone. */
const OFFLINE_NEWS_MS = 2000;

const FILE_GONE = { message: 'The video is no longer on this phone.' };

export interface UploadDependencies {
  api: LiftsApi;
  copy: ServerCopy;
  videos: VideoFolder;
  clock: Clock;
}

/** One attempt to send one video. */
export class Upload {
  private readonly request = new AbortController();
  private countsFailure = true;

  constructor(
    private readonly dependencies: UploadDependencies,
    private readonly video: QueuedVideo,
    private readonly onProgress: (share: number) => void,
  ) {}

  /** From now on a failure uses no attempt, since the phone's own state may have caused it. */
  stopCountingFailure(): void {
    this.countsFailure = false;
  }

  abort(): void {
    this.stopCountingFailure();
    this.request.abort();
  }

  async run(): Promise<UploadOutcome> {
    const { videos, copy } = this.dependencies;
    try {
      const form = await videos.formOf(this.video.fileName);
      if (!form) return { kind: 'refused', refusal: FILE_GONE };
      await copy.markAnalysing(this.video.liftId, await this.send(form));
      return { kind: 'arrived' };
    } catch (error) {
      return this.diagnose(error);
    }
  }

  /** Resolves to the video's key. */
  private async send(form: FormData): Promise<string> {
    const { api, clock } = this.dependencies;
    const giveUp = (): void => this.request.abort();
    let stopWatching = clock.after(UNREPORTED_MS, giveUp);
    let isOver = false;
    try {
      return await api.upload(this.video.liftId, form, {
        signal: this.request.signal,
        onProgress: (share) => {
          // axios throttles these, so the last one can come after the reply.
          if (isOver) return;
          stopWatching();
          stopWatching = clock.after(STALLED_MS, giveUp);
          this.onProgress(share);
        },
      });
    } finally {
      isOver = true;
      stopWatching();
    }
  }

  private async diagnose(error: unknown): Promise<UploadOutcome> {
    const refusal = finalRefusal(error);
    if (refusal) return { kind: 'refused', refusal };
    const wait = requestedWait(error);
    if (wait) return { kind: 'postponed', ...wait };
    return (await this.askServer()) ?? { kind: this.countsFailure ? 'failed' : 'interrupted' };
  }

  /**
   * A lost reply looks like a dead connection, and so does a 401 or 404 that was sent before the
   * body was read. Asking for the lift tells them apart.
   */
  private async askServer(): Promise<UploadOutcome | null> {
    const { copy, clock } = this.dependencies;
    try {
      const lift = await copy.check(this.video.liftId);
      if (!lift) return { kind: 'lift-deleted' };
      return hasVideoOnServer(lift) ? { kind: 'arrived' } : null;
    } catch (error) {
      if (statusOf(error) === 401) return { kind: 'postponed', refusal: null, waitMs: 0 };
      if (this.countsFailure) await new Promise<void>((done) => clock.after(OFFLINE_NEWS_MS, done));
      return null;
    }
  }
}
