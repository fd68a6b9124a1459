import { native } from '../../test/stand-ins/native-code';

import { VideoExportPreset } from 'expo-image-picker';

import { aCachedFile } from '../../test/support/cached-file';
import { pickVideo } from './video-library';

const { launchImageLibraryAsync, getMediaLibraryPermissionsAsync } = native.ExponentImagePicker;

function pick(asset = {}) {
  const { uri } = aCachedFile('ImagePicker/set.mp4', new Uint8Array(2048));
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri, ...asset }] });
  return pickVideo();
}

function failToPick(status) {
  launchImageLibraryAsync.mockRejectedValue(new Error('Failed'));
  getMediaLibraryPermissionsAsync.mockResolvedValue({ status });
  return pickVideo();
}

test('the picker offers videos only, and exports them at 720p', async () => {
  await pick();

  expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
    mediaTypes: ['videos'],
    videoExportPreset: VideoExportPreset.H264_1280x720,
  });
});

test('a picked video has its size in bytes and its length in seconds', async () => {
  expect(await pick({ duration: 12_500 })).toMatchObject({ bytes: 2048, durationSeconds: 12.5 });
});

test('a length that the system does not give is unknown', async () => {
  expect(await pick({ duration: null })).toMatchObject({ durationSeconds: null });
});

test('backing out of the picker is no failure', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickVideo()).toBe('cancelled');
});

test('a picker that fails for want of access says so', async () => {
  expect(await failToPick('denied')).toBe('denied');
});

test('any other failure of the picker is passed on', async () => {
  await expect(failToPick('undetermined')).rejects.toThrow('Failed');
});
