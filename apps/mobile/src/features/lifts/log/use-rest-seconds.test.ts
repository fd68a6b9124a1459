import { act, renderHook } from '@testing-library/react-native';

import { useRestSeconds } from './use-rest-seconds';

const NOON = new Date(2026, 4, 4, 12);

beforeEach(() => jest.useFakeTimers({ now: NOON }));
afterEach(() => jest.useRealTimers());

function restAfter(seconds, performedAt = '2026-05-04') {
  const { result } = renderHook(() =>
    useRestSeconds({ performedAt, createdAt: NOON.toISOString() }),
  );
  act(() => jest.advanceTimersByTime(seconds * 1000));
  return result.current;
}

test('the rest counts up from the last set', () => {
  expect(restAfter(134)).toBe(134);
});

test('after half an hour the lifter is no longer training', () => {
  expect(restAfter(30 * 60)).toBeNull();
});

test('a back-dated set starts no rest', () => {
  expect(restAfter(10, '2026-05-01')).toBeNull();
});
