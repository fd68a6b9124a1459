import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space, usePalette, type Tone } from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface BadgeProps {
  label: string;
  /** What a screen reader says, where the label is too terse. */
  spoken?: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, spoken = label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: palette.tint[tone] }]}>
      {icon && <Icon name={icon} ink={tone} size={14} />}
      <Text aria-label={spoken} variant="smallStrong" ink={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: corner.pill,
  },
});
