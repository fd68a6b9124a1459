import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space, usePalette } from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps extends Omit<ComponentProps<typeof Touchable>, 'children' | 'style'> {
  label: string;
  /** Drawn after the label. */
  icon?: IconName;
  highlighted?: boolean;
}

/** A small pill inside a full-sized touch target. */
export function Chip({ label, icon, highlighted = false, ...props }: ChipProps): ReactNode {
  const palette = usePalette();
  const ink = highlighted ? 'accent' : 'neutral';
  const colours = highlighted
    ? { backgroundColor: palette.tint.accent, borderColor: palette.accent }
    : { backgroundColor: palette.well, borderColor: palette.well };

  return (
    <Touchable aria-label={label} style={styles.target} {...props}>
      <View style={[styles.pill, colours]}>
        <Text variant="smallStrong" ink={ink} centred>
          {label}
        </Text>
        {icon && <Icon name={icon} ink={ink} size={14} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingVertical: space.xs },
  pill: {
    minWidth: 52,
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: corner.pill,
  },
});
