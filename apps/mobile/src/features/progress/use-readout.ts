import { useState } from 'react';

import type { Cursor } from '@/components/charts/cursor';

import type { SetsLink } from './links';

/** One figure in words, as the top of a card shows it. */
export interface Reading {
  value: string;
  unit: string;
  detail: string;
  link?: SetsLink;
}

export interface Readout {
  reading: Reading;
  cursor: Cursor;
  reset: () => void;
}

/** Reads the mark that was touched, or else the card's current figure. New marks start afresh. */
export function useReadout<T>(
  marks: T[],
  describe: (mark: T) => Reading,
  current: Reading,
): Readout {
  const [pick, setPick] = useState<{ marks: T[]; index: number } | null>(null);
  const index = pick?.marks === marks ? pick.index : null;
  const picked = index === null ? undefined : marks[index];
  const reading = picked === undefined ? current : describe(picked);

  function moveTo(next: number): void {
    if (next !== index) setPick({ marks, index: next });
  }

  const spoken = `${reading.value} ${reading.unit}, ${reading.detail}`;
  return { reading, cursor: { index, moveTo, spoken }, reset: () => setPick(null) };
}
