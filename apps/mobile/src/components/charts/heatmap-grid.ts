import { clamp } from 'es-toolkit';

import { DAYS_IN_WEEK } from '@/lib/progress';

export const CELL = 15;
const CELL_CORNER = 4;

const GAP = 3;
const PITCH = CELL + GAP;
const MONTH_ROW = 20;

export const GRID_HEIGHT = MONTH_ROW + DAYS_IN_WEEK * PITCH;

export function gridWidth(cells: number): number {
  return GAP + Math.ceil(cells / DAYS_IN_WEEK) * PITCH;
}

/** A cell's top left corner. Days run down a column, and weeks across. */
export function cellOrigin(index: number): { x: number; y: number } {
  return {
    x: GAP + Math.floor(index / DAYS_IN_WEEK) * PITCH,
    y: MONTH_ROW + (index % DAYS_IN_WEEK) * PITCH,
  };
}

export function cellAt(touch: { x: number; y: number }, cells: number): number {
  const week = Math.max(0, Math.floor((touch.x - GAP) / PITCH));
  const weekday = clamp(Math.floor((touch.y - MONTH_ROW) / PITCH), 0, DAYS_IN_WEEK - 1);
  return Math.min(week * DAYS_IN_WEEK + weekday, cells - 1);
}

/** A cell as path data, so that a year is four native views and not 364. */
export function cellPath(index: number): string {
  const { x, y } = cellOrigin(index);
  const r = CELL_CORNER;
  const side = CELL - 2 * r;
  const turn = `a${r},${r} 0 0 1 `;
  return (
    `M${x + r},${y}h${side}${turn}${r},${r}v${side}${turn}${-r},${r}` +
    `h${-side}${turn}${-r},${-r}v${-side}${turn}${r},${-r}z`
  );
}
