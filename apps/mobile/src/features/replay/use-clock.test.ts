import { renderHook } from '@testing-library/react-native';

import { useClock } from './use-clock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function secondsAfter(ms, { rate }) {
  const clock = renderHook(() => useClock(0)).result.current;
  clock.set(5, rate);
  jest.advanceTimersByTime(ms);
  return clock.seconds.get();
}

test("the clock runs on between the player's reports", () => {
  expect(secondsAfter(200, { rate: 1 })).toBeCloseTo(5.2, 1);
});

test('at quarter speed the clock runs a quarter as fast', () => {
  expect(secondsAfter(800, { rate: 0.25 })).toBeCloseTo(5.2, 1);
});

test('the clock stands still while the video does', () => {
  expect(secondsAfter(1000, { rate: 0 })).toBe(5);
});

test('the clock soon stops when the reports do', () => {
  expect(secondsAfter(5000, { rate: 1 })).toBeCloseTo(5.3);
});
