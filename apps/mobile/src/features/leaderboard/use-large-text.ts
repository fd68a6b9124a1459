import { useWindowDimensions } from 'react-native';

/** Past this, a name and a value no longer fit side by side on a narrow phone. */
const LARGE_FONT_SCALE = 1.25;

export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
