import type { PickedVideo, PickVideo } from '@/device/video-library';

import { loadVideo } from './video-files';

export const pickVideo: PickVideo = () =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'video/*';
    input.oncancel = () => resolve('cancelled');
    input.onchange = () => resolve(input.files?.[0] ? describe(input.files[0]) : 'cancelled');
    input.click();
  });

async function describe(file: File): Promise<PickedVideo> {
  const uri = URL.createObjectURL(file);
  const video = await loadVideo(uri).catch(() => null);
  return { uri, bytes: file.size, durationSeconds: video?.duration ?? null };
}
