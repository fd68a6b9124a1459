import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '../../device/key-value-store';
import { EMPTY_QUEUE, parseQueue, type Queue } from './stored-queue';

/** One account's queue. An update is on disk before anything shows or sends it. */
export class QueueStore {
  /** True once a queue could not be read. Its text is kept under a key of its own. */
  hasUnreadable = false;
  isClosed = false;

  private readonly state: StoreApi<Queue> = createStore(() => EMPTY_QUEUE);
  private readonly key: string;
  private readonly unreadableKey: string;
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStore,
    userId: string,
  ) {
    this.key = `queue:${userId}`;
    this.unreadableKey = `unreadable-queue:${userId}`;
  }

  get current(): Queue {
    return this.state.getState();
  }

  subscribe(listener: (queue: Queue, before: Queue) => void): void {
    this.state.subscribe(listener);
  }

  async open(): Promise<'read' | 'set-aside'> {
    const text = await this.storage.getItem(this.key);
    const unreadable = await this.storage.getItem(this.unreadableKey);
    const queue = text === null ? EMPTY_QUEUE : parseQueue(text);
    this.hasUnreadable = unreadable !== null || queue === null;
    if (queue) {
      this.state.setState(queue, true);
      return 'read';
    }
    await this.storage.setItem(this.unreadableKey, [unreadable, text].filter(Boolean).join('\n'));
    await this.storage.removeItem(this.key);
    return 'set-aside';
  }

  /** Updates run one at a time. One that cannot be written rejects, and changes nothing. */
  update(change: (queue: Queue) => Queue): Promise<void> {
    // After a sign-out, a late reply must not write over what the next sign-in has queued.
    if (this.isClosed) return Promise.reject(new Error('The queue is closed.'));
    const write = this.lastWrite.then(async () => {
      const queue = change(this.current);
      if (queue === this.current) return;
      await this.storage.setItem(this.key, JSON.stringify(queue));
      this.state.setState(queue, true);
    });
    this.lastWrite = Promise.allSettled([write]);
    return write;
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.lastWrite;
  }

  async erase(): Promise<void> {
    await this.storage.removeItem(this.key);
    await this.storage.removeItem(this.unreadableKey);
  }
}
