import { screen, waitFor } from '@testing-library/react-native';

import { openAnalysis, press } from '../support';

const CLIP = /^POST .*\/clip$/;
const MADE = { url: 'https://api.example.com/clip.mp4', expiresAt: '2030-01-01T00:00:00Z' };
const FILE = 'file:///chalkline-2025-04-01.mp4';

async function openClip(...replies) {
  const { device } = await openAnalysis();
  for (const [status, body] of replies) device.network.answerNext(CLIP, status, body);
  await press('Send video');
  return device;
}

test('a clip shows its progress, and then goes to the share sheet', async () => {
  const device = await openClip([202, { percent: 40 }], [200, MADE]);
  await screen.findByRole('progressbar', { name: 'Making your clip', value: { now: 40 } });

  await press('Share');

  await waitFor(() => expect(device.shareFile).toHaveBeenCalledWith(FILE, 'mp4'));
});

test('the plain clip is one of its own', async () => {
  const url = 'https://api.example.com/plain.mp4';
  const device = await openClip([200, MADE], [200, { ...MADE, url }]);
  await screen.findByRole('button', { name: 'Share', disabled: false });

  await press('Plain', 'radio');

  await waitFor(() => expect(device.clipFiles.download.mock.lastCall[0]).toBe(url));
});

test('a clip is saved to the photo library', async () => {
  const device = await openClip([200, MADE]);

  await press('Save');

  expect(await screen.findByText('Saved to your photos')).toBeOnTheScreen();
  expect(device.clipFiles.saveToLibrary).toHaveBeenCalledWith(FILE);
});

test('a refused photo library leads to Settings', async () => {
  const device = await openClip([200, MADE]);
  device.clipFiles.saveToLibrary.mockResolvedValueOnce('denied');

  await press('Save');
  await press('Open Settings');

  expect(device.openSettings).toHaveBeenCalled();
});

test('a clip that failed says why, and can be made again', async () => {
  await openClip([503, { message: 'The disk is full.' }], [200, MADE]);
  await screen.findByText('The disk is full.');

  await press('Try again');

  expect(await screen.findByRole('button', { name: 'Share', disabled: false })).toBeVisible();
});
