import { native } from '../../test/stand-ins/native-code';

import { randomUUID } from 'node:crypto';

import { File } from 'expo-file-system';

import { aCachedFile } from '../../test/support/cached-file';
import { videoFolder } from './video-files';

const { getThumbnail } = native.ExpoVideoThumbnails;
getThumbnail.mockImplementation(async () => ({ uri: aCachedFile('thumbnail.jpg').uri }));

async function keepVideo(folder = videoFolder(randomUUID())) {
  const fileName = await folder.keep(aCachedFile('Camera/take.mov').uri);
  return { folder, fileName, file: new File(await folder.uriOf(fileName)) };
}

test('a kept video leaves the cache, which the system may clear', async () => {
  const { file } = await keepVideo();

  expect(file.uri).toMatch(/\/document\/videos\/.*\.mov$/);
  expect(await file.text()).toBe('frames');
});

test('a thumbnail is made once', async () => {
  const { folder, fileName } = await keepVideo();
  const first = await folder.thumbnailOf(fileName);

  expect(await folder.thumbnailOf(fileName)).toBe(first);
  expect(getThumbnail).toHaveBeenCalledTimes(1);
});

test('an upload names its file by address, with the full type that Android needs', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  const { folder, fileName, file } = await keepVideo();

  await folder.formOf(fileName);

  expect(append).toHaveBeenCalledWith('video', {
    uri: file.uri,
    name: fileName,
    type: 'video/mp4',
  });
});

test('a video that is gone has nothing to upload', async () => {
  expect(await videoFolder('sam').formOf('gone.mov')).toBeNull();
});

test('removing a video removes its thumbnail', async () => {
  const { folder, fileName, file } = await keepVideo();
  const thumbnail = new File(await folder.thumbnailOf(fileName));

  await folder.remove(fileName);

  expect([file.exists, thumbnail.exists]).toEqual([false, false]);
});

test('tidying spares the videos that are named', async () => {
  const wanted = await keepVideo();
  const unwanted = await keepVideo(wanted.folder);

  await wanted.folder.keepOnly([wanted.fileName]);

  expect([wanted.file.exists, unwanted.file.exists]).toEqual([true, false]);
});

test("tidying spares another account's videos", async () => {
  const { file } = await keepVideo();

  await videoFolder('kim').keepOnly([]);

  expect(file.exists).toBe(true);
});
