import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { hideToast, LoadingState } from '@/components/ui';
import { useProfileQuery } from '@/data/profile/use-profile';
import { typeface } from '@/theme';

import { AccountError } from './account-error';

const HEADER: NativeStackNavigationOptions = {
  headerTitleAlign: 'center',
  headerTitleStyle: { fontFamily: typeface.semibold, fontSize: 18 },
  headerBackButtonDisplayMode: 'minimal',
  headerShadowVisible: false,
};

/** From iOS 26 a swipe anywhere goes back, which would fight a video's scrubber. */
const SCRUBBED: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };

/** Setup until there is a profile, then the tabs and the screens that open above them. */
export function AccountStack(): ReactNode {
  const { data: profile, error, refetch } = useProfileQuery();
  // A toast about this account's sets must not outlive its sign-in.
  useEffect(() => hideToast, []);

  if (profile === undefined) {
    if (!error) return <LoadingState label="Loading your account" />;
    return <AccountError error={error} onRetry={() => void refetch()} />;
  }

  return (
    <Stack screenOptions={HEADER}>
      <Stack.Protected guard={profile !== null}>
        <Stack.Screen name="(tabs)" options={{ headerShown: false, title: 'Chalkline' }} />
        <Stack.Screen name="new-set" options={{ title: 'New Set' }} />
        <Stack.Screen name="lifts/[id]/index" options={{ title: 'Set' }} />
        <Stack.Screen name="lifts/[id]/edit" options={{ title: 'Edit Set' }} />
        <Stack.Screen name="lifts/[id]/upload" options={{ title: 'Your Video' }} />
        <Stack.Screen name="lifts/[id]/analysis" options={{ title: 'Analysis', ...SCRUBBED }} />
        <Stack.Screen name="lifts/[id]/study" options={{ headerShown: false, ...SCRUBBED }} />
        <Stack.Screen name="lifts/[id]/compare/index" options={{ title: 'Compare With' }} />
        <Stack.Screen
          name="lifts/[id]/compare/[otherId]"
          options={{ title: 'Compare', ...SCRUBBED }}
        />
        <Stack.Screen name="lifts/[id]/clip" options={{ title: 'Send Video' }} />
        <Stack.Screen name="lifts/[id]/share" options={{ title: 'Share Card' }} />
        <Stack.Screen name="records" options={{ title: 'Records' }} />
        <Stack.Screen name="sessions" options={{ title: 'Sets' }} />
        <Stack.Screen name="import" options={{ title: 'Import History' }} />
        <Stack.Screen name="profile/name" options={{ title: 'Name' }} />
        <Stack.Screen name="profile/bodyweight" options={{ title: 'Bodyweight' }} />
        <Stack.Screen name="profile/hidden" options={{ title: 'Hidden Lifters' }} />
        <Stack.Screen name="profile/delete" options={{ title: 'Delete Account' }} />
      </Stack.Protected>
      <Stack.Protected guard={profile === null}>
        <Stack.Screen name="setup" options={{ headerShown: false }} />
      </Stack.Protected>
    </Stack>
  );
}
