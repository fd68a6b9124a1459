import {
  drawingAt,
  PENS,
  sceneOf,
  type Drawing,
  type RepFeedback,
  type Track,
} from '@chalkline/shared';
import type { Size } from '../geometry';
import { captionsSvg } from './captions';

/** What is drawn over a clip. */
export interface Overlay {
  track: Track;
  reps: RepFeedback[];
  /** Such as "140 kg × 5". */
  title?: string;
}

/** The pens suit a phone's screen, so the picture's short side counts as this wide. */
const STAGE_SHORT_SIDE = 360;

/** Gives each moment of the overlay as a transparent SVG picture of this size. */
export function overlaySvg(
  { track, reps, title }: Overlay,
  size: Size,
): (seconds: number) => string {
  const zoom = Math.min(size.width, size.height) / STAGE_SHORT_SIDE;
  const stage = { width: size.width / zoom, height: size.height / zoom };
  const scene = sceneOf(track, { left: 0, top: 0, ...stage });

  return (seconds) => `<svg xmlns="http://www.w3.org/2000/svg"
      width="${size.width}" height="${size.height}" viewBox="0 0 ${stage.width} ${stage.height}">
    ${drawingSvg(drawingAt(scene, reps, seconds))}
    ${captionsSvg({ reps, title, seconds }, stage)}
  </svg>`;
}

function drawingSvg(drawing: Drawing): string {
  const paths = PENS.map(
    ({ layers, stroke, strokeWidth, strokeDasharray = 'none', fill = 'none' }) =>
      `<path d="${layers.map((layer) => drawing[layer]).join('')}" fill="${fill}"
      stroke="${stroke}" stroke-width="${strokeWidth}" stroke-dasharray="${strokeDasharray}"/>`,
  );
  return `<g stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</g>`;
}
