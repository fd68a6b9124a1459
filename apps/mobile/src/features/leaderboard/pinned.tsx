import type { BoardRow } from '@chalkline/shared';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice, Text } from '@/components/ui';
import { corner, HAIRLINE, space, usePalette } from '@/theme';

import { describeGap, type Measure } from './board-wording';
import { RankedRow } from './ranked-row';
import { useLargeText } from './use-large-text';

interface PinnedOwnRowProps {
  me: BoardRow;
  rows: BoardRow[];
  measure: Measure;
}

export function PinnedOwnRow({ me, rows, measure }: PinnedOwnRowProps): ReactNode {
  const palette = usePalette();
  // In large text, the name, the set and the gap would leave little of the board in view.
  const isBrief = useLargeText();
  return (
    <Pinned>
      <View style={[styles.row, { backgroundColor: palette.tint.accent }]}>
        {isBrief ? (
          <RankedRow row={{ ...me, displayName: 'You', set: null }} measure={measure} />
        ) : (
          <RankedRow row={me} measure={measure} isOwn gap={describeGap(me, rows, measure)} />
        )}
      </View>
    </Pinned>
  );
}

export function PinnedWayIn({ wayIn }: { wayIn: string }): ReactNode {
  const advice = `${wayIn} to join in.`;
  const isBrief = useLargeText();
  return (
    <Pinned>
      {isBrief ? (
        <Text variant="caption" ink="neutral" centred>
          {advice}
        </Text>
      ) : (
        <Notice icon="podium-outline" title="You are not ranked yet" detail={advice} />
      )}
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
