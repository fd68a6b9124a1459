import { act, renderHook } from '@testing-library/react-native';

import { useRecording } from './use-recording';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startAfterTenSeconds() {
  const recorder = { record: jest.fn(() => new Promise<string>(() => {})), stop: jest.fn() };
  const { result } = renderHook(() => useRecording({ current: recorder }, jest.fn()));
  act(() => result.current.start(10));
  return { recorder, result };
}

function pass(seconds: number) {
  for (let second = 0; second < seconds; second++) act(() => jest.advanceTimersByTime(1000));
}

test('nothing is recorded during the start delay', () => {
  const { recorder } = startAfterTenSeconds();

  pass(9);

  expect(recorder.record).not.toHaveBeenCalled();
});

test('the whole minute is left once the start delay is over', () => {
  const { recorder, result } = startAfterTenSeconds();

  pass(10);

  expect(recorder.record).toHaveBeenCalledTimes(1);
  expect(result.current).toMatchObject({ phase: 'recording', secondsLeft: 60 });
});

test('a cancelled countdown records nothing', () => {
  const { recorder, result } = startAfterTenSeconds();

  act(() => result.current.stop());
  pass(20);

  expect(recorder.record).not.toHaveBeenCalled();
});
