import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { corner, space, usePalette, type Ink, type Palette } from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type ButtonKind = 'main' | 'secondary' | 'quiet' | 'danger';

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: ButtonKind;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'main',
  icon,
  busy = false,
  disabled = false,
  style,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { fill, ink } = buttonColours(palette)[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: fill }, style]}
    >
      {busy && <ActivityIndicator color={palette[ink]} />}
      {icon && !busy && <Icon name={icon} ink={ink} />}
      <Text variant="strong" ink={ink} centred>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'busy'> {
  icon: IconName;
}

/** A round button whose label is only spoken. */
export function IconButton({
  label,
  icon,
  kind = 'quiet',
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { fill, ink } = buttonColours(usePalette())[kind];
  return (
    <Touchable
      aria-label={label}
      style={[styles.round, { backgroundColor: fill }, style]}
      {...props}
    >
      <Icon name={icon} ink={ink} size={24} />
    </Touchable>
  );
}

function buttonColours(palette: Palette): Record<ButtonKind, { fill: string; ink: Ink }> {
  return {
    main: { fill: palette.action, ink: 'onAction' },
    secondary: { fill: palette.well, ink: 'text' },
    quiet: { fill: 'transparent', ink: 'accent' },
    danger: { fill: palette.tint.danger, ink: 'danger' },
  };
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.card,
  },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill },
});
