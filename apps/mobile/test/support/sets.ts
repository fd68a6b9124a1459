import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { fillIn, press } from './actions';
import { openApp } from './app';
import { signUpLifter } from './server';

/** Opens Log for a new lifter who has saved these lifts, and waits until it has loaded. */
export async function openLog(lifts = [], profile = {}) {
  const lifter = await signUpLifter(profile);
  for (const lift of lifts) await lifter.saveLift(lift);
  const { device } = await openApp({ lifter });
  await screen.findByText(lifts.length > 0 ? 'Best estimated 1RM' : 'No lifts yet');
  return { lifter, device };
}

export async function enterSet(weight: string, reps: string) {
  await press('New set');
  await fillIn(/^Weight/, weight);
  await fillIn('Reps', reps);
}

export async function saveSet(weight: string, reps: string) {
  await enterSet(weight, reps);
  await press('Save set');
  await screen.findByRole('button', { name: 'New set' });
}

/** Saves 140 × 5 with a video from the library, which leads to Upload Progress. */
export async function saveFilmedSet() {
  await enterSet('140', '5');
  await press('Upload');
  await press('Save and analyse');
}

export async function leaveUploadProgress() {
  await screen.findByText(/^You can leave this screen/);
  router.dismissTo('/');
}

/** On the camera, films until Preview. */
export async function record() {
  await press('Start recording');
  await press('Stop recording');
}

/** A set's row in Log. Its name is the set, then its marks. */
export function findRow(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

export function expectOnServer(lifter, lifts: object[]) {
  return waitFor(async () => expect(await lifter.readLog()).toMatchObject(lifts));
}

/** Leaves the phone with its profile, and as if it had never fetched the log. */
export async function forgetLog(device) {
  const keyOfLog = async () =>
    (await device.cache.getAllKeys()).find((key) => key.endsWith('["lifts"]'));
  await waitFor(async () => expect(await keyOfLog()).toBeDefined());
  await device.cache.removeItem(await keyOfLog());
}
