import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';

/** Exported clips, on their way to the share sheet or the photo library. */
export interface ClipFiles {
  /** Fetches a clip into the cache, in place of the one before it, and gives its URI. */
  download: (url: string, fileName: string, signal: AbortSignal) => Promise<string>;
  saveToLibrary: (uri: string) => Promise<'saved' | 'denied'>;
}

const WRITE_ONLY = true;

export const clipFiles: ClipFiles = {
  async download(url, fileName, signal) {
    const folder = new Directory(Paths.cache, 'clips');
    if (folder.exists) folder.delete();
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
};
