import { setTimeout as sleep } from 'node:timers/promises';

/** Long enough for a real analysis on a busy machine, and shorter than a test's own limit. */
const PATIENCE_MS = 100_000;

/** Metro with an empty cache, on a machine that is busy with other tests. */
export const COLD_BUNDLE_MS = 600_000;

/** Asks until the answer is truthy, and gives it. */
export async function waitFor<T>(what: string, ask: () => T | Promise<T>) {
  const deadline = performance.now() + PATIENCE_MS;
  while (performance.now() < deadline) {
    const answer = await ask();
    if (answer) return answer;
    await sleep(50);
  }
  throw new Error(`Gave up waiting for ${what}.`);
}
