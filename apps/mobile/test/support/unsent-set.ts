import { screen } from '@testing-library/react-native';

import { fillIn, press } from './actions';
import { openApp } from './app';
import { signUpLifter } from './server';
import { leaveUploadProgress } from './sets';

/** Leaves the app offline on Log, with 140 kg × 5 on the server and a filmed 150 kg set unsent. */
export async function openWithUnsentSet() {
  const lifter = await signUpLifter();
  await lifter.saveLift({ weightKg: 140, reps: 5 });
  const { device } = await openApp({ lifter });
  await screen.findByRole('button', { name: /140 kg × 5/ });

  device.network.goOffline();
  await press('New set');
  await fillIn('Weight (kg)', '150');
  await press('Upload');
  await press('Save and analyse');
  await leaveUploadProgress();
  return { lifter, device };
}
