import { PixelRatio } from 'react-native';

/** Four by five, the tallest picture that social feeds show uncropped. */
export const CARD_PIXELS = { width: 1080, height: 1350 };

/**
 * The points that cover this many pixels of the exported picture. The card is laid out at its true
 * size on every screen, so that its export is never an enlargement.
 */
export function px(pixels: number): number {
  return pixels / PixelRatio.get();
}

export const CARD_POINTS = { width: px(CARD_PIXELS.width), height: px(CARD_PIXELS.height) };
