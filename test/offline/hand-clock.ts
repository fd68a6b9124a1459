/** A clock that moves only when a test moves it. */
export class HandClock {
  private nowMs = Date.now();
  private readonly timers = new Set<{ dueMs: number; action: () => void }>();

  now = () => this.nowMs;

  after = (ms: number, action: () => void) => {
    const timer = { dueMs: this.nowMs + ms, action };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  advance(ms: number) {
    this.nowMs += ms;
    for (const timer of [...this.timers]) {
      if (timer.dueMs <= this.nowMs && this.timers.delete(timer)) timer.action();
    }
  }
}
