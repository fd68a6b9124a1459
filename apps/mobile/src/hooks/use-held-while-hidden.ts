import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** A value that stands still while its screen is out of sight, so that a hidden tab does no work. */
export function useHeldWhileHidden<T>(value: T): T {
  const isFocused = useIsFocused();
  const [held, setHeld] = useState(value);
  if (isFocused && held !== value) setHeld(value);
  return isFocused ? value : held;
}
