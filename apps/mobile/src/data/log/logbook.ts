import type { LiftEdit, LiftFields } from '@chalkline/shared';
import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { createStore } from 'zustand/vanilla';

import type { VideoFolder } from '../../device/video-folder';
import type { AccountDisk } from '../disk/account-store';
import { ChangeSender } from './change-sender';
import type { Clock } from './clock';
import { LiftsApi } from './lifts-api';
import type { LoggedLift } from './logged-lift';
import { mergeLog } from './merge-log';
import { QueueStore } from './queue-store';
import {
  withCreate,
  withDelete,
  withDraft,
  withEdit,
  withoutTake,
  withoutVideos,
  withTake,
  withVideo,
  withVideoRemoved,
} from './queue-updates';
import { ServerCopy } from './server-copy';
import type { Draft, Queue, Take } from './stored-queue';
import { VideoUploader } from './video-uploader';

export interface LogbookDependencies {
  userId: string;
  http: AxiosInstance;
  queries: QueryClient;
  disk: AccountDisk;
  videos: VideoFolder;
  clock: Clock;
}

export interface Log {
  /** Newest first. */
  lifts: LoggedLift[];
  /** False until this phone has fetched the log once: `lifts` holds only unsent sets till then. */
  isComplete: boolean;
  /** The lifts with a change or a video that the server does not have, failed ones included. */
  unsentCount: number;
}

/** One account's log on this phone: the server's copy, the queue, and what sends the queue. */
export class Logbook {
  readonly log = createStore<Log>(() => ({
    lifts: [],
    isComplete: false,
    unsentCount: 0,
  }));
  readonly copy: ServerCopy;
  readonly sender: ChangeSender;
  readonly uploader: VideoUploader;
  readonly videos: VideoFolder;

  private readonly queue: QueueStore;

  constructor(private readonly dependencies: LogbookDependencies) {
    const { http, queries, disk, clock, videos } = dependencies;
    const api = new LiftsApi(http);
    const queue = new QueueStore(disk.storage);
    const copy = new ServerCopy(queries, api, disk.cache);
    this.sender = new ChangeSender({ api, queue, copy, clock });
    this.uploader = new VideoUploader({ api, queue, copy, clock, videos }, () => this.publish());
    this.queue = queue;
    this.copy = copy;
    this.videos = videos;
  }

  /** Reads the queue. Nothing is sent until `setConditions` says that it can be. */
  async open(): Promise<'read' | 'set-aside'> {
    const opening = await this.queue.open();
    this.copy.subscribe((isFetched) => this.onCopyChange(isFetched));
    this.queue.subscribe((queue, before) => this.onQueueChange(queue, before));
    // A video that the queue does not name is a leftover, unless an unreadable queue names it.
    if (!this.queue.hasUnreadable) {
      await Promise.allSettled([this.videos.keepOnly(fileNamesIn(this.queue.current))]);
    }
    this.publish();
    return opening;
  }

  setConditions({ isOnline, isInFront }: { isOnline: boolean; isInFront: boolean }): void {
    const canSend = isOnline && !this.dependencies.disk.storage.isClosed;
    this.sender.setPaused(!canSend);
    this.uploader.setPaused(!canSend || !isInFront);
    if (!canSend) this.uploader.abortAll();
  }

  /** The set that was begun on this phone and has been neither saved nor discarded. */
  get draft(): Draft | undefined {
    return this.queue.current.draft;
  }

  /** Undefined discards the draft, and its video with it. */
  setDraft(draft: Draft | undefined): Promise<void> {
    return this.queue.update((queue) => withDraft(queue, draft));
  }

  /** The recordings for saved sets that were neither used nor discarded, oldest first. */
  get takes(): Take[] {
    return this.queue.current.takes;
  }

  /** Calls `listener` at each change to the queue, `takes` included. Returns how to stop. */
  readonly watchQueue = (listener: () => void): (() => void) => this.queue.subscribe(listener);

  /** The take stays until its file is sent or discarded, or its set is deleted. */
  keepTake(take: Take): Promise<void> {
    return this.queue.update((queue) => withTake(queue, take));
  }

  discardTake(fileName: string): Promise<void> {
    return this.queue.update((queue) => withoutTake(queue, fileName));
  }

