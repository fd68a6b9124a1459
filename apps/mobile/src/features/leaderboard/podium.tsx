import type { Board, BoardRow } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { corner, space, usePalette } from '@/theme';

import { Avatar } from './avatar';
import { speakRow, type Measure } from './board-wording';
import { RankedRow } from './ranked-row';
import { RowValue, VerifiedMark } from './row-value';
import { useLargeText } from './use-large-text';

/** From left to right. */
const STEPS = [
  { rank: 2, height: 52 },
  { rank: 1, height: 72 },
  { rank: 3, height: 40 },
];

export const PODIUM_PLACES = STEPS.length;

export function Podium({ board, measure }: { board: Board; measure: Measure }): ReactNode {
  const ownRank = board.me?.rank;

  if (useLargeText()) {
    return board.rows
      .slice(0, PODIUM_PLACES)
      .map((row) => (
        <RankedRow key={row.rank} row={row} measure={measure} isOwn={row.rank === ownRank} />
      ));
  }

  return (
    <View style={styles.podium}>
      {STEPS.map(({ rank, height }) => {
        const row = board.rows[rank - 1];
        return (
          <View key={rank} style={[styles.place, rank === 1 && styles.firstPlace]}>
            {row ? <Winner row={row} measure={measure} isOwn={rank === ownRank} /> : <OpenPlace />}
            <Step rank={rank} height={height} />
          </View>
        );
      })}
    </View>
  );
}

interface WinnerProps {
  row: BoardRow;
  measure: Measure;
  isOwn: boolean;
}

function Winner({ row, measure, isOwn }: WinnerProps): ReactNode {
  const palette = usePalette();
  const leads = row.rank === 1;
  return (
    <View accessible aria-label={speakRow(row, measure, isOwn)}>
      <View style={styles.portrait}>
        <Avatar name={row.displayName} size={leads ? 'leader' : 'podium'} isOwn={isOwn} />
        {row.verified && (
          <View style={[styles.mark, { backgroundColor: palette.card }]}>
            <VerifiedMark />
          </View>
        )}
      </View>
      <Text variant="small" ink={isOwn ? 'accent' : 'neutral'} centred>
        {row.displayName}
      </Text>
      <RowValue value={row.value} measure={measure} variant={leads ? 'heading' : 'strong'} />
    </View>
  );
}

function OpenPlace(): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <View style={[styles.portrait, styles.vacant, { borderColor: palette.outline }]} />
      <Text variant="small" ink="muted" centred>
        Open
      </Text>
    </View>
  );
}

function Step({ rank, height }: { rank: number; height: number }): ReactNode {
  const palette = usePalette();
  const tone = rank === 1 ? 'accent' : 'neutral';
  return (
    <View aria-hidden style={[styles.step, { height, backgroundColor: palette.tint[tone] }]}>
      <Text variant={rank === 1 ? 'title' : 'heading'} ink={tone} allowFontScaling={false}>
        {rank}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingTop: space.lg,
  },
  place: { flex: 1, gap: space.sm },
  firstPlace: { flex: 1.25 },
  portrait: { alignSelf: 'center', marginBottom: space.xs },
  mark: {
    position: 'absolute',
    right: -space.sm,
    bottom: -space.xs,
    padding: space.xs,
    borderRadius: corner.pill,
  },
  vacant: { width: 48, height: 48, borderWidth: 1, borderStyle: 'dashed', borderRadius: 24 },
  step: {
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: corner.small,
    borderTopRightRadius: corner.small,
  },
});
