import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { dark, light, type Palette } from './palettes';

/** Holds its children to one palette: the camera and the share card are always dark. */
export const FixedPalette = createContext<Palette | null>(null);

export function usePalette(): Palette {
  const systemPalette = useColorScheme() === 'light' ? light : dark;
  return use(FixedPalette) ?? systemPalette;
}
