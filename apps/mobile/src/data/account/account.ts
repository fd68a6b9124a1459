import { QueryClient } from '@tanstack/react-query';

import type { DiskStore } from '../../device/key-value-store';
import { AccountStore, type AccountDisk } from '../disk/account-store';
import { migrateFirstRelease } from '../disk/first-release';
import { persistQueries } from '../disk/persist-queries';
import { Logbook, type LogbookDependencies } from '../log/logbook';

type AccountDependencies = Omit<LogbookDependencies, 'queries' | 'disk'> &
  Record<keyof AccountDisk, DiskStore>;

/** All that this phone holds of one account. It needs no React Native, so it also runs on Node. */
export class Account {
  readonly queries = new QueryClient({
    defaultOptions: {
      // Offline, a call fails at once and its screen says so, where a paused one would only spin.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, staleTime: 30_000 },
      mutations: { networkMode: 'always' },
    },
  });
  readonly logbook: Logbook;

  private readonly disk: AccountDisk;

  constructor({ storage, cache, ...dependencies }: AccountDependencies) {
    this.disk = {
      storage: new AccountStore(storage, dependencies.userId),
      cache: new AccountStore(cache, dependencies.userId),
    };
    this.logbook = new Logbook({ ...dependencies, queries: this.queries, disk: this.disk });
  }

  /** Reads the phone's disk, and says what became of the queue. */
  async open(): Promise<'read' | 'set-aside'> {
    await persistQueries(this.queries, this.disk.cache, ['profile', 'lifts', 'analysis']);
    await persistQueries(this.queries, this.disk.storage, ['leaderboard']);
    // What cannot be migrated is fetched again.
    await Promise.allSettled([migrateFirstRelease(this.queries, this.disk)]);
    return this.logbook.open();
  }

  /** Stops all sending and writing. What is stored stays for the lifter's return. */
  async close(): Promise<void> {
    this.logbook.setConditions({ isOnline: false, isInFront: false });
    await Promise.all([this.disk.storage.close(), this.disk.cache.close()]);
  }

  async erase(): Promise<void> {
    const { storage, cache } = this.disk;
    await this.close();
    await Promise.all([storage.erase(), cache.erase(), this.logbook.videos.keepOnly([])]);
  }
}
