import { drawFigure } from './figure';
import type { Scene } from './script';
import { PLATE_RADIUS_CM, type Point } from './skeleton';

export interface Camera {
  size: { width: number; height: number };
  facing: 'left' | 'right';
}

/** Whatever its shape, the picture takes in at least this much of the room. */
const IN_SHOT_CM = { width: 150, height: 225 };
const CAMERA_HEIGHT_CM = 88;

const band = (bottom: number, top: number, fill: string): string =>
  `<rect x="-500" y="${bottom}" width="1000" height="${top - bottom}" fill="${fill}"/>`;

const ROOM = [
  band(14, 500, '#a9b1b8'),
  band(14, 22, '#8b949c'),
  band(-500, 14.2, '#565c64'),
  '<path d="M-64 9 H64 L74 -15 H-74Z" fill="#b99a6f"/>',
  '<rect x="-74" y="-18" width="148" height="3" fill="#8d7350"/>',
  '<ellipse cx="0" cy="0" rx="38" ry="3.4" fill-opacity=".16"/>',
].join('');

function plate({ x, y }: Point): string {
  return `<g transform="translate(${x.toFixed(2)} ${y.toFixed(2)})">
    <circle r="${PLATE_RADIUS_CM}" fill="#17191d"/>
    <circle r="19" fill="#212429"/>
    <path d="M-8 12.6 A15 15 0 0 0 8 12.6 M-8 -12.6 A15 15 0 0 1 8 -12.6" fill="none"
      stroke="#c8f542" stroke-width="1.8" stroke-linecap="round"/>
    <circle r="5" fill="#8f969e"/>
    <circle r="2.5" fill="#dfe3e6"/>
  </g>`;
}

/** One frame, as an SVG document. */
export function drawPicture({ lifter, bar }: Scene, { size, facing }: Camera): string {
  const { width, height } = size;
  const scale = Math.min(width / IN_SHOT_CM.width, height / IN_SHOT_CM.height);
  const origin = `${width / 2} ${height / 2 + CAMERA_HEIGHT_CM * scale}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <g transform="translate(${origin}) scale(${facing === 'right' ? scale : -scale} ${-scale})">
      ${ROOM}${lifter ? drawFigure(lifter) : ''}${plate(bar)}
    </g>
  </svg>`;
}
