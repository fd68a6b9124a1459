import { newestFirst, type FailureReason, type Lift, type Refusal } from '@chalkline/shared';

import type { QueuedVideo } from './stored-queue';

/** A lift as the lifter sees it: what the server holds, and what only this phone knows. */
export interface LoggedLift extends Lift {
  /** There while a save or an edit has not reached the server. */
  unsent?: { refusal: Refusal | null };
  /** There while this phone holds the lift's video. */
  video?: QueuedVideo;
}

export type Failure = FailureReason | 'upload failed';

export function failureOf(lift: Lift): Failure | null {
  return lift.status === 'failed' ? (lift.errorReason ?? 'upload failed') : null;
}

/** Whether the server has a video that it is analysing or has analysed, and so needs no other. */
export function hasVideoOnServer(lift: Lift): boolean {
  return lift.status === 'analysing' || lift.status === 'analysed';
}

export function isAwaitingResult({ status }: Lift): boolean {
  return status === 'pending_upload' || status === 'uploading' || status === 'analysing';
}

/** Changes one lift of a log in place, keeping it newest first. Null takes the lift out. */
export function replaceLift<T extends Lift>(lifts: T[], liftId: string, lift: T | null): void {
  const from = lifts.findIndex(({ id }) => id === liftId);
  if (from >= 0) lifts.splice(from, 1);
  if (!lift) return;
  const to = lifts.findIndex((other) => newestFirst(lift, other) < 0);
  lifts.splice(to >= 0 ? to : lifts.length, 0, lift);
}

/** A refusal in the server's own words. A field's message says more than the general one. */
export function reasonOf(refusal: Refusal): string {
  return Object.values(refusal.fields ?? {}).join(' ') || refusal.message;
}
