/** What a colour means. Gold is for records alone, and good, fair and poor for form alone. */
export type Tone = 'neutral' | 'accent' | 'record' | 'good' | 'fair' | 'poor' | 'danger';

/** A colour for text, icons and lines. */
export type Ink = Tone | 'text' | 'muted' | 'onAction';

export interface Palette extends Record<Ink, string> {
  canvas: string;
  card: string;
  /** Fields, chips and tracks, on the canvas or on a card. */
  well: string;
  divider: string;
  /** Chart marks that are not the current value, and the edges of controls. */
  outline: string;
  /** The fill of a screen's main action. */
  action: string;
  scrim: string;
  /** The ground behind each tone's own text or icon. */
  tint: Record<Tone, string>;
  /** Rings, bars and dots. They need less contrast than text, so on white they stay bright. */
  fill: Record<Tone, string>;
}

const DARK_TONES: Record<Tone, string> = {
  neutral: '#C4C7CB',
  accent: '#CDF545',
  record: '#F6C744',
  good: '#5FD37A',
  fair: '#F59B42',
  poor: '#FF7B7B',
  danger: '#FF7B7B',
};

export const dark: Palette = {
  canvas: '#000000',
  card: '#18191A',
  well: '#28292B',
  divider: '#2E3032',
  outline: '#6B6F74',
  action: '#CDF545',
  scrim: 'rgba(0, 0, 0, 0.66)',
  text: '#F6F6F2',
  muted: '#9CA0A6',
  onAction: '#111603',
  ...DARK_TONES,
  fill: DARK_TONES,
  tint: {
    neutral: '#28292B',
    accent: '#2C3417',
    record: '#3A3118',
    good: '#193523',
    fair: '#3A2917',
    poor: '#3D2022',
    danger: '#3D2022',
  },
};

export const light: Palette = {
  canvas: '#F4F4F2',
  card: '#FFFFFF',
  well: '#E9E9E6',
  divider: '#DADAD5',
  outline: '#8A8C90',
  action: '#446B08',
  scrim: 'rgba(0, 0, 0, 0.45)',
  text: '#131415',
  muted: '#5F6267',
  onAction: '#FFFFFF',
  neutral: '#45484C',
  accent: '#446B08',
  record: '#826200',
  good: '#15753B',
  fair: '#A05500',
  poor: '#B8232B',
  danger: '#B8232B',
  fill: {
    neutral: '#6B6F74',
    accent: '#446B08',
    record: '#BA8C00',
    good: '#1F9D50',
    fair: '#DB7A00',
    poor: '#DC3B42',
    danger: '#DC3B42',
  },
  tint: {
    neutral: '#E9E9E6',
    accent: '#E4EED3',
    record: '#FCEFBE',
    good: '#DCF2E2',
    fair: '#FFE7BF',
    poor: '#FBE3E3',
    danger: '#FBE3E3',
  },
};
