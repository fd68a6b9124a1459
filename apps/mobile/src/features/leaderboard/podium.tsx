import type { Board, BoardRow } from '@chalkline/shared';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup, Text } from '@/components/ui';
import { corner, space, usePalette, type Palette } from '@/theme';

import { Avatar } from './avatar';
import { speakRow, type Measure } from './board-wording';
import { RankedRow } from './ranked-row';
import { RowValue, VerifiedMark } from './row-value';
import { useLargeText } from './use-large-text';

/** From left to right, each with how far it stands below the winner's. */
const STEPS = [
  { rank: 2, drop: 36 },
  { rank: 1, drop: 0 },
  { rank: 3, drop: 52 },
];

export const PODIUM_PLACES = STEPS.length;

export function Podium({ board, measure }: { board: Board; measure: Measure }): ReactNode {
  const ownRank = board.me?.rank;

  if (useLargeText()) {
    return (
      <RowGroup>
        {board.rows.slice(0, PODIUM_PLACES).map((row) => (
          <RankedRow key={row.rank} row={row} measure={measure} isOwn={row.rank === ownRank} />
        ))}
      </RowGroup>
    );
  }

  return (
    <View style={styles.podium}>
      {STEPS.map(({ rank, drop }) => {
        const row = board.rows[rank - 1];
        return (
          <View
            key={rank}
            style={[rank === 1 ? styles.firstPlace : styles.place, { marginTop: drop }]}
          >
            {row ? (
              <Winner row={row} measure={measure} isOwn={rank === ownRank} />
            ) : (
              <OpenPlace rank={rank} />
            )}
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
    <View accessible aria-label={speakRow(row, measure, isOwn)} style={styles.fill}>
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
        <RowValue value={row.value} measure={measure} variant={leads ? 'heading' : 'strong'} />
      </Step>
    </View>
  );
}

function OpenPlace({ rank }: { rank: number }): ReactNode {
  return (
    <View aria-hidden style={styles.fill}>
      <View style={styles.portrait}>
        <Avatar name="?" size="podium" isOwn={false} />
      </View>
      <Step rank={rank}>
        <Text variant="small" ink="muted" centred>
          Still open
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
  podium: { flexDirection: 'row', gap: space.xs },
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
