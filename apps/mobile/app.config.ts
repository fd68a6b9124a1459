import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Chalkline',
  slug: 'chalkline',
  scheme: 'chalkline',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  plugins: ['expo-router'],
};

export default config;
