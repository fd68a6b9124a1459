import { act, renderHook } from '@testing-library/react-native';

import { useRecording } from './use-recording';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startAfterTenSeconds() {
  const recorder = { record: jest.fn(() => new Promise((resolve) => (recorder.stop = resolve))) };
  const beeps = [];
  const beep = (name) => beeps.push(name);
  const { result } = renderHook(() => useRecording({ current: recorder }, jest.fn(), beep));
  act(() => result.current.start(10));
  return { recorder, result, beeps };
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

test('a countdown beeps as it begins, on its last five seconds, and at the start', () => {
  const { beeps } = startAfterTenSeconds();

  pass(10);

  expect(beeps).toEqual([...Array(6).fill('tick'), 'start']);
});

test.each([
  [54, 0],
  [60, 5],
])('after %i s of recording, %i of its seconds have been beeped', (seconds, count) => {
  const { beeps } = startAfterTenSeconds();
  pass(10);
  beeps.length = 0;

  pass(seconds);

  expect(beeps).toHaveLength(count);
});

test('the end of a recording has a beep of its own', async () => {
  const { beeps, result } = startAfterTenSeconds();
  pass(10);

  await act(async () => result.current.stop());

  expect(beeps.at(-1)).toBe('end');
});
