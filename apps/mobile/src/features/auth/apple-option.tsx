import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Divider, Text, useAttempt } from '@/components/ui';
import { useSignIn } from '@/data/sign-in/use-sign-in';
import type { AppleId } from '@/device/apple-sign-in';
import { space } from '@/theme';

/** Apple asks that its button be no smaller than the other ways to sign in. */
const BUTTON_HEIGHT = 52;

export function AppleOption({ appleId }: { appleId: AppleId }): ReactNode {
  const signIn = useSignIn();
  const { busy, attempt } = useAttempt('Apple sign-in did not finish', async () => {
    const credential = await appleId.authorise();
    if (credential) await signIn.withApple(credential);
  });

  return (
    <>
      {busy ? (
        <Button label="Signing in" kind="secondary" busy onPress={attempt} />
      ) : (
        <appleId.Button height={BUTTON_HEIGHT} onPress={attempt} />
      )}
      <View style={styles.or}>
        <Divider style={styles.rule} />
        <Text variant="small" ink="muted">
          or
        </Text>
        <Divider style={styles.rule} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  or: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  rule: { flex: 1 },
});
