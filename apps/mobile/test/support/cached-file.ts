import { File, Paths } from 'expo-file-system';

/** A file in the app's cache, where the camera and the system's pickers leave theirs. */
export function aCachedFile(path: string, content: string | Uint8Array = 'frames') {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}
