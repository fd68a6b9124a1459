import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette, type Ink, type Tone } from '@/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  ink?: Ink;
  size?: number;
}

/** Decoration: the text or control around an icon says what it means. */
export function Icon({ name, ink = 'text', size = 20 }: IconProps): ReactNode {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={palette[ink]} />;
}

interface TintedIconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function TintedIcon({ name, tone = 'accent', size = 36 }: TintedIconProps): ReactNode {
  const palette = usePalette();
  const tile = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View style={[styles.tile, tile, { backgroundColor: palette.tint[tone] }]}>
      <Icon name={name} ink={tone} size={size * 0.52} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
