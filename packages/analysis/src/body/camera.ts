import type { ScoredReport } from '@chalkline/shared';
import { toDegrees, toRadians, type Point } from '../geometry';
import type { BodyPoint } from './jointed-body';
import type { Values } from './least-squares';

/** A pinhole camera, aimed at a lifter who faces right. Angles are in degrees. */
export const USUAL_CAMERA = {
  /** Round from side-on: 90 is in front of the lifter, and -90 behind. */
  yaw: { mean: 0, spread: 200 },
  /** Looking down. */
  pitch: { mean: 0, spread: 12 },
  roll: { mean: 0, spread: 3 },
  /** One over the distance in metres, which stays finite for a long lens. */
  nearness: { mean: 0.33, spread: 0.1 },
  /** Corrects the first estimates of the lifter's size, and of where their feet are. */
  zoom: { mean: 1, spread: 0.3 },
  feetX: { mean: 0, spread: 15 },
  feetY: { mean: 0, spread: 15 },
};
export type Camera = Values<keyof typeof USUAL_CAMERA>;

/** The middle of the picture is about this far above the ankles. */
const AIM_CM = 75;

/** Where the camera shows a point, or its twin on the left side: in centimetres, `y` upwards. */
export type Projection = (point: BodyPoint, side: 1 | -1) => Point;

export function projectionOf(camera: Camera, shake: Point): Projection {
  const yaw = turnOf(camera.yaw);
  const pitch = turnOf(camera.pitch);
  const roll = turnOf(camera.roll);

  function fromAim({ forward, up, aside }: BodyPoint, side: number): Point {
    const across = forward * yaw.cos - side * aside * yaw.sin;
    const towards = forward * yaw.sin + side * aside * yaw.cos;
    const above = (up - AIM_CM) * pitch.cos - towards * pitch.sin;
    const nearerMetres = (towards * pitch.cos + (up - AIM_CM) * pitch.sin) / 100;
    const size = camera.zoom / (1 - nearerMetres * camera.nearness);
    return {
      x: size * (across * roll.cos + above * roll.sin),
      y: size * (above * roll.cos - across * roll.sin),
    };
  }

  const feet = fromAim({ forward: 0, up: 0, aside: 0 }, 1);
  return (point, side) => {
    const { x, y } = fromAim(point, side);
    return { x: x - feet.x + camera.feetX + shake.x, y: y - feet.y + camera.feetY + shake.y };
  };
}

function turnOf(degrees: number): { cos: number; sin: number } {
  return { cos: Math.cos(toRadians(degrees)), sin: Math.sin(toRadians(degrees)) };
}

/** 1 in front of the lifter, 0 side-on and -1 behind. */
export function frontnessOf(yaw: number): number {
  return Math.sin(toRadians(yaw));
}

/** From 0, side-on, to 90, in line with the lifter. */
export function degreesFromSide(yaw: number): number {
  return Math.abs(toDegrees(Math.asin(frontnessOf(yaw))));
}

/** Side-on, one foot hides the other. From the front, what lies ahead or behind does not show. */
const VIEW_DEGREES = { sideUpTo: 15, frontFrom: 66 };

export function viewFrom(cameraDegrees: number): ScoredReport['view'] {
  if (cameraDegrees >= VIEW_DEGREES.frontFrom) return 'front';
  return cameraDegrees > VIEW_DEGREES.sideUpTo ? 'angled' : 'side';
}
