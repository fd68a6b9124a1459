import { randomUUID } from 'node:crypto';
import { pathToFileURL } from 'node:url';

import { onTestFinished } from 'vitest';

import { Account } from '../../apps/mobile/src/data/account/account';
import { createVideoFolders } from '../stand-ins/video-folders';
import type { Lifter } from '../support/lifter';
import { waitFor } from '../support/wait-for';
import { Connection } from './connection';
import { HandClock } from './hand-clock';

/** The app's real logbook on a phone whose disk, clock and connection a test controls. */
export class Phone {
  readonly clock = new HandClock();
  readonly connection = new Connection();
  readonly videos = createVideoFolders();
  readonly disk = new Map<string, string>();
  /** Called before each write. It may throw, as a full disk does, or kill the app. */
  beforeWrite?: (key: string) => void;
  data: Account;
  private life = new AbortController();
  private conditions = { isOnline: true, isInFront: true };

  constructor(
    private readonly serverUrl: string,
    public account: Pick<Lifter, 'userId' | 'token'>,
  ) {}

  /** A phone that is online and has fetched the log. */
  static async of(serverUrl: string, lifter: Lifter) {
    const phone = new Phone(serverUrl, lifter);
    onTestFinished(() => phone.kill());
    await phone.restart();
    await phone.refresh();
    return phone;
  }

  get logbook() {
    return this.data.logbook;
  }

  get log() {
    return this.logbook.log.getState();
  }

  get isRunning() {
    return !this.life.signal.aborted;
  }

  lift(id: string) {
    return this.log.lifts.find((lift) => lift.id === id);
  }

  /** From this moment the app writes nothing and sends nothing. */
  kill() {
    this.life.abort();
    void this.data?.close();
  }

  async restart() {
    this.kill();
    // A real launch takes longer than the killed app's last call does.
    await this.connection.landed();
    this.life = new AbortController();
    const { userId, token } = this.account;
    const store = this.storeFor(this.life.signal);
    const data = new Account({
      userId,
      http: this.connection.client(this.serverUrl, token, this.life.signal),
      storage: store,
      cache: store,
      videos: this.videos(userId),
      clock: this.clock,
    });
    const opening = await data.open();
    this.data = data;
    this.set({});
    return opening;
  }

  set(conditions: Partial<Phone['conditions']>) {
    Object.assign(this.conditions, conditions);
    this.data?.logbook.setConditions(this.conditions);
  }

  refresh() {
    return this.logbook.copy.refresh();
  }

  /** Gives the new lift's id. */
  async save(fields = {}, videoPath?: string) {
    const id = randomUUID();
    const set = { performedAt: '2025-04-01', weightKg: 140, reps: 5, note: null, ...fields };
    const video = videoPath ? await this.logbook.videos.keep(pathToFileURL(videoPath).href) : null;
    await this.logbook.save(id, set, video);
    return id;
  }

  /** Lets time pass, a little at a go, until something holds. */
  waitUntil(what: string, holds: () => unknown) {
    return waitFor(what, async () => (await holds()) || this.clock.advance(1000));
  }

  sendAll() {
    return this.waitUntil('the queue to empty', () => this.log.unsentCount === 0);
  }

  private storeFor(life: AbortSignal) {
    return {
      getAllKeys: async () => [...this.disk.keys()],
      getItem: async (key: string) => this.disk.get(key) ?? null,
      removeItem: async (key: string) => void this.disk.delete(key),
      setItem: async (key: string, value: string) => {
        life.throwIfAborted();
        this.beforeWrite?.(key);
        life.throwIfAborted();
        this.disk.set(key, value);
      },
    };
  }
}
