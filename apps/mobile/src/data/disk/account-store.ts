import { limitAsync } from 'es-toolkit/promise';

import type { DiskStore } from '../../device/key-value-store';

/** The phone's two stores, as `Device` names them. */
export type AccountDisk = Record<'storage' | 'cache', AccountStore>;

/** One account's part of a store: the keys that hold its user id. */
export class AccountStore {
  isClosed = false;

  private readonly oneAtATime = limitAsync((task: () => Promise<void>) => task(), 1);

  constructor(
    readonly items: DiskStore,
    readonly userId: string,
  ) {}

  /** Every write goes through here, and runs once those before it have ended. */
  inTurn(write: () => Promise<void>): Promise<void> {
    // After a sign-out, a late reply must not write over what the next sign-in has stored.
    if (this.isClosed) return Promise.reject(new Error('The store is closed.'));
    return this.oneAtATime(write);
  }

  /** Resolves once every write so far has ended. */
  flush(): Promise<void> {
    return this.oneAtATime(() => Promise.resolve());
  }

  async entries(prefix: string): Promise<[key: string, value: string][]> {
    const keys = (await this.items.getAllKeys()).filter((key) => key.startsWith(prefix));
    return Promise.all(keys.map(async (key) => [key, (await this.items.getItem(key)) ?? '']));
  }

  close(): Promise<void> {
    this.isClosed = true;
    return this.flush();
  }

  async erase(): Promise<void> {
    const keys = (await this.items.getAllKeys()).filter((key) => key.includes(this.userId));
    await Promise.all(keys.map((key) => this.items.removeItem(key)));
  }
}
