import { native } from '../../test/stand-ins/native-code';

import { File } from 'expo-file-system';

import { clipFiles } from './clip-files';
import { shareFile } from './share-sheet';

const { Asset, requestPermissionsAsync } = native.ExpoMediaLibraryNext;
requestPermissionsAsync.mockResolvedValue({ granted: true });

function download(fileName, { signal } = new AbortController()) {
  return clipFiles.download('https://api.example.com/clips/1.mp4', fileName, signal);
}

test('a clip is downloaded under the name that its receiver will see', async () => {
  const file = new File(await download('deadlift-140kg.mp4'));

  expect([file.name, file.exists]).toEqual(['deadlift-140kg.mp4', true]);
});

test('only the latest clip stays on the phone', async () => {
  const first = await download('first.mp4');

  await download('second.mp4');

  expect(new File(first).exists).toBe(false);
});

test('saving asks only for leave to add to the library', async () => {
  expect(await clipFiles.saveToLibrary('file:///clip.mp4')).toBe('saved');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
  expect(Asset.create).toHaveBeenCalledWith('file:///clip.mp4');
});

test('nothing is saved where the lifter refuses', async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });

  expect(await clipFiles.saveToLibrary('file:///clip.mp4')).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});

test('the share sheet is told that a clip is a video', async () => {
  await shareFile('file:///clip.mp4', 'mp4');

  expect(native.ExpoSharing.shareAsync).toHaveBeenCalledWith('file:///clip.mp4', {
    mimeType: 'video/mp4',
    UTI: 'public.mpeg-4',
  });
});
