import {
  dehydrate,
  hydrate,
  type DehydratedState,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';

import type { KeyValueStore } from '@/device/key-value-store';

/**
 * Holds the answers marked `KEPT_OFFLINE` on disk. react-query's own persister would write them all
 * again at every poll, and its delayed write could bring back what `erase` has removed.
 */
export class KeptQueries {
  private lastWrite: Promise<unknown> = Promise.resolve();
  private isErased = false;

  constructor(
    private readonly client: QueryClient,
    private readonly store: KeyValueStore,
    private readonly key: string,
  ) {}

  async restore(): Promise<void> {
    try {
      const text = await this.store.getItem(this.key);
      if (text !== null) hydrate(this.client, JSON.parse(text) as DehydratedState);
    } catch {
      // An unreadable cache costs only a fetch.
    }
  }

  /** Writes whenever a kept answer comes or goes. Returns how to stop. */
  watch(): () => void {
    return this.client.getQueryCache().subscribe((event) => {
      const isAnswer = event.type === 'updated' && event.action.type === 'success';
      if ((isAnswer || event.type === 'removed') && isKept(event.query) && !this.isErased) {
        this.lastWrite = Promise.allSettled([this.lastWrite.then(() => this.write())]);
      }
    });
  }

  async erase(): Promise<void> {
    this.isErased = true;
    await this.lastWrite;
    await this.store.removeItem(this.key);
  }

  private write(): Promise<void> {
    const kept = dehydrate(this.client, { shouldDehydrateQuery: isKept });
    return this.store.setItem(this.key, JSON.stringify(kept));
  }
}

/** A failed refresh leaves the last answer in place, and that is still worth keeping. */
function isKept(query: Pick<Query, 'meta' | 'state'>): boolean {
  return query.meta?.keptOffline === true && query.state.data !== undefined;
}
