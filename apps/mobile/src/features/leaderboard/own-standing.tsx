import type { Board } from '@chalkline/shared';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui';
import type { BoardChoice } from '@/data/boards/use-board';
import { useProfile } from '@/data/profile/use-profile';
import { corner, HAIRLINE, space, usePalette } from '@/theme';

import { describeGap, describeWayIn } from './board-wording';
import { RankedRow } from './ranked-row';
import { useLargeText } from './use-large-text';

/** The lifter's own row, pinned below the board. */
export function OwnStanding({ board, choice }: { board: Board; choice: BoardChoice }): ReactNode {
  const palette = usePalette();
  const measure = { category: choice.category, unit: useProfile().unit };
  // In large text, a long name and the gap would leave little of the board in view.
  const isLargeText = useLargeText();
  const { me, rows } = board;

  if (!me) {
    const wayIn = describeWayIn(choice.category, choice.period);
    return (
      <Pinned>
        <Notice
          icon="podium-outline"
          title="You are not ranked yet"
          detail={`${wayIn} to join in.`}
        />
      </Pinned>
    );
  }
  return (
    <Pinned>
      <View style={[styles.row, { backgroundColor: palette.tint.accent }]}>
        {isLargeText ? (
          <RankedRow row={{ ...me, displayName: 'You' }} measure={measure} isOwn={false} />
        ) : (
          <RankedRow row={me} measure={measure} isOwn detail={describeGap(me, rows, measure)} />
        )}
      </View>
    </Pinned>
  );
}

function Pinned({ children }: PropsWithChildren): ReactNode {
  const palette = usePalette();
  return <View style={[styles.pinned, { borderColor: palette.divider }]}>{children}</View>;
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: space.lg, paddingVertical: space.sm, borderTopWidth: HAIRLINE },
  row: { borderRadius: corner.card },
});
