import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { TOUCH_TARGET } from '@/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that is tapped: large enough for a thumb, and dimmed while held. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
