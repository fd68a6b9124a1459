import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import type { OpenVideoFolder } from './video-folder';

declare global {
  /** React Native's form data also takes a file by its address, and reads it natively. */
  interface FormData {
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

export const videoFolder: OpenVideoFolder = (userId) => {
  const folder = new Directory(Paths.document, 'videos', userId);

  /** A thumbnail's name starts with its video's, so the two go together. */
  const removeWhere = (isUnwanted: (name: string) => boolean): Promise<void> =>
    new Promise((resolve) => {
      const entries = folder.exists ? folder.list() : [];
      for (const entry of entries) if (isUnwanted(entry.name)) entry.delete();
      resolve();
    });

  return {
    keep: async (uri) => {
      const file = new File(uri);
      const fileName = `${randomUUID()}${file.extension}`;
      folder.create({ intermediates: true, idempotent: true });
      await file.move(new File(folder, fileName));
      return fileName;
    },

    uriOf: (fileName) => Promise.resolve(new File(folder, fileName).uri),

    thumbnailOf: async (fileName) => {
      const thumbnail = new File(folder, `${fileName}.jpg`);
      if (!thumbnail.exists) {
        const { uri } = await getThumbnailAsync(new File(folder, fileName).uri, { quality: 0.7 });
        await new File(uri).move(thumbnail, { overwrite: true });
      }
      return thumbnail.uri;
    },

    formOf: (fileName) => {
      const file = new File(folder, fileName);
      if (!file.exists) return Promise.resolve(null);
      const form = new FormData();
      // Android wants a full type. The server reads the real one from the file.
      form.append('video', { uri: file.uri, name: fileName, type: 'video/mp4' });
      return Promise.resolve(form);
    },

    remove: (fileName) => removeWhere((name) => name.startsWith(fileName)),

    keepOnly: (fileNames) =>
      removeWhere((name) => !fileNames.some((fileName) => name.startsWith(fileName))),
  };
};
