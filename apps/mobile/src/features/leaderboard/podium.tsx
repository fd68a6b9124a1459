import { formatSet, type Board, type BoardRow } from '@chalkline/shared';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { corner, space, usePalette, type Palette } from '@/theme';

import { Avatar } from './avatar';
import type { Measure } from './board-wording';
import { RowFrame, type BoardRowProps } from './row-frame';
import { RowValue, VerifiedMark } from './row-value';

/** From left to right, each with how far it stands below the winner's. */
const STEPS = [
  { rank: 2, drop: 36 },
  { rank: 1, drop: 0 },
  { rank: 3, drop: 52 },
];

interface PodiumProps {
  board: Board;
  measure: Measure;
  onPressRival: (row: BoardRow) => void;
}

export function Podium({ board: { rows, me }, measure, onPressRival }: PodiumProps): ReactNode {
  function placeAt(rank: number): ReactNode {
    const row = rows.find((ranked) => ranked.rank === rank);
    // A place with someone ranked below it is taken, by a lifter that the viewer has hidden.
    if (!row) return <EmptyPlace rank={rank} isTaken={rows.some((other) => other.rank > rank)} />;
    if (rank !== me?.rank) return <Winner row={row} measure={measure} onPress={onPressRival} />;
    return <Winner row={row} measure={measure} isOwn />;
  }

  return (
    <View style={styles.podium}>
      {STEPS.map(({ rank, drop }) => (
        <View
          key={rank}
          style={[rank === 1 ? styles.firstPlace : styles.place, { marginTop: drop }]}
        >
          {placeAt(rank)}
        </View>
      ))}
    </View>
  );
}

function Winner(props: BoardRowProps): ReactNode {
  const { row, measure, isOwn = false } = props;
  const palette = usePalette();
  const leads = row.rank === 1;
  return (
    <RowFrame {...props} style={styles.fill}>
      <View style={styles.portrait}>
        <Avatar name={row.displayName} size={leads ? 'leader' : 'podium'} isOwn={isOwn} />
        {row.verified && (
          <View style={[styles.mark, { backgroundColor: stepColour(row.rank, palette) }]}>
            <VerifiedMark />
          </View>
        )}
      </View>
      <Step rank={row.rank}>
        <Text variant="small" ink={isOwn ? 'accent' : 'neutral'} centred>
          {row.displayName}
        </Text>
        <RowValue row={row} measure={measure} variant={leads ? 'heading' : 'strong'} />
        {row.set && (
          <Text variant="caption" ink="neutral" centred>
            {formatSet(row.set, measure.unit)}
          </Text>
        )}
      </Step>
    </RowFrame>
  );
}

function EmptyPlace({ rank, isTaken }: { rank: number; isTaken: boolean }): ReactNode {
  return (
    <View aria-hidden style={styles.fill}>
      <View style={styles.portrait}>
        <Avatar name="?" size="podium" isOwn={false} />
      </View>
      <Step rank={rank}>
        <Text variant="small" ink="muted" centred>
          {isTaken ? 'Hidden' : 'Still open'}
        </Text>
      </Step>
    </View>
  );
}

function Step({ rank, children }: PropsWithChildren<{ rank: number }>): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.step, { backgroundColor: stepColour(rank, palette) }]}>
      <View>{children}</View>
      <Text
        variant={rank === 1 ? 'title' : 'heading'}
        ink={rank === 1 ? 'accent' : 'muted'}
        centred
      >
        {rank}
      </Text>
    </View>
  );
}

function stepColour(rank: number, palette: Palette): string {
  return rank === 1 ? palette.tint.accent : palette.card;
}

const styles = StyleSheet.create({
  podium: { flexDirection: 'row', gap: space.xs, paddingTop: space.sm },
  place: { flex: 1 },
  firstPlace: { flex: 1.25 },
  fill: { flexGrow: 1 },
  portrait: { zIndex: 1, alignSelf: 'center', marginBottom: -space.xl },
  mark: {
    position: 'absolute',
    right: -space.sm,
    bottom: -space.xs,
    padding: space.xs,
    borderRadius: corner.pill,
  },
  step: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.xs,
    paddingTop: space.xxl,
    paddingBottom: space.sm,
    borderRadius: corner.card,
  },
});
