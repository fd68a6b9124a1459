import { createStore } from 'zustand/vanilla';

import { statusOf } from '../../lib/api-errors';
import type { Clock } from './clock';
import { finalRefusal, requestedWait, type LiftsApi } from './lifts-api';
import type { QueueStore } from './queue-store';
import { withoutChange, withoutLift, withRefusal } from './queue-updates';
import type { ServerCopy } from './server-copy';
import type { Change } from './stored-queue';

/** A set is a few bytes and is never given up on, so it is tried sooner than a video. */
const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 120_000;

interface SenderDependencies {
  api: LiftsApi;
  queue: QueueStore;
  copy: ServerCopy;
  clock: Clock;
}

interface SenderStatus {
  /** Set while the server has asked for a wait: why, and until when. */
  postponed: { message: string; at: number } | null;
}

/** Sends the queue's changes, one at a time and in order. */
export class ChangeSender {
  readonly status = createStore<SenderStatus>(() => ({ postponed: null }));

  private request = new AbortController();
  private isPaused = true;
  /** The round of sending that is under way. */
  private round: Promise<void> | undefined;
  private wasWoken = false;
  private waitMs = FIRST_WAIT_MS;
  private cancelRetry: (() => void) | undefined;

  constructor(private readonly dependencies: SenderDependencies) {}

  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    this.wake();
  }

  /** Sends now, without waiting out a back-off. */
  wake(): void {
    this.cancelRetry?.();
    this.wasWoken = this.round !== undefined;
    if (this.isPaused || this.round) return;
    this.round = this.sendRound().then(() => {
      this.round = undefined;
      this.planNextRound();
    });
  }

  /** Sends now, and says whether the server then has every change that it has not refused. */
  async sendAll(): Promise<boolean> {
    this.wake();
    while (this.round) await this.round;
    return this.nextChange([]) === undefined;
  }

  /** Gives up a request that hangs, and sends again. */
  restart(): void {
    this.request.abort();
    this.wake();
  }

  private planNextRound(): void {
    if (this.isPaused || !this.nextChange([])) {
      this.waitMs = FIRST_WAIT_MS;
    } else if (this.wasWoken) {
      this.wake();
    } else {
      const { clock } = this.dependencies;
      const requestedMs = (this.status.getState().postponed?.at ?? 0) - clock.now();
      this.cancelRetry = clock.after(Math.max(this.waitMs, requestedMs), () => this.wake());
      this.waitMs = Math.min(this.waitMs * 2, LONGEST_WAIT_MS);
    }
  }

  private async sendRound(): Promise<void> {
    const skippedIds: string[] = [];
    this.request = new AbortController();
    this.status.setState({ postponed: null });
    while (!this.isPaused) {
      const change = this.nextChange(skippedIds);
      if (!change) return;
      try {
        await this.send(change);
      } catch (error) {
        this.notePostponement(error);
        // A 500 may be about this lift alone. Any other failure would meet every lift.
        if (statusOf(error) !== 500) return;
        skippedIds.push(change.liftId);
      }
    }
  }

  private notePostponement(error: unknown): void {
    const wait = requestedWait(error);
    if (!wait) return;
    const at = this.dependencies.clock.now() + wait.waitMs;
    this.status.setState({ postponed: { message: wait.refusal.message, at } });
  }

  /** A refused or skipped change holds up the rest of its own lift, and no other. */
  private nextChange(skippedIds: string[]): Change | undefined {
    const { changes } = this.dependencies.queue.current;
    const refusedIds = changes.filter(({ refusal }) => refusal).map(({ liftId }) => liftId);
    const heldIds = new Set([...skippedIds, ...refusedIds]);
    return changes.find(({ liftId }) => !heldIds.has(liftId));
  }

  private async send(change: Change): Promise<void> {
    const { api, queue, copy } = this.dependencies;
    try {
      const lift = await api.send(change, this.request.signal);
      // The copy first: a kill between the two writes then repeats a request, and hides no set.
      await copy.settle(change.liftId, lift);
      await queue.update((now) =>
        lift ? withoutChange(now, change) : withoutLift(now, change.liftId),
      );
    } catch (error) {
      const refusal = finalRefusal(error);
      // Only a set's fields can be corrected, so any other change keeps trying.
      if (!refusal || !('fields' in change)) throw error;
      await queue.update((now) => withRefusal(now, change, refusal));
    }
  }
}
