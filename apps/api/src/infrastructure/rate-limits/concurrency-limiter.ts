import pLimit, { type LimitFunction } from 'p-limit';

import { TooManyRequestsException } from '../http/refusals';

const RETRY_AFTER_MS = 5000;

export interface Concurrency {
  running: number;
  /** How many more may wait. The next is a 429. */
  waiting: number;
  /** What the lifter then reads. */
  problem: string;
}

/** Runs a few of each subject's tasks at a time, in this process. A waiting task holds nothing. */
export class ConcurrencyLimiter {
  private readonly queues = new Map<string, { limit: LimitFunction; size: number }>();

  constructor(private readonly concurrency: Concurrency) {}

  async run<T>(subject: string, task: () => Promise<T>): Promise<T> {
    const { running, waiting, problem } = this.concurrency;
    const queue = this.queues.get(subject) ?? { limit: pLimit(running), size: 0 };
    if (queue.size >= running + waiting)
      throw new TooManyRequestsException(problem, RETRY_AFTER_MS);

    this.queues.set(subject, queue);
    queue.size += 1;
    try {
      return await queue.limit(task);
    } finally {
      queue.size -= 1;
      if (queue.size === 0) this.queues.delete(subject);
    }
  }
}
