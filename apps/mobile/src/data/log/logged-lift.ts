import { newestFirst, type FailureReason, type Lift, type Refusal } from '@chalkline/shared';

import type { QueuedVideo } from './stored-queue';

/** A lift as the lifter sees it: what the server holds, and what only this phone knows. */
export interface LoggedLift extends Lift {
  /** There while a save or an edit has not reached the server. */
  unsent?: { refusal: Refusal | null };
  /** There while this phone holds the lift's video. */
  video?: QueuedVideo;
}

export type Failure = FailureReason | 'upload failed' | 'video refused' | 'storage full';

/** After 'video refused' only another video can work. After the others, the same one may. */
export function failureOf({ status, errorReason, video }: LoggedLift): Failure | null {
  if (status !== 'failed') return null;
  if (errorReason) return errorReason;
  if (!video?.refusal) return 'upload failed';
  return video.refusal.fields?.storage ? 'storage full' : 'video refused';
}

/** A set that the server has refused is shown, but counts in no record, total or chart. */
export function isRefused({ unsent }: LoggedLift): boolean {
  return Boolean(unsent?.refusal);
}

/** Whether something of the lift will go by itself. A refused set or a failed video will not. */
export function isWaitingToSend(lift: LoggedLift): boolean {
  return !isRefused(lift) && (lift.unsent !== undefined || lift.video?.state === 'waiting');
}

export function withoutRefused(lifts: readonly LoggedLift[]): LoggedLift[] {
  return lifts.filter((lift) => !isRefused(lift));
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
