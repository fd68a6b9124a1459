import {
  estimatedMaxKg,
  isHeavier,
  markRecords,
  volumeKg,
  type Lift,
  type LiftFields,
} from '@chalkline/shared';

import { hasVideoOnServer, type LoggedLift } from './logged-lift';
import type { Change, Queue, QueuedVideo } from './stored-queue';

interface LogSources {
  userId: string;
  serverLifts: readonly Lift[];
  queue: Queue;
  uploading: readonly QueuedVideo[];
}

/** The log as it will be once the queue is sent: newest first, with its records marked. */
export function mergeLog({ userId, serverLifts, queue, uploading }: LogSources): LoggedLift[] {
  const lifts = new Map<string, LoggedLift>(serverLifts.map((lift) => [lift.id, lift]));

  for (const change of queue.changes) {
    const lift = lifts.get(change.liftId);
    if (change.kind === 'delete') lifts.delete(change.liftId);
    if (change.kind === 'create' && !lift) lifts.set(change.liftId, created(change, userId));
    if (change.kind === 'edit' && lift) lifts.set(change.liftId, edited(lift, change));
  }

  for (const video of queue.videos) {
    const lift = lifts.get(video.liftId);
    if (lift) lifts.set(lift.id, withVideo(lift, video, uploading.includes(video)));
  }

  return markRecords([...lifts.values()]).reverse();
}

function created(change: Extract<Change, { kind: 'create' }>, userId: string): LoggedLift {
  return {
    ...change.fields,
    ...figuresOf(change.fields),
    id: change.liftId,
    userId,
    videoKey: null,
    status: 'logged',
    isPrWeight: false,
    isPrE1rm: false,
    verified: false,
    weightRaised: false,
    analysisId: null,
    formScore: null,
    partlySeen: false,
    errorReason: null,
    createdAt: change.createdAt,
    updatedAt: change.createdAt,
    unsent: { refusal: change.refusal },
  };
}

/** An edit can take the Verified mark away here. Only the server can give it. */
function edited(lift: LoggedLift, change: Extract<Change, { kind: 'edit' }>): LoggedLift {
  const after = { ...lift, ...change.fields };
  const isRaised = lift.videoKey !== null && isHeavier(after.weightKg, lift.weightKg);
  return {
    ...after,
    ...figuresOf(after),
    weightRaised: lift.weightRaised || isRaised,
    verified: lift.verified && !isRaised && after.reps === lift.reps,
    unsent: { refusal: lift.unsent?.refusal ?? change.refusal },
  };
}

function withVideo(lift: LoggedLift, video: QueuedVideo, isUploading: boolean): LoggedLift {
  if (video.state === 'sent' || hasVideoOnServer(lift)) return { ...lift, video };
  const onItsWay = isUploading ? 'uploading' : 'pending_upload';
  const status = video.state === 'failed' ? 'failed' : onItsWay;
  return { ...lift, video, status, errorReason: null };
}

function figuresOf({ weightKg, reps }: LiftFields): Pick<Lift, 'est1rmKg' | 'volumeKg'> {
  return { est1rmKg: estimatedMaxKg(weightKg, reps), volumeKg: volumeKg(weightKg, reps) };
}
