import type { Refusal } from '@chalkline/shared';

import type { QueuedVideo } from './stored-queue';

const SHORTEST_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 600_000;

/** The wait after each failed attempt. The failure after the last of these is final. */
const WAITS_MS = [SHORTEST_WAIT_MS, 120_000, LONGEST_WAIT_MS, LONGEST_WAIT_MS];

export const MAX_UPLOAD_ATTEMPTS = WAITS_MS.length + 1;

export type UploadOutcome =
  | { kind: 'arrived' }
  | { kind: 'failed' }
  | { kind: 'lift-deleted' }
  | { kind: 'refused'; refusal: Refusal }
  /** The server asked for a pause, or for a new sign-in. */
  | { kind: 'postponed' }
  /** The phone went offline or to the background. */
  | { kind: 'interrupted' };

/** The video as it stays in the queue, or null where it leaves. */
export function afterUpload(
  video: QueuedVideo,
  outcome: UploadOutcome,
  now: number,
): QueuedVideo | null {
  switch (outcome.kind) {
    case 'arrived':
      return { ...video, state: 'sent' };
    case 'lift-deleted':
      return null;
    case 'refused':
      return { ...video, state: 'failed', refusal: outcome.refusal };
    case 'postponed':
      return { ...video, nextTryAt: now + SHORTEST_WAIT_MS };
    case 'interrupted':
      return video;
    case 'failed': {
      const attempts = video.attempts + 1;
      const waitMs = WAITS_MS[video.attempts];
      if (waitMs === undefined) return { ...video, attempts, state: 'failed' };
      return { ...video, attempts, nextTryAt: now + waitMs };
    }
  }
}

/** A wait longer than any that is ever set means that the phone's clock was put back. */
export function msUntilDue(video: QueuedVideo, now: number): number {
  const waitMs = video.nextTryAt - now;
  return waitMs > 0 && waitMs <= LONGEST_WAIT_MS ? waitMs : 0;
}
