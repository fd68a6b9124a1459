import { formatSet, VARIANT_NAMES, type Lift } from '@chalkline/shared';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge, EmptyState, Icon, Text, Touchable } from '@/components/ui';
import { useLog } from '@/data/log/use-log';
import { useProfile } from '@/data/profile/use-profile';
import { LiftThumbnail } from '@/features/lifts/lift-thumbnail';
import { videoMark } from '@/features/lifts/marks';
import { partnersOf } from '@/lib/compare/partners';
import type { FilmedSet } from '@/lib/filmed-set';
import { formatDay } from '@/lib/wording';
import { corner, space, usePalette } from '@/theme';

/** The first of its kind has a heading. */
interface Offer {
  heading: string | null;
  other: Lift;
}

/** "Compare with…": the likeliest sets first, then every other. */
export function ChooseSetScreen({ lift, report }: FilmedSet): ReactNode {
  const insets = useSafeAreaInsets();
  const { nearWeight, bestScored, others } = partnersOf(lift, useLog().lifts);
  const isBoth = nearWeight === bestScored;
  const offers = [
    ...offersOf(isBoth ? 'Last near this weight, and best scored' : 'Last near this weight', [
      nearWeight,
    ]),
    ...offersOf('Best scored', isBoth ? [] : [bestScored]),
    ...offersOf('Two reps of this set', report.reps.length > 1 ? [lift] : []),
    ...offersOf('Other filmed sets', others),
  ];

  if (offers.length === 0) {
    return (
      <EmptyState
        icon="git-compare"
        title="Nothing to compare yet"
        detail="Film another set, and the two will play side by side here."
      />
    );
  }
  return (
    <FlashList
      data={offers}
      keyExtractor={({ other }) => other.id}
      renderItem={({ item }) => <OfferRow liftId={lift.id} {...item} />}
      contentContainerStyle={{
        paddingHorizontal: space.lg,
        paddingBottom: insets.bottom + space.lg,
      }}
    />
  );
}

function offersOf(heading: string, lifts: (Lift | undefined)[]): Offer[] {
  return lifts.flatMap((other, index) =>
    other ? { heading: index === 0 ? heading : null, other } : [],
  );
}

function OfferRow({ liftId, heading, other }: Offer & { liftId: string }): ReactNode {
  const palette = usePalette();
  const set = formatSet(other, useProfile().unit);
  const day = formatDay(other.performedAt);
  const mark = videoMark(other);

  return (
    <>
      {heading !== null && (
        <Text variant="label" ink="neutral" role="heading" style={styles.heading}>
          {heading}
        </Text>
      )}
      <Touchable
        aria-label={[set, day, mark?.spoken ?? mark?.label].filter(Boolean).join(', ')}
        style={[styles.row, { backgroundColor: palette.card }]}
        onPress={() => router.navigate(`/lifts/${liftId}/compare/${other.id}`)}
      >
        <LiftThumbnail lift={other} style={styles.thumbnail} />
        <View style={styles.words}>
          <Text variant="strong">{set}</Text>
          <Text variant="small" ink="muted">
            {day}
            {other.variant !== 'conventional' && ` · ${VARIANT_NAMES[other.variant]}`}
          </Text>
        </View>
        {mark && <Badge {...mark} />}
        <Icon name="chevron-forward" ink="muted" size={18} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.xl },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginTop: space.sm,
    padding: space.md,
    borderRadius: corner.card,
  },
  thumbnail: { width: 56, height: 56, borderRadius: corner.small },
  words: { flex: 1 },
});
