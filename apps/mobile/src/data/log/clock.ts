export interface Clock {
  now: () => number;
  /** Runs `action` after a wait. Returns how to call it off. */
  after: (ms: number, action: () => void) => () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after: (ms, action) => {
    const timer = setTimeout(action, ms);
    return () => clearTimeout(timer);
  },
};
