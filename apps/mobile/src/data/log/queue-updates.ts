import type { LiftEdit, LiftFields, Refusal } from '@chalkline/shared';

import type { Change, Draft, Queue, QueuedVideo, Take } from './stored-queue';

export function withCreate(
  queue: Queue,
  set: { liftId: string; fields: LiftFields; createdAt: string },
): Queue {
  if (queue.changes.some(({ liftId }) => liftId === set.liftId)) return queue;
  return { ...queue, changes: [...queue.changes, { kind: 'create', ...set, refusal: null }] };
}

/**
 * The edit is folded into the lift's earlier changes, which corrects a refused one. It also follows
 * an unanswered create on its own, since the server ignores a create that it has seen before.
 */
export function withEdit(queue: Queue, liftId: string, fields: LiftEdit): Queue {
  const changes = queue.changes.map((change) =>
    change.liftId === liftId ? corrected(change, fields) : change,
  );
  const isCovered = changes.some(
    (change) => change.liftId === liftId && (change.kind === 'edit' || change.kind === 'delete'),
  );
  if (!isCovered) changes.push({ kind: 'edit', liftId, fields, refusal: null });
  return { ...queue, changes };
}

/** Even an unanswered create may have arrived, so the delete is always sent. */
export function withDelete(queue: Queue, liftId: string): Queue {
  const rest = withoutLift(queue, liftId);
  return { ...rest, changes: [...rest.changes, { kind: 'delete', liftId, refusal: null }] };
}

export function withoutLift(queue: Queue, liftId: string): Queue {
  return {
    ...queue,
    changes: queue.changes.filter((change) => change.liftId !== liftId),
    videos: queue.videos.filter((video) => video.liftId !== liftId),
    takes: queue.takes.filter((take) => take.liftId !== liftId),
  };
}

/** A lift has one video, so this takes the place of any other, with all its attempts to come. */
export function withVideo(queue: Queue, liftId: string, fileName: string): Queue {
  const videos = queue.videos.filter((video) => video.liftId !== liftId);
  videos.push({ liftId, fileName, state: 'waiting', attempts: 0, nextTryAt: 0, refusal: null });
  return { ...withoutTake(queue, fileName), videos };
}

/** `knownKey` names the video that the lifter saw, so that a later one from another phone stays. */
export function withVideoRemoved(queue: Queue, liftId: string, knownKey: string | null): Queue {
  const own = queue.videos.filter((video) => video.liftId === liftId);
  // An upload with no answer may have arrived all the same, under a key that this phone lacks.
  const videoKey = own.some(({ state }) => state !== 'sent') ? null : knownKey;
  const removal: Change = { kind: 'remove-video', liftId, videoKey, refusal: null };
  return { ...withoutVideos(queue, own), changes: [...queue.changes, removal] };
}

export function withTake(queue: Queue, take: Take): Queue {
  return { ...queue, takes: [...queue.takes, take] };
}

export function withoutTake(queue: Queue, fileName: string): Queue {
  return { ...queue, takes: queue.takes.filter((take) => take.fileName !== fileName) };
}

export function withDraft(queue: Queue, draft: Draft | undefined): Queue {
  return draft === queue.draft ? queue : { ...queue, draft };
}

/*
 * The server's answer applies only to the very object that was sent. An entry that the lifter
 * changed meanwhile is another object, so it stays in the queue and is sent in its turn.
 */

export function withoutChange(queue: Queue, sent: Change): Queue {
  return { ...queue, changes: queue.changes.filter((change) => change !== sent) };
}

export function withRefusal(queue: Queue, sent: Change, refusal: Refusal): Queue {
  const changes = queue.changes.map((change) => (change === sent ? { ...sent, refusal } : change));
  return { ...queue, changes };
}

export function withUploadResult(
  queue: Queue,
  sent: QueuedVideo,
  result: QueuedVideo | null,
): Queue {
  if (!result) return withoutVideos(queue, [sent]);
  return { ...queue, videos: queue.videos.map((video) => (video === sent ? result : video)) };
}

export function withoutVideos(queue: Queue, spent: QueuedVideo[]): Queue {
  return { ...queue, videos: queue.videos.filter((video) => !spent.includes(video)) };
}

function corrected(change: Change, edit: LiftEdit): Change {
  switch (change.kind) {
    case 'create':
      return { ...change, fields: { ...change.fields, ...edit }, refusal: null };
    case 'edit':
      return { ...change, fields: { ...change.fields, ...edit }, refusal: null };
    case 'delete':
    case 'remove-video':
      return change;
  }
}
