import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

export interface PickedFile {
  name: string;
  size: number;
  arrayBuffer: () => Promise<ArrayBuffer>;
}

/** Files go in and out as bytes: read as text, one that is not UTF-8 would be garbled unnoticed. */
export interface CsvFiles {
  /** Opens the system's file picker. Null if the lifter backs out. */
  pick: () => Promise<PickedFile | null>;
  /** Writes a temporary file for the share sheet, and gives its URI. */
  write: (name: string, bytes: ArrayBuffer) => string;
  /** Removes the app's own copies of the files that were picked or written. */
  erase: () => Promise<void>;
}

/** On Android a CSV's type depends on the app that saved it, and any type left out is greyed. */
const CSV_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

/** In the cache: where the picker puts its copies, and where exports go. */
const PICKED_FOLDER = 'DocumentPicker';
const WRITTEN_FOLDER = 'exports';

export const csvFiles: CsvFiles = {
  async pick() {
    const asset = (await getDocumentAsync({ type: CSV_TYPES })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, size: file.size, arrayBuffer: () => file.arrayBuffer() };
  },

  write(name, bytes) {
    const file = new File(Paths.cache, WRITTEN_FOLDER, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(new Uint8Array(bytes));
    return file.uri;
  },

  erase: () =>
    new Promise((resolve) => {
      const folders = [PICKED_FOLDER, WRITTEN_FOLDER].map(
        (name) => new Directory(Paths.cache, name),
      );
      for (const folder of folders) if (folder.exists) folder.delete();
      resolve();
    }),
};
