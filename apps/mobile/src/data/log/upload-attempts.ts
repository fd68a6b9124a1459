import type { Refusal } from '@chalkline/shared';
import { clamp } from 'es-toolkit';

import type { QueuedVideo } from './stored-queue';

const SHORTEST_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 600_000;

/** The server's longest limit is a daily one. */
const LONGEST_REQUESTED_WAIT_MS = 86_400_000;

/** The wait after each failed attempt. The failure after the last of these is final. */
const WAITS_MS = [SHORTEST_WAIT_MS, 120_000, LONGEST_WAIT_MS, LONGEST_WAIT_MS];

export const MAX_UPLOAD_ATTEMPTS = WAITS_MS.length + 1;

export type UploadOutcome =
  | { kind: 'arrived' }
  | { kind: 'failed' }
  | { kind: 'lift-deleted' }
  | { kind: 'refused'; refusal: Refusal }
  /** The server asked for a pause, or for a new sign-in. */
  | { kind: 'postponed'; refusal: Refusal | null; waitMs: number }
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
      return { ...video, state: 'sent', refusal: null };
    case 'lift-deleted':
      return null;
    case 'refused':
      return { ...video, state: 'failed', refusal: outcome.refusal };
    case 'postponed': {
      const waitMs = clamp(outcome.waitMs, SHORTEST_WAIT_MS, LONGEST_REQUESTED_WAIT_MS);
      return { ...video, refusal: outcome.refusal, nextTryAt: now + waitMs };
    }
    case 'interrupted':
      return video;
    case 'failed': {
      const tried = { ...video, attempts: video.attempts + 1, refusal: null };
      const waitMs = WAITS_MS[video.attempts];
      if (waitMs === undefined) return { ...tried, state: 'failed' };
      return { ...tried, nextTryAt: now + waitMs };
    }
  }
}

/** A wait longer than any that is ever set means that the phone's clock was put back. */
export function msUntilDue(video: QueuedVideo, now: number): number {
  const waitMs = video.nextTryAt - now;
  const longestMs = video.refusal ? LONGEST_REQUESTED_WAIT_MS : LONGEST_WAIT_MS;
  return waitMs > 0 && waitMs <= longestMs ? waitMs : 0;
}
