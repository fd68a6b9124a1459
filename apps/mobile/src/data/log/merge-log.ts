import { createRecordJudge, editWeight, liftTotals, type Lift } from '@chalkline/shared';

import { hasVideoOnServer, isRefused, replaceLift, type LoggedLift } from './logged-lift';
import type { Change, Queue, QueuedVideo } from './stored-queue';

interface LogSources {
  userId: string;
  /** Newest first. Undefined until this phone has fetched them. */
  serverLifts: readonly Lift[] | undefined;
  queue: Queue;
  uploading: readonly QueuedVideo[];
}

const NO_RECORDS = { isPrWeight: false, isPrE1rm: false };

const NO_VIDEO = {
  videoKey: null,
  status: 'logged',
  verified: false,
  videoWeightKg: null,
  weightRaised: false,
  videoUsed: null,
  analysisId: null,
  formScore: null,
  partlySeen: false,
  missed: false,
  fastestRepMps: null,
  rescoring: false,
  errorReason: null,
} as const;

/** The log as it will be once the queue is sent: newest first, with its records marked. */
export function mergeLog({ userId, serverLifts, queue, uploading }: LogSources): LoggedLift[] {
  const lifts: LoggedLift[] = [...(serverLifts ?? [])];
  const find = (liftId: string): LoggedLift | null => lifts.find(({ id }) => id === liftId) ?? null;

  for (const change of queue.changes) {
    const lift = afterChange(find(change.liftId), change, userId);
    const onServer = serverLifts?.find(({ id }) => id === change.liftId);
    replaceLift(lifts, change.liftId, lift && { ...lift, verified: keepsMark(lift, onServer) });
  }
  for (const video of queue.videos) {
    const lift = find(video.liftId);
    if (lift) replaceLift(lifts, lift.id, filmed(lift, video, uploading.includes(video)));
  }
  // Without the earlier sets, any set would pass for a record.
  return serverLifts ? withRecordsMarked(lifts.reverse()).reverse() : lifts;
}

/** Copies only the few lifts whose flags have changed, which keeps a save quick in a long log. */
function withRecordsMarked(oldestFirst: LoggedLift[]): LoggedLift[] {
  const flagsOf = createRecordJudge();
  return oldestFirst.map((lift) => {
    const flags = isRefused(lift) ? NO_RECORDS : flagsOf(lift);
    const isRight = flags.isPrWeight === lift.isPrWeight && flags.isPrE1rm === lift.isPrE1rm;
    return isRight ? lift : { ...lift, ...flags };
  });
}

function afterChange(lift: LoggedLift | null, change: Change, userId: string): LoggedLift | null {
  switch (change.kind) {
    case 'create':
      // After a lost reply the server's list can already hold it.
      return lift ?? created(change, userId);
    case 'edit':
      return lift && edited(lift, change);
    case 'remove-video':
      return lift && { unsent: { refusal: null }, ...lift, ...NO_VIDEO };
    case 'delete':
      return null;
  }
}

function created(change: Extract<Change, { kind: 'create' }>, userId: string): LoggedLift {
  return {
    ...change.fields,
    ...liftTotals(change.fields),
    ...NO_RECORDS,
    ...NO_VIDEO,
    id: change.liftId,
    userId,
    createdAt: change.createdAt,
    updatedAt: change.createdAt,
    unsent: { refusal: change.refusal },
  };
}

function edited(lift: LoggedLift, change: Extract<Change, { kind: 'edit' }>): LoggedLift {
  const after = { ...lift, ...change.fields };
  return {
    ...after,
    ...liftTotals(after),
    ...editWeight(lift, after.weightKg),
    unsent: { refusal: lift.unsent?.refusal ?? change.refusal },
  };
}

/** Unsent edits can take the Verified mark away, or undo that. Only the server can give it. */
function keepsMark(lift: Lift, onServer: Lift | undefined): boolean {
  if (!onServer?.verified || lift.videoKey === null || lift.weightRaised) return false;
  return lift.reps === onServer.reps && lift.performedAt <= onServer.performedAt;
}

function filmed(lift: LoggedLift, video: QueuedVideo, isUploading: boolean): LoggedLift {
  if (video.state === 'sent' || hasVideoOnServer(lift)) return { ...lift, video };
  const onItsWay = isUploading ? 'uploading' : 'pending_upload';
  const status = video.state === 'failed' ? 'failed' : onItsWay;
  return { ...lift, video, status, errorReason: null };
}
