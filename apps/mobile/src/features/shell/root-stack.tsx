import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { useSignInState } from '@/data/sign-in/sign-in-state';

/** Mounted once the fonts and the keychain have been read. */
export function RootStack(): ReactNode {
  const { account } = useSignInState();
  useEffect(() => SplashScreen.hide(), []);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={account !== null}>
        <Stack.Screen name="(account)" />
      </Stack.Protected>
      <Stack.Protected guard={account === null}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
