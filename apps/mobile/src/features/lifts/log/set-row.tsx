import { formatSet, type Unit } from '@chalkline/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Icon, Text, Touchable } from '@/components/ui';
import { reasonOf, type LoggedLift } from '@/data/log/logged-lift';
import { space } from '@/theme';

import { marksOf } from '../marks';

interface SetRowProps {
  /** Its place in the session. */
  number: number;
  lift: LoggedLift;
  holdsRecord: boolean;
  unit: Unit;
}

export function SetRow({ number, lift, holdsRecord, unit }: SetRowProps): ReactNode {
  const set = formatSet(lift, unit);
  const marks = marksOf(lift, holdsRecord);
  const refusal = lift.unsent?.refusal;
  const remark = refusal ? reasonOf(refusal) : lift.note;
  const spoken = [set, ...marks.map((mark) => mark.spoken ?? mark.label), remark];

  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      style={styles.row}
      onPress={() => router.navigate(`/lifts/${lift.id}`)}
    >
      <Text variant="small" ink="muted" style={styles.number}>
        {number}
      </Text>
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="strong">{set}</Text>
          <View style={styles.marks}>
            {marks.map((mark) => (
              <Badge key={mark.label} {...mark} />
            ))}
          </View>
        </View>
        {Boolean(remark) && (
          <Text variant="small" ink={refusal ? 'danger' : 'muted'} numberOfLines={refusal ? 3 : 1}>
            {remark}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" ink="muted" size={16} />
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
  number: { flexShrink: 0, minWidth: space.md },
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
