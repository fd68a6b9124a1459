import type { Pace } from './bar-path';
import type { Drawing } from './drawing';

/** How some layers of a drawing look. Widths suit a stage about 360 wide. */
export interface Pen {
  layers: (keyof Drawing)[];
  stroke: string;
  strokeWidth: number;
  strokeDasharray?: string;
  fill?: string;
}

// The dark palette's colours, since a drawing always lies on video.
const WHITE = '#F6F6F2';
const LIME = '#CDF545';
const RED = '#FF7B7B';
const SHADE = 'rgba(0, 0, 0, 0.66)';
export const OVERLAY_COLOURS = { white: WHITE, lime: LIME, red: RED, shade: SHADE };

/** Amber and red are left out: they mean a fault, and a slow pull is none. */
export const PACE_COLOURS: Record<Pace, string> = {
  slow: '#7C8CFF',
  steady: '#4FD8E0',
  fast: LIME,
};

/** From the bottom up. The first is a dark edge, which keeps the rest clear against a white wall. */
export const PENS: Pen[] = [
  {
    layers: ['skeleton', 'traces', 'faults', 'slowBar', 'steadyBar', 'fastBar'],
    stroke: SHADE,
    strokeWidth: 5.5,
  },
  { layers: ['plumbLine'], stroke: WHITE, strokeWidth: 1.5, strokeDasharray: '2 5' },
  { layers: ['skeleton'], stroke: WHITE, strokeWidth: 2.5 },
  { layers: ['slowBar'], stroke: PACE_COLOURS.slow, strokeWidth: 3.5 },
  { layers: ['steadyBar'], stroke: PACE_COLOURS.steady, strokeWidth: 3.5 },
  { layers: ['fastBar'], stroke: PACE_COLOURS.fast, strokeWidth: 3.5 },
  { layers: ['traces'], stroke: LIME, strokeWidth: 3 },
  { layers: ['faults'], stroke: RED, strokeWidth: 4 },
  { layers: ['joints'], stroke: SHADE, strokeWidth: 1, fill: WHITE },
];
