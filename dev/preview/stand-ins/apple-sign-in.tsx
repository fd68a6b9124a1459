import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import type { AppleButtonProps, AppleId } from '@/device/apple-sign-in';
import { corner, space, usePalette } from '@/theme';

/** Holds the place of Apple's button, so that Sign-in is laid out as on an iPhone. */
export const appleId: AppleId = {
  Button,
  authorise: () => {
    window.alert('Sign in with Apple needs an iPhone. In the preview, use an e-mail code.');
    return Promise.resolve(null);
  },
};

function Button({ height, onPress }: AppleButtonProps): ReactNode {
  const { text, canvas } = usePalette();
  return (
    <Touchable onPress={onPress} style={[styles.button, { height, backgroundColor: text }]}>
      <Ionicons aria-hidden name="logo-apple" size={20} color={canvas} />
      <Text variant="strong" style={{ color: canvas }}>
        Continue with Apple
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: corner.card,
  },
});
