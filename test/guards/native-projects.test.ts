import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { execa } from 'execa';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { PHONE_APP, readBundleId } from '../../dev/expo';

const folder = await mkdtemp(join(tmpdir(), 'chalkline-native-'));
afterAll(() => rm(folder, { recursive: true }));

// Expo generates both projects from a copy of the app, so a developer's own are left alone.
beforeAll(async () => {
  for (const name of ['package.json', 'app.config.ts', 'assets']) {
    await cp(new URL(name, PHONE_APP), join(folder, name), { recursive: true });
  }
  await symlink(resolve('node_modules'), join(folder, 'node_modules'));
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  await execa({ cwd: folder, preferLocal: true, env })`expo prebuild --no-install`;
});

const read = (path) => readFile(join(folder, path), 'utf8');

async function findIn(path, pattern) {
  return [...(await read(path)).matchAll(pattern)].map(([, found]) => found).sort();
}

describe('the iOS project', () => {
  test('declares a scene, without which iOS 27 ends the app at launch', async () => {
    expect(await read('ios/Chalkline/Info.plist')).toMatch(
      /UIApplicationSceneManifest.*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/s,
    );
  });

  test('leaves its window to the scene', async () => {
    const appDelegate = await read('ios/Chalkline/AppDelegate.swift');

    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('UIWindow(frame:');
  });

  test('has the identifier that the development server expects', async () => {
    const identifiers = await findIn(
      'ios/Chalkline.xcodeproj/project.pbxproj',
      /PRODUCT_BUNDLE_IDENTIFIER = "?([^";]+)/g,
    );

    expect(new Set(identifiers)).toEqual(new Set([readBundleId()]));
  });

  test('is entitled to sign in with Apple', async () => {
    expect(await read('ios/Chalkline/Chalkline.entitlements')).toContain('applesignin');
  });

  test('can ask for the camera, photos and the local network, and nothing else', async () => {
    expect(await findIn('ios/Chalkline/Info.plist', /NS(\w+)UsageDescription/g)).toEqual([
      'Camera',
      'LocalNetwork',
      'PhotoLibrary',
      'PhotoLibraryAdd',
    ]);
  });

  test('names what is collected in its privacy manifest', async () => {
    const collected = await findIn(
      'ios/Chalkline/PrivacyInfo.xcprivacy',
      /<string>NSPrivacyCollectedDataType(?!Purpose)(\w+)/g,
    );

    expect(collected).toEqual(
      expect.arrayContaining(['CrashData', 'EmailAddress', 'Fitness', 'Name', 'PhotosorVideos']),
    );
  });
});

test('the Android project drops the permissions that its libraries would add', async () => {
  const removed = await findIn(
    'android/app/src/main/AndroidManifest.xml',
    /android\.permission\.(\w+)"[^>]*tools:node="remove"/g,
  );

  expect(removed).toEqual([
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_VISUAL_USER_SELECTED',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});
