import type { BoardRow } from '@chalkline/shared';
import { partition } from 'es-toolkit';

export const PODIUM_PLACES = 3;

/** Rows are drawn one by one, and the first and last round the corners of their card. */
export interface RowItem {
  kind: 'row';
  row: BoardRow;
  isFirst: boolean;
  isLast: boolean;
}

export type BoardItem = RowItem | { kind: 'podium'; rows: BoardRow[] };

/** Without a podium, the top three are set apart in a card of their own. */
export function boardItemsOf(rows: BoardRow[], { hasPodium }: { hasPodium: boolean }): BoardItem[] {
  const [top, rest] = partition(rows, (row) => row.rank <= PODIUM_PLACES);
  if (hasPodium && top.length > 0) return [{ kind: 'podium', rows: top }, ...asCard(rest)];
  return [...asCard(top), ...asCard(rest)];
}

export function rowsOf(item: BoardItem): BoardRow[] {
  return item.kind === 'podium' ? item.rows : [item.row];
}

function asCard(rows: BoardRow[]): RowItem[] {
  return rows.map((row, index) => ({
    kind: 'row',
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
}
