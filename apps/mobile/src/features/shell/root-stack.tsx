import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useSignInState } from '@/features/auth/sign-in-state';

export function RootStack(): ReactNode {
  const { account } = useSignInState();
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
