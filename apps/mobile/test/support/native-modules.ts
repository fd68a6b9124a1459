// Libraries that features import directly, and whose native half Jest does not have.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  ...jest.requireActual('../stand-ins/bottom-sheet'),
}));

jest.mock('expo-video', () => jest.requireActual('../stand-ins/video-player'));

jest.mock('expo-crypto', () => {
  const { hash, randomUUID } = jest.requireActual('node:crypto');
  const digestStringAsync = async (algorithm, text) => hash(algorithm, text);
  return { ...jest.requireActual('expo-crypto'), digestStringAsync, randomUUID };
});

// The measuring half of FlashList's own jestSetup, whose other half breaks this version.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
}));
