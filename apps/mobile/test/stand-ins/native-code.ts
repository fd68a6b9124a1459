// Stands in for the Swift and Kotlin of the libraries that src/device uses, so that their own
// JavaScript runs. Import it before them. Files are expo-file-system's own in-memory stand-in.
import { NativeModules } from 'react-native';

export const nativeCameraView = { record: jest.fn(), stopRecording: jest.fn() };

export const nativeAudioPlayer = { seekTo: jest.fn(), play: jest.fn() };

/** jest-expo knows a native class by its methods, and makes a plain function of one with none. */
function nativeClass(methods, statics = {}) {
  function NativeClass() {}
  Object.assign(NativeClass.prototype, methods);
  return Object.assign(NativeClass, statics);
}

export const native = {
  ExpoAppleAuthentication: { requestAsync: jest.fn(), formatFullName: jest.fn() },
  ExpoAudio: {
    AudioPlayer: nativeClass(nativeAudioPlayer),
    AudioRecorder: jest.fn(),
    setAudioModeAsync: jest.fn(),
  },
  ExpoCamera: {
    getCameraPermissionsAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
    ViewPrototypes: { ExpoCamera: nativeCameraView },
  },
  ExpoDocumentPicker: { getDocumentAsync: jest.fn() },
  ExpoHaptics: { notificationAsync: jest.fn() },
  ExpoKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
  ExpoMediaLibraryNext: {
    Asset: nativeClass({ delete: jest.fn() }, { create: jest.fn() }),
    Album: jest.fn(),
    Query: jest.fn(),
    requestPermissionsAsync: jest.fn(),
  },
  ExpoNetwork: { getNetworkStateAsync: jest.fn(), addListener: jest.fn() },
  ExpoSecureStore: {
    getValueWithKeyAsync: jest.fn(),
    setValueWithKeyAsync: jest.fn(),
    deleteValueWithKeyAsync: jest.fn(),
  },
  ExpoSharing: { shareAsync: jest.fn() },
  ExpoVideoThumbnails: { getThumbnail: jest.fn() },
  ExponentImagePicker: {
    launchImageLibraryAsync: jest.fn(),
    getMediaLibraryPermissionsAsync: jest.fn(),
  },
  RNCDatePicker: { open: jest.fn(), dismiss: jest.fn() },
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
  RNViewShot: { captureRef: jest.fn() },
};

// Expo's libraries look for their native code in the first, and the others in the second.
Object.assign(globalThis.expo.modules, native);
for (const [name, value] of Object.entries(native)) {
  Object.defineProperty(NativeModules, name, { value });
}

beforeEach(() => jest.clearAllMocks());
