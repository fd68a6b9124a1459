import type { BoardRow } from '@chalkline/shared';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { TabScreen } from '@/components/ui';
import { useBoard, type BoardChoice } from '@/data/boards/use-board';
import { useProfile } from '@/data/profile/use-profile';
import { space, usePalette } from '@/theme';

import { BoardPicker } from './board-picker';
import { BoardRules } from './board-rules';
import { BoardTop } from './board-top';
import { JoinNotice } from './join-notice';
import { ListedRow } from './listed-row';
import { OwnStanding } from './own-standing';
import { PODIUM_PLACES } from './podium';

export function LeaderboardScreen(): ReactNode {
  const palette = usePalette();
  const { unit, leaderboardOptIn } = useProfile();
  const [choice, setChoice] = useState<BoardChoice>({ category: 'heaviest', period: 'week' });
  const state = useBoard(choice);
  const { board } = state;
  const hasRows = board !== null && board.rows.length > 0;
  const pull = useMutation({ mutationFn: state.refresh });
  const list = useRef<FlashListRef<BoardRow>>(null);
  useScrollToTop(list);

  return (
    <TabScreen title="Leaderboard">
      <FlashList
        ref={list}
        data={board?.rows.slice(PODIUM_PLACES)}
        renderItem={({ item }) =>
          board && (
            <ListedRow row={item} board={board} measure={{ category: choice.category, unit }} />
          )
        }
        keyExtractor={(row) => String(row.rank)}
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
  header: { gap: space.md },
});
