import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountStore } from '../disk/account-store';
import { EMPTY_QUEUE, parseQueue, type Queue } from './stored-queue';

/** One account's queue. An update is on disk before anything shows or sends it. */
export class QueueStore {
  /** True once a queue could not be read. Its text is kept under a key of its own. */
  hasUnreadable = false;

  private readonly state: StoreApi<Queue> = createStore(() => EMPTY_QUEUE);
  private readonly key: string;
  private readonly unreadableKey: string;

  constructor(private readonly store: AccountStore) {
    this.key = `queue:${store.userId}`;
    this.unreadableKey = `unreadable-queue:${store.userId}`;
  }

  get current(): Queue {
    return this.state.getState();
  }

  subscribe(listener: (queue: Queue, before: Queue) => void): () => void {
    return this.state.subscribe(listener);
  }

  async open(): Promise<'read' | 'set-aside'> {
    const { items } = this.store;
    const text = await items.getItem(this.key);
    const unreadable = await items.getItem(this.unreadableKey);
    const queue = text === null ? EMPTY_QUEUE : parseQueue(text);
    this.hasUnreadable = unreadable !== null || queue === null;
    if (queue) {
      this.state.setState(queue, true);
      return 'read';
    }
    await items.setItem(this.unreadableKey, [unreadable, text].filter(Boolean).join('\n'));
    await items.removeItem(this.key);
    return 'set-aside';
  }

  /** Updates run one at a time. One that cannot be written rejects, and changes nothing. */
  update(change: (queue: Queue) => Queue): Promise<void> {
    return this.store.inTurn(async () => {
      const queue = change(this.current);
      if (queue === this.current) return;
      await this.store.items.setItem(this.key, JSON.stringify(queue));
      this.state.setState(queue, true);
    });
  }
}
