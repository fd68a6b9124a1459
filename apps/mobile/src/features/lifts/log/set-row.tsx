import { formatSet, formatWeight, VARIANT_NAMES, type Unit } from '@chalkline/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Icon, Text, Touchable } from '@/components/ui';
import { reasonOf, type LoggedLift } from '@/data/log/logged-lift';
import { topSetOf } from '@/lib/sessions';
import { countOf, setDetails } from '@/lib/wording';
import { corner, space } from '@/theme';

import { LiftThumbnail } from '../lift-thumbnail';
import { marksOf } from '../marks';

interface SetRowProps {
  /** Its number among the day's working sets, or W for a warm-up. */
  place: string;
  lift: LoggedLift;
  holdsRecord: boolean;
  unit: Unit;
}

export function SetRow({ place, lift, holdsRecord, unit }: SetRowProps): ReactNode {
  const set = formatSet(lift, unit);
  const marks = marksOf(lift, holdsRecord);
  const refusal = lift.unsent?.refusal;
  const remark = refusal ? reasonOf(refusal) : lift.note;
  const variant = lift.variant === 'conventional' ? null : VARIANT_NAMES[lift.variant];
  const subtitle = [variant, remark].filter(Boolean).join(' · ');
  const spoken = [
    set,
    ...setDetails(lift),
    ...marks.map((mark) => mark.spoken ?? mark.label),
    remark,
  ];

  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      style={styles.row}
      onPress={() => router.navigate(`/lifts/${lift.id}`)}
    >
      <Text variant="small" ink="muted" style={styles.place}>
        {place}
      </Text>
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="strong">
            {set}
            {lift.rpe !== null && <Text variant="small" ink="muted">{`  @\u00A0${lift.rpe}`}</Text>}
          </Text>
          <View style={styles.marks}>
            {marks.map((mark) => (
              <Badge key={mark.label} {...mark} />
            ))}
          </View>
        </View>
        {subtitle !== '' && (
          <Text variant="small" ink={refusal ? 'danger' : 'muted'} numberOfLines={refusal ? 3 : 1}>
            {subtitle}
          </Text>
        )}
      </View>
      {lift.status === 'analysed' ? (
        <LiftThumbnail key={lift.id} lift={lift} style={styles.thumbnail} />
      ) : (
        <Icon name="chevron-forward" ink="muted" size={16} />
      )}
    </Touchable>
  );
}

interface WarmUpsRowProps {
  sets: LoggedLift[];
  unit: Unit;
  isUnfolded: boolean;
  onPress: () => void;
}

/** Stands for a session's warm-ups, and folds or unfolds them. */
export function WarmUpsRow({ sets, unit, isUnfolded, onPress }: WarmUpsRowProps): ReactNode {
  const label = `${countOf(sets.length, 'warm-up')} to ${formatWeight(topSetOf(sets).weightKg, unit)}`;
  return (
    <Touchable aria-label={label} aria-expanded={isUnfolded} style={styles.row} onPress={onPress}>
      <Icon name="flame-outline" ink="muted" size={16} />
      <Text variant="small" ink="muted" style={styles.body}>
        {label}
      </Text>
      <Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} ink="muted" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  place: { flexShrink: 0, minWidth: space.lg },
  thumbnail: { width: 44, height: 52, marginVertical: -space.xs, borderRadius: corner.small },
  body: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  marks: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
