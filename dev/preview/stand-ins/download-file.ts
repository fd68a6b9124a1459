import type { ShareFile } from '@/device/share-sheet';

export const downloadFile: ShareFile = (uri, type) => {
  const link = document.createElement('a');
  link.href = uri;
  link.download = `chalkline.${type}`;
  link.click();
  return Promise.resolve();
};
