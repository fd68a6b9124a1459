import { StyleSheet, type TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const corner = { small: 10, card: 14, pill: 999 } as const;

export const HAIRLINE = StyleSheet.hairlineWidth;

/** The smallest target that a thumb hits reliably. */
export const TOUCH_TARGET = 44;

/** Short enough that no animation keeps a lifter waiting. */
export const MOTION_MS = 180;

export const typeface = {
  regular: 'Barlow_400Regular',
  medium: 'Barlow_500Medium',
  semibold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
} as const;

export const textStyles = {
  distant: { fontFamily: typeface.bold, fontSize: 128, lineHeight: 152 },
  hero: { fontFamily: typeface.bold, fontSize: 48, lineHeight: 56, letterSpacing: -1 },
  title: { fontFamily: typeface.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.5 },
  heading: { fontFamily: typeface.semibold, fontSize: 22, lineHeight: 28 },
  strong: { fontFamily: typeface.semibold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: typeface.regular, fontSize: 17, lineHeight: 24 },
  small: { fontFamily: typeface.medium, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: typeface.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: typeface.medium, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: typeface.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
