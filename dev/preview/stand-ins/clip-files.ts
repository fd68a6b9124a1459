import type { ClipFiles } from '@/device/clip-files';

import { downloadFile } from './download-file';

export const clipFiles: ClipFiles = {
  download: async (url, _, signal) =>
    URL.createObjectURL(await (await fetch(url, { signal })).blob()),
  saveToLibrary: (uri) => downloadFile(uri, 'mp4').then(() => 'saved'),
  erase: () => Promise.resolve(),
};
