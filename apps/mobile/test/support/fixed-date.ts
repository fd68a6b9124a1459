/** Screens wait on a real server, so everything but `Date` stays real. */
const TIMERS = [
  ...['setTimeout', 'setInterval', 'setImmediate', 'requestAnimationFrame', 'requestIdleCallback'],
  ...['clearTimeout', 'clearInterval', 'clearImmediate', 'cancelAnimationFrame'],
  ...['cancelIdleCallback', 'nextTick', 'queueMicrotask', 'hrtime', 'performance'],
];

/** Starts each test of the file at noon of this day, on the phone's clock. */
export function fixToday(day: string) {
  const now = new Date(`${day}T12:00`);
  beforeEach(() => void jest.useFakeTimers({ now, advanceTimers: true, doNotFake: TIMERS }));
  afterEach(() => void jest.useRealTimers());
}
