import { format } from 'date-fns';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, EmptyState, Notice, NotLoaded, Section } from '@/components/ui';
import { useOnline } from '@/data/api/connectivity';
import type { BoardChoice, BoardState, DatedBoard } from '@/data/boards/use-board';
import { useProfile } from '@/data/profile/use-profile';

import { CATEGORY_NAMES, describePeriod, describeWayIn } from './board-wording';
import { Podium } from './podium';

/** The top three, or the reason that there is nobody to show. */
export function BoardTop({ state, choice }: { state: BoardState; choice: BoardChoice }): ReactNode {
  const isOnline = useOnline();
  const { board, error, refresh } = state;

  if (!board) {
    return <NotLoaded what="this board" error={error} retry={refresh} />;
  }
  return (
    <>
      {(error !== null || !isOnline) && (
        <Notice
          icon="cloud-offline-outline"
          title={isOnline ? 'This board could not be refreshed' : 'You are offline'}
          detail={`Last updated ${format(board.fetchedAt, "d MMM 'at' HH:mm")}`}
        />
      )}
      {board.rows.length > 0 ? <TopThree board={board} choice={choice} /> : <Nobody {...choice} />}
    </>
  );
}

function TopThree({ board, choice }: { board: DatedBoard; choice: BoardChoice }): ReactNode {
  const { category, period } = choice;
  const { unit } = useProfile();
  return (
    <Section title={CATEGORY_NAMES[category].full} aside={describePeriod(period, board.day)}>
      <Podium board={board} measure={{ category, unit }} />
    </Section>
  );
}

function Nobody({ category, period }: BoardChoice): ReactNode {
  return (
    <EmptyState
      icon="podium-outline"
      title="Nobody is ranked yet"
      detail={`${describeWayIn(category, period)} to take first place.`}
    >
      <Button
        label="New set"
        kind="secondary"
        icon="add"
        onPress={() => router.navigate('/new-set')}
      />
    </EmptyState>
  );
}
