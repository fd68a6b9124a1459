import { act, renderHook } from '@testing-library/react-native';

import { useToday } from './use-today';

afterEach(() => jest.useRealTimers());

test('today moves on at midnight', () => {
  jest.useFakeTimers({ now: new Date('2027-01-03T23:59:30') });
  const { result } = renderHook(useToday);

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toBe('2027-01-04');
});
