import type { OpenVideoFolder } from '@/device/video-folder';

/** Keeps videos in the browser's private file system, so that they outlive a reload. */
export const videoFolder: OpenVideoFolder = (userId) => {
  const folder = navigator.storage
    .getDirectory()
    .then((root) => root.getDirectoryHandle(userId, { create: true }));
  const read = async (fileName: string): Promise<File> =>
    (await (await folder).getFileHandle(fileName)).getFile();
  const uriOf = async (fileName: string): Promise<string> =>
    URL.createObjectURL(await read(fileName));
  const remove = async (fileName: string): Promise<void> => (await folder).removeEntry(fileName);

  return {
    uriOf,
    remove,
    keep: async (uri) => {
      const fileName = `${crypto.randomUUID()}.mp4`;
      const file = await (await folder).getFileHandle(fileName, { create: true });
      await (await fetch(uri)).body?.pipeTo(await file.createWritable());
      return fileName;
    },
    thumbnailOf: async (fileName) => firstFrame(await loadVideo(await uriOf(fileName))),
    formOf: (fileName) => read(fileName).then(asForm, () => null),
    keepOnly: async (fileNames) => {
      for await (const name of (await folder).keys()) {
        if (!fileNames.includes(name)) await remove(name);
      }
    },
  };
};

/** Resolves once a frame can be drawn. */
export function loadVideo(uri: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    video.onloadeddata = () => (video.currentTime = 0.01);
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error('This browser cannot play the video.'));
    video.preload = 'auto';
    video.src = uri;
  });
}

function firstFrame(video: HTMLVideoElement): string {
  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return canvas.toDataURL('image/jpeg');
}

function asForm(file: File): FormData {
  const form = new FormData();
  form.append('video', file);
  return form;
}