  /** The set and its video replace the draft in one write. The same id again makes no second set. */
  save(liftId: string, fields: LiftFields, videoFileName: string | null): Promise<void> {
    const createdAt = new Date(this.dependencies.clock.now()).toISOString();
    return this.enqueue((queue) => {
      const withSet = withCreate(withDraft(queue, undefined), { liftId, fields, createdAt });
      return videoFileName === null ? withSet : withVideo(withSet, liftId, videoFileName);
    });
  }

  edit(liftId: string, fields: LiftEdit): Promise<void> {
    return this.enqueue((queue) => withEdit(queue, liftId, fields));
  }

  delete(liftId: string): Promise<void> {
    return this.enqueue((queue) => withDelete(queue, liftId));
  }

  /** Gives a lift a video, or sends the one that it has again. */
  sendVideo(liftId: string, fileName: string): Promise<void> {
    return this.enqueue((queue) => withVideo(queue, liftId, fileName));
  }

  /** The set stays. */
  removeVideo(liftId: string): Promise<void> {
    const videoKey = this.copy.find(liftId)?.videoKey ?? null;
    return this.enqueue((queue) => withVideoRemoved(queue, liftId, videoKey));
  }

  /** In one write, so that no kill can remove the old video and lose the new. */
  replaceVideo(liftId: string, fileName: string): Promise<void> {
    const videoKey = this.copy.find(liftId)?.videoKey ?? null;
    return this.enqueue((queue) =>
      withVideo(withVideoRemoved(queue, liftId, videoKey), liftId, fileName),
    );
  }

  /** Starts again whatever a lift is waiting for: its set, its upload or its result. */
  async tryNow(liftId: string): Promise<void> {
    this.sender.restart();
    void this.dependencies.queries.resetQueries(this.copy.checkQuery(liftId));
    const video = this.queue.current.videos.find((each) => each.liftId === liftId);
    if (video?.state === 'waiting') await this.sendVideo(liftId, video.fileName);
  }

  private async enqueue(change: (queue: Queue) => Queue): Promise<void> {
    await this.queue.update(change);
    this.sender.wake();
  }

  private onQueueChange(queue: Queue, before: Queue): void {
    const kept = fileNamesIn(queue);
    const dropped = fileNamesIn(before).filter((fileName) => !kept.includes(fileName));
    // A file that will not go now is swept at the next launch.
    void Promise.allSettled(dropped.map((fileName) => this.videos.remove(fileName)));
    // A draft changes with every key, and is no part of the log.
    if (queue.changes === before.changes && queue.videos === before.videos) return;
    this.publish();
    this.uploader.wake();
  }

  /** Lets go of a video once it is analysed, and of all that belongs to a set deleted elsewhere. */
  private onCopyChange(isFetched: boolean): void {
    this.publish();
    const { videos, takes } = this.queue.current;
    const find = (liftId: string): LoggedLift | undefined =>
      this.log.getState().lifts.find(({ id }) => id === liftId);
    // An old copy may lack a lift that is still there, so only a new list proves it gone.
    const isGone = (liftId: string): boolean => isFetched && !find(liftId);

    const orphans = takes.filter(({ liftId }) => isGone(liftId));
    void Promise.allSettled(orphans.map(({ fileName }) => this.discardTake(fileName)));

    const spent = videos.filter(
      ({ liftId }) => isGone(liftId) || find(liftId)?.status === 'analysed',
    );
    if (spent.length === 0) return;
    void Promise.allSettled([this.queue.update((queue) => withoutVideos(queue, spent))]);
  }

  private publish(): void {
    const queue = this.queue.current;
    const lifts = mergeLog({
      userId: this.dependencies.userId,
      serverLifts: this.copy.lifts,
      queue,
      uploading: this.uploader.uploading,
    });
    const unsent = [...queue.changes, ...queue.videos.filter(({ state }) => state !== 'sent')];
    this.log.setState({
      lifts,
      isComplete: this.copy.lifts !== undefined,
      unsentCount: new Set(unsent.map(({ liftId }) => liftId)).size,
    });
  }
}

function fileNamesIn({ videos, draft, takes }: Queue): string[] {
  return [...videos, draft, ...takes].flatMap((holder) => holder?.fileName ?? []);
}
