import { captureRef } from 'react-native-view-shot';

import type { CaptureView } from '@/device/capture-view';

/** A browser would capture the view as its parent has scaled it, so an unscaled copy is drawn. */
export const captureView: CaptureView = async ({ current: view }, pixels) => {
  if (!(view instanceof HTMLElement)) throw new Error('Only an element can be captured.');
  const holder = document.body.appendChild(document.createElement('div'));
  holder.style.cssText = 'position: fixed; top: 0; right: 100%';
  holder.append(view.cloneNode(true));
  try {
    return await captureRef(holder, { ...pixels, result: 'data-uri' });
  } finally {
    holder.remove();
  }
};
