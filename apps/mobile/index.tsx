// First, as in Expo Router's own entry point: it sets up error overlays in development.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { Chalkline } from '@/chalkline';
import { phone } from '@/device/phone';

// The root stack hides the splash, once the fonts and the keychain have been read.
void preventAutoHideAsync();

registerRootComponent(() => <Chalkline device={phone} />);
