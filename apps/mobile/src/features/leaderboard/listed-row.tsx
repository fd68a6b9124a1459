import type { Board, BoardRow } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui';
import { corner, space, usePalette } from '@/theme';

import type { RowItem } from './board-items';
import { describeGap, type Measure } from './board-wording';
import { RankedRow } from './ranked-row';

interface ListedRowProps {
  item: RowItem;
  board: Board;
  measure: Measure;
  onPressRival: (row: BoardRow) => void;
}

export function ListedRow({ item, board, measure, onPressRival }: ListedRowProps): ReactNode {
  const palette = usePalette();
  const { row, isFirst, isLast } = item;
  const isOwn = row.rank === board.me?.rank;
  return (
    <View
      style={[
        { backgroundColor: isOwn ? palette.tint.accent : palette.card },
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
      ]}
    >
      {!isFirst && <Divider />}
      {isOwn ? (
        <RankedRow row={row} measure={measure} isOwn gap={describeGap(row, board.rows, measure)} />
      ) : (
        <RankedRow row={row} measure={measure} onPress={onPressRival} />
      )}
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
