import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { corner, usePalette } from '@/theme';

const SIZES = {
  row: { diameter: 36, variant: 'smallStrong' },
  podium: { diameter: 52, variant: 'strong' },
  leader: { diameter: 64, variant: 'heading' },
} as const;

interface AvatarProps {
  name: string;
  size: keyof typeof SIZES;
  isOwn: boolean;
}

/** A lifter's initials. The viewer's own are in the accent colour. */
export function Avatar({ name, size, isOwn }: AvatarProps): ReactNode {
  const palette = usePalette();
  const { diameter, variant } = SIZES[size];
  const fill = isOwn ? palette.action : palette.well;
  const ring = size === 'leader' && !isOwn ? palette.accent : fill;
  return (
    <View
      style={[
        styles.disc,
        { width: diameter, height: diameter, backgroundColor: fill, borderColor: ring },
      ]}
    >
      <Text variant={variant} ink={isOwn ? 'onAction' : 'neutral'} allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

function initialsOf(name: string): string {
  const words = name.split(/[\s_.]+/).slice(0, 2);
  return words.map((word) => Array.from(word.toUpperCase())[0]).join('');
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: corner.pill,
  },
});
