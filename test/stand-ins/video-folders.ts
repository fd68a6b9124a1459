import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { fileURLToPath } from 'node:url';

import type { VideoFolder } from '../../apps/mobile/src/device/video-folder';

/** A phone's kept videos. Each only points at its source, so that tests can share one file. */
export function createVideoFolders() {
  let files: { userId: string; name: string; uri: string }[] = [];

  function open(userId: string): VideoFolder {
    const uriOf = (name: string) =>
      files.find((file) => file.userId === userId && file.name === name)?.uri;
    const removeWhere = async (isUnwanted: (name: string) => boolean) => {
      files = files.filter((file) => file.userId !== userId || !isUnwanted(file.name));
    };
    return {
      async keep(uri) {
        const name = `${randomUUID()}.mp4`;
        files.push({ userId, name, uri });
        return name;
      },
      async formOf(name) {
        const uri = uriOf(name);
        if (!uri) return null;
        const form = new FormData();
        form.append('video', await openAsBlob(fileURLToPath(uri)), name);
        return form;
      },
      uriOf: async (name) => String(uriOf(name)),
      thumbnailOf: async (name) => `${uriOf(name)}.jpg`,
      remove: (unwanted) => removeWhere((name) => name === unwanted),
      keepOnly: (wanted) => removeWhere((name) => !wanted.includes(name)),
    };
  }

  return Object.assign(open, {
    count: () => files.length,
    add: (file: (typeof files)[number]) => files.push(file),
  });
}
