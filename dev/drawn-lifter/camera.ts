import { radians, type Place } from './space';

export interface Camera {
  size: { width: number; height: number };
  /** The way the lifter faces in the picture. */
  facing: 'left' | 'right';
  /** 0 is side-on, 90 is from the front and -90 from behind. */
  yawDegrees: number;
  /** Along the floor, from the lifter. */
  distanceCm: number;
  /** It points at the lifter's middle, so a high camera looks down. */
  heightCm: number;
}

export const TRIPOD: Camera = {
  size: { width: 540, height: 960 },
  facing: 'right',
  yawDegrees: 0,
  distanceCm: 380,
  heightCm: 125,
};

/** Pixels from the top left of the picture. */
export interface Pixel {
  x: number;
  y: number;
}

export type Projection = (place: Place) => Pixel & { depthCm: number };

const AIMED_AT_CM = 90;
/** Whatever its shape, the picture takes in this much. At an angle it widens, to hold the bar. */
const IN_SHOT_CM = { height: 235, width: 150, widerFromFront: 70 };

/** A pinhole camera. */
export function projectionOf(camera: Camera): Projection {
  const { size, distanceCm, heightCm } = camera;
  const side = camera.facing === 'right' ? 1 : -1;
  const yaw = radians(camera.yawDegrees);
  const pitch = Math.atan2(heightCm - AIMED_AT_CM, distanceCm);
  const [sinYaw, cosYaw] = [Math.sin(yaw), Math.cos(yaw)];
  const [sinPitch, cosPitch] = [Math.sin(pitch), Math.cos(pitch)];

  const widthCm = IN_SHOT_CM.width + IN_SHOT_CM.widerFromFront * Math.abs(sinYaw);
  const pixelsPerCm = Math.min(size.width / widthCm, size.height / IN_SHOT_CM.height);
  const focalLength = (pixelsPerCm * distanceCm) / cosPitch;

  return ({ x, y, z }) => {
    const across = side * x * cosYaw - z * sinYaw;
    const away = distanceCm - x * sinYaw - side * z * cosYaw;
    const above = y - heightCm;
    const depthCm = away * cosPitch - above * sinPitch;
    const up = away * sinPitch + above * cosPitch;
    return {
      x: size.width / 2 + (focalLength * across) / depthCm,
      y: size.height / 2 - (focalLength * up) / depthCm,
      depthCm,
    };
  };
}
