import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';

/** Exported clips, on their way to the share sheet or the photo library. */
export interface ClipFiles {
  /** Fetches a clip into the cache, in place of the one before it, and gives its URI. */
  download: (url: string, fileName: string, signal: AbortSignal) => Promise<string>;
  saveToLibrary: (uri: string) => Promise<'saved' | 'denied'>;
  /** Removes the app's own copy of the last clip. */
  erase: () => Promise<void>;
}

const FOLDER = 'clips';
const WRITE_ONLY = true;

export const clipFiles: ClipFiles = {
  async download(url, fileName, signal) {
    await clipFiles.erase();
    const folder = new Directory(Paths.cache, FOLDER);
    folder.create();
    const file = await File.downloadFileAsync(url, new File(folder, fileName), { signal });
    return file.uri;
  },

  async saveToLibrary(uri) {
    const { granted } = await requestPermissionsAsync(WRITE_ONLY);
    if (!granted) return 'denied';
    await Asset.create(uri);
    return 'saved';
  },

  erase: () =>
    new Promise((resolve) => {
      const folder = new Directory(Paths.cache, FOLDER);
      if (folder.exists) folder.delete();
      resolve();
    }),
};
