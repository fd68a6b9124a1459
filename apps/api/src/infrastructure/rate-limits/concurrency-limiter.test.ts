import { setImmediate as nextTurn } from 'node:timers/promises';

import { expect, test, vi } from 'vitest';

import { ConcurrencyLimiter } from './concurrency-limiter';

const aLimiter = () => new ConcurrencyLimiter({ running: 2, waiting: 1, problem: 'Too many.' });

/** A limiter in which Sam has all that may run and wait, and none of it ever ends. */
function aFullLimiter() {
  const limiter = aLimiter();
  const task = vi.fn(() => new Promise(() => undefined));
  for (let count = 0; count < 3; count++) void limiter.run('sam', task);
  return { limiter, task };
}

test("only so many of a subject's tasks run at once", async () => {
  const { task } = aFullLimiter();

  await nextTurn();

  expect(task).toHaveBeenCalledTimes(2);
});

test('one more than may wait is a 429', async () => {
  const { limiter, task } = aFullLimiter();

  await expect(limiter.run('sam', task)).rejects.toThrow('Too many. Try again in 5 seconds.');
});

test('another subject does not wait', async () => {
  const { limiter } = aFullLimiter();

  expect(await limiter.run('alex', async () => 'done')).toBe('done');
});

test('a task that fails gives up its place', async () => {
  const limiter = aLimiter();
  const fail = () => limiter.run('sam', () => Promise.reject(new Error('failed')));
  await Promise.allSettled([fail(), fail(), fail()]);

  expect(await limiter.run('sam', async () => 'done')).toBe('done');
});
