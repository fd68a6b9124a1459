import type { Board, BoardRow } from '@chalkline/shared';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useScrollToTop } from 'expo-router';
import { useRef, useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { space, usePalette } from '@/theme';

import { boardItemsOf, rowsOf, type BoardItem } from './board-items';
import { BoardRules } from './board-rules';
import type { Measure } from './board-wording';
import { ListedRow } from './listed-row';
import { PinnedOwnRow } from './pinned';
import { Podium } from './podium';
import { useLargeText } from './use-large-text';

const IN_VIEW = { itemVisiblePercentThreshold: 50, minimumViewTime: 0 };

interface BoardListProps {
  board: Board | null;
  measure: Measure;
  onRefresh: () => Promise<unknown>;
  onPressRival: (row: BoardRow) => void;
}

/** The rows, below the children. The lifter's own is pinned whenever it is out of view. */
export function BoardList({
  board,
  measure,
  onRefresh,
  onPressRival,
  children,
}: PropsWithChildren<BoardListProps>): ReactNode {
  const palette = usePalette();
  const pull = useMutation({ mutationFn: onRefresh });
  const list = useRef<FlashListRef<BoardItem>>(null);
  useScrollToTop(list);

  const items = boardItemsOf(board?.rows ?? [], { hasPodium: !useLargeText() });
  const ownIndex = items.findIndex((item) =>
    rowsOf(item).some((row) => row.rank === board?.me?.rank),
  );
  const [indexesInView, setIndexesInView] = useState<(number | null)[]>([]);

  function renderItem({ item }: { item: BoardItem }): ReactElement | null {
    if (!board) return null;
    const shared = { board, measure, onPressRival };
    return item.kind === 'podium' ? <Podium {...shared} /> : <ListedRow item={item} {...shared} />;
  }

  return (
    <>
      <FlashList
        ref={list}
        data={items}
        renderItem={renderItem}
        getItemType={(item) => item.kind}
        keyExtractor={(item) => (item.kind === 'row' ? String(item.row.rank) : item.kind)}
        viewabilityConfig={IN_VIEW}
        onViewableItemsChanged={({ viewableItems }) =>
          setIndexesInView(viewableItems.map(({ index }) => index))
        }
        // Left on, a notice that appears above the rows would push the picker off the screen.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        refreshControl={
          <RefreshControl
            refreshing={pull.isPending}
            onRefresh={() => pull.mutate()}
            tintColor={palette.muted}
          />
        }
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        ListFooterComponent={board && <BoardRules unit={measure.unit} />}
      />
      {board?.me && !indexesInView.includes(ownIndex) && (
        <PinnedOwnRow me={board.me} rows={board.rows} measure={measure} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xl },
  header: { gap: space.md },
});
