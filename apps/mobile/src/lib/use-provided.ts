import { use, type Context } from 'react';

/** Reads a context that has no sensible default, and names it where its provider is missing. */
export function useProvided<T>(context: Context<T | null>, name: string): T {
  const value = use(context);
  if (value === null) throw new Error(`No ${name} is provided above this component.`);
  return value;
}
