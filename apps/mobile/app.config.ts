import type { ExpoConfig } from 'expo/config';

/** Replace it with an identifier of your own. The development server reads it from here. */
const APP_ID = 'app.chalkline';

/** The theme's two canvases, so that the splash gives way to the first screen with no flash. */
const CANVAS = { dark: '#000000', light: '#F4F4F2' };

const CAMERA_REASON =
  'Chalkline films your set so that it can score your form. No sound is recorded.';
const LIBRARY_REASON = 'Chalkline opens the video you choose so that it can score your form.';
const SAVING_REASON = 'Chalkline saves your clips and share cards to your photos.';

/** In Apple's terms. The server's privacy page says the same in the lifter's. */
const COLLECTED_DATA = [
  { type: 'EmailAddress', isLinkedToAccount: true },
  { type: 'Name', isLinkedToAccount: true },
  { type: 'UserID', isLinkedToAccount: true },
  { type: 'Fitness', isLinkedToAccount: true }, // Sets and form scores.
  { type: 'Health', isLinkedToAccount: true }, // Bodyweight.
  { type: 'PhotosorVideos', isLinkedToAccount: true },
  { type: 'OtherUserContent', isLinkedToAccount: true }, // Notes and reports.
  { type: 'CrashData', isLinkedToAccount: false },
  { type: 'OtherDiagnosticData', isLinkedToAccount: false }, // Failed calls.
  { type: 'DeviceID', isLinkedToAccount: false }, // Bugsnag's random id for the phone.
];

const config: ExpoConfig = {
  name: 'Chalkline',
  slug: 'chalkline',
  scheme: 'chalkline',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    usesAppleSignIn: true,
    // The only encryption is the system's HTTPS and keychain.
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // HTTPS only, but for a development server on the same network.
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    },
    // React Native adds the system APIs that each library uses, when the pods are installed.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA.map(({ type, isLinkedToAccount }) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: isLinkedToAccount,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: CANVAS.dark,
    },
    // Expo's template and libraries ask for these. The system's pickers need none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  experiments: { typedRoutes: true },
  plugins: [
    // iOS 27 ends an app at launch unless it uses scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-router', { sitemap: false }],
    'expo-apple-authentication',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-image-picker', { photosPermission: LIBRARY_REASON, microphonePermission: false }],
    [
      'expo-media-library',
      {
        photosPermission: LIBRARY_REASON,
        savePhotosPermission: SAVING_REASON,
        granularPermissions: [],
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 120,
        backgroundColor: CANVAS.light,
        dark: { image: './assets/splash-dark.png', backgroundColor: CANVAS.dark },
      },
    ],
    '@react-native-community/datetimepicker',
  ],
};

/** A function, since Expo first loads this file before it knows that the build is a release. */
export default function checkedConfig(): ExpoConfig {
  const isRelease = process.env.NODE_ENV === 'production';
  // Both systems refuse plain HTTP in a release, so such a build could never reach its server.
  if (isRelease && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error(
      'A release build needs EXPO_PUBLIC_API_URL: the https:// address of its server.',
    );
  }
  return config;
}
