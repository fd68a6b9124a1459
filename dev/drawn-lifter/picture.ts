import { orderBy } from 'es-toolkit';
import { barbellSolids } from './barbell';
import { bodySolids } from './body';
import type { Load } from './builds';
import { projectionOf, type Camera } from './camera';
import { paintFlat, paintShaded } from './paint';
import type { Scene } from './script';
import type { Solid } from './solids';

const PLATFORM: Solid = {
  rings: [-65, 65].map((x) => [-105, 105].map((z) => ({ x, y: 0, z }))),
  colour: '#b99a6f',
};

/** Where the far wall meets the floor lines up with this height on the lifter. */
const SKIRTING_CM = 36;

/** One frame, as an SVG document. */
export function drawPicture({ body, bar }: Scene, load: Load, camera: Camera): string {
  const { width, height } = camera.size;
  const project = projectionOf(camera);
  const shapes = [
    ...(body ? bodySolids(body, camera.facing) : []).map((solid) => paintShaded(solid, project)),
    ...barbellSolids(bar, load).map((solid) => paintFlat(solid, project)),
  ];
  const furthestFirst = orderBy(shapes, ['depthCm'], ['desc']);
  const below = (y: number, fill: string): string =>
    `<rect y="${project({ x: 0, y, z: 0 }).y}" width="100%" height="100%" fill="${fill}"/>`;

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="#a9b1b8"/>
    ${below(SKIRTING_CM + 6, '#8b949c')}${below(SKIRTING_CM, '#565c64')}
    ${paintFlat(PLATFORM, project).svg}
    ${furthestFirst.map((shape) => shape.svg).join('')}
  </svg>`;
}
