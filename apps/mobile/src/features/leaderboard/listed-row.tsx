import type { Board, BoardRow } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui';
import { corner, space, usePalette } from '@/theme';

import type { Measure } from './board-wording';
import { PODIUM_PLACES } from './podium';
import { RankedRow } from './ranked-row';

interface ListedRowProps {
  row: BoardRow;
  board: Board;
  measure: Measure;
}

/** A row below the podium. The list draws rows one by one, and together they make a card. */
export function ListedRow({ row, board, measure }: ListedRowProps): ReactNode {
  const palette = usePalette();
  const isOwn = row.rank === board.me?.rank;
  const isFirst = row.rank === PODIUM_PLACES + 1;
  return (
    <View
      style={[
        { backgroundColor: isOwn ? palette.tint.accent : palette.card },
        isFirst && styles.firstRow,
        row.rank === board.rows.length && styles.lastRow,
      ]}
    >
      {!isFirst && <Divider />}
      <RankedRow row={row} measure={measure} isOwn={isOwn} />
    </View>
  );
}

const styles = StyleSheet.create({
  firstRow: {
    marginTop: space.md,
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
  },
  lastRow: { borderBottomLeftRadius: corner.card, borderBottomRightRadius: corner.card },
});
