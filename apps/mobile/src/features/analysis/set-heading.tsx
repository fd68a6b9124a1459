import { formatSet, VARIANT_NAMES, type Lift } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { useProfile } from '@/data/profile/use-profile';
import { formatDay } from '@/lib/wording';

/** Names a set: its day over its weight and reps. */
export function SetHeading({ lift, size }: { lift: Lift; size: 'title' | 'strong' }): ReactNode {
  const { unit } = useProfile();
  return (
    <View accessible role="heading" style={styles.heading}>
      <Text variant="label" ink="muted">
        {formatDay(lift.performedAt)}
        {lift.variant !== 'conventional' && ` · ${VARIANT_NAMES[lift.variant]}`}
      </Text>
      {/* A long set wraps before its sign, not after it. */}
      <Text variant={size}>{formatSet(lift, unit).replace('× ', '×\u00A0')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexShrink: 1 },
});
