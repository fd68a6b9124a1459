import type { RefObject } from 'react';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Draws a view into a PNG file of this many pixels, and gives the file's URI. */
export type CaptureView = (
  view: RefObject<View | null>,
  pixels: { width: number; height: number },
) => Promise<string>;

export const captureView: CaptureView = (view, { width, height }) => {
  // The library takes its size in pixels on Android, but in points on iOS.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return captureRef(view, {
    format: 'png',
    fileName: 'chalkline-',
    width: width / pixelsPerUnit,
    height: height / pixelsPerUnit,
  });
};
