import type { BoardRow } from '@chalkline/shared';
import { useState, type ReactNode } from 'react';

import { TabScreen } from '@/components/ui';
import { useBoard, type BoardChoice } from '@/data/boards/use-board';
import { useSanctions } from '@/data/boards/use-moderation';
import { useProfile } from '@/data/profile/use-profile';
import { useToday } from '@/hooks/use-today';

import { BoardList } from './board-list';
import { BoardPicker } from './board-picker';
import { BoardStatus } from './board-status';
import { CappedNotice } from './capped-notice';
import { EmptyBoard } from './empty-board';
import { JoinNotice } from './join-notice';
import { PinnedWayIn } from './pinned';
import { RivalSheet } from './rival-sheet';
import { SanctionNotices } from './sanction-notices';
import { useUnrankedAdvice } from './use-unranked-advice';

const FIRST_CHOICE: BoardChoice = { category: 'heaviest', period: 'week', verifiedOnly: false };

export function LeaderboardScreen(): ReactNode {
  const { unit, leaderboardOptIn } = useProfile();
  const today = useToday();
  const [choice, setChoice] = useState(FIRST_CHOICE);
  const [rival, setRival] = useState<BoardRow | null>(null);
  const state = useBoard(choice);
  const { capped, wayIn } = useUnrankedAdvice(choice);
  const isRemoved = useSanctions().some(({ kind }) => kind === 'lifter-removed');

  const { board } = state;
  const measure = { category: choice.category, unit };
  const canBeRanked = leaderboardOptIn && !isRemoved;
  const isEmpty = board?.rows.length === 0;
  const needsWayIn = canBeRanked && board?.me === null && !isEmpty && !capped;

  return (
    <TabScreen title="Leaderboard">
      <BoardList board={board} measure={measure} onRefresh={state.refresh} onPressRival={setRival}>
        <BoardPicker choice={choice} day={board?.day ?? today} onChange={setChoice} />
        <SanctionNotices />
        {!leaderboardOptIn && !isRemoved && <JoinNotice />}
        {canBeRanked && capped && <CappedNotice {...capped} />}
        <BoardStatus {...state} />
        {isEmpty && <EmptyBoard wayIn={canBeRanked ? wayIn : null} />}
      </BoardList>
      {needsWayIn && <PinnedWayIn wayIn={wayIn} />}
      {board && rival && (
        <RivalSheet
          row={rival}
          board={{ ...choice, periodKey: board.periodKey }}
          onClose={() => setRival(null)}
        />
      )}
    </TabScreen>
  );
}
