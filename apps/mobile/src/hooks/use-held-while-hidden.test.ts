import { renderHook } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';

import { useHeldWhileHidden } from './use-held-while-hidden';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

function changedWhileHidden() {
  jest.mocked(useIsFocused).mockReturnValue(true);
  const hook = renderHook(useHeldWhileHidden, { initialProps: 'first' });
  hook.rerender('last seen');
  jest.mocked(useIsFocused).mockReturnValue(false);
  hook.rerender('latest');
  return hook;
}

test('a hidden screen keeps the value that it last showed', () => {
  expect(changedWhileHidden().result.current).toBe('last seen');
});

test('a screen catches up as it is shown again', () => {
  const { result, rerender } = changedWhileHidden();

  jest.mocked(useIsFocused).mockReturnValue(true);
  rerender('latest');

  expect(result.current).toBe('latest');
});
