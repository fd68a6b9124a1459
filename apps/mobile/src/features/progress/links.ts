import type { Href } from 'expo-router';

import type { DaySpan } from '@/lib/progress';

/** The way from a chart's mark to the sets behind it. */
export interface SetsLink {
  label: string;
  href: Href;
}

export function linkToSet(liftId: string): SetsLink {
  return { label: 'Open this set', href: `/lifts/${liftId}` };
}

export function linkToDays({ from, to }: DaySpan): SetsLink {
  return { label: 'Open these sets', href: { pathname: '/sessions', params: { from, to } } };
}
