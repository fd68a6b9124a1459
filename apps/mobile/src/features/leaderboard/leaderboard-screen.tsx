import type { BoardRow } from '@chalkline/shared';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { Divider, TabScreen } from '@/components/ui';
import { useProfile } from '@/features/profile/use-profile';
import { corner, space, usePalette } from '@/theme';

import type { BoardChoice } from './board-cache';
import { BoardPicker } from './board-picker';
import { BoardRules } from './board-rules';
import { BoardTop } from './board-top';
import { JoinNotice } from './join-notice';
import { OwnStanding } from './own-standing';
import { PODIUM_PLACES } from './podium';
import { RankedRow } from './ranked-row';
import { useBoard } from './use-board';

export function LeaderboardScreen(): ReactNode {
  const palette = usePalette();
  const { unit, leaderboardOptIn } = useProfile();
  const [choice, setChoice] = useState<BoardChoice>({ category: 'heaviest', period: 'week' });
  const [isPulled, setPulled] = useState(false);
  const state = useBoard(choice);
  const { board } = state;
  const hasRows = board !== null && board.rows.length > 0;

  function pull(): void {
    setPulled(true);
    void state.refresh().finally(() => setPulled(false));
  }

  function renderRow({ item: row, index }: { item: BoardRow; index: number }): ReactElement {
    const isOwn = row.rank === board?.me?.rank;
    return (
      <View
        style={[
          { backgroundColor: isOwn ? palette.tint.accent : palette.card },
          index === 0 && styles.firstRow,
          row.rank === board?.rows.length && styles.lastRow,
        ]}
      >
        {index > 0 && <Divider />}
        <RankedRow row={row} measure={{ category: choice.category, unit }} isOwn={isOwn} />
      </View>
    );
  }

  return (
    <TabScreen title="Leaderboard">
      <FlashList
        data={board?.rows.slice(PODIUM_PLACES)}
        renderItem={renderRow}
        keyExtractor={(row) => String(row.rank)}
        // Left on, a notice that appears above the rows would push the picker off the screen.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        refreshControl={
          <RefreshControl refreshing={isPulled} onRefresh={pull} tintColor={palette.accent} />
        }
        ListHeaderComponent={
          <View style={styles.header}>
            <BoardPicker choice={choice} onChange={setChoice} />
            {!leaderboardOptIn && <JoinNotice />}
            <BoardTop state={state} choice={choice} />
          </View>
        }
        ListFooterComponent={hasRows ? <BoardRules unit={unit} /> : null}
      />
      {hasRows && leaderboardOptIn && <OwnStanding board={board} choice={choice} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xl },
  header: { gap: space.sm },
  firstRow: {
    marginTop: space.md,
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
  },
  lastRow: { borderBottomLeftRadius: corner.card, borderBottomRightRadius: corner.card },
});
