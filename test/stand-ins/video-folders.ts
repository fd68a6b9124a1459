import { Blob } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

/** A phone's kept videos. Each only points at its source, so that tests can share one file. */
export function createVideoFolders() {
  let files: { userId: string; name: string; uri: string }[] = [];

  function open(userId: string) {
    const find = (name) => files.find((file) => file.userId === userId && file.name === name);
    const removeWhere = async (isUnwanted) => {
      files = files.filter((file) => file.userId !== userId || !isUnwanted(file.name));
    };
    return {
      async keep(uri: string) {
        const name = `${randomUUID()}.mp4`;
        files.push({ userId, name, uri });
        return name;
      },
      async formOf(name: string) {
        if (!find(name)) return null;
        const bytes = await readFile(fileURLToPath(find(name).uri));
        const form = new FormData();
        form.append('video', new Blob([bytes], { type: 'video/mp4' }), name);
        return form;
      },
      uriOf: async (name: string) => find(name).uri,
      thumbnailOf: async (name: string) => `${find(name).uri}.jpg`,
      remove: (unwanted: string) => removeWhere((name) => name === unwanted),
      keepOnly: (wanted: string[]) => removeWhere((name) => !wanted.includes(name)),
    };
  }

  return Object.assign(open, { count: () => files.length });
}
