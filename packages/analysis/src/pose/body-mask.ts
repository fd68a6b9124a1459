import { middleOf } from '../joints';
import { distance } from '../geometry';
import type { BodyMask, Pose } from '../observation';
import { brightnessAt, isInside } from '../video/picture';
import { toCrop, type Crop } from './crop';

/** BlazePose learnt from pictures of 256 pixels that were about 4.6 trunks wide. */
const TRUNK_PIXELS = 256 / 4.6;

/** Only the back is wanted, so the margin is trimmed: the same outline in little over half the time. */
const SIZE = { width: 192, height: 192 };

/** BlazePose expects the hips in the middle and the trunk upright. */
export function maskCrop(pose: Pose, mirrored: boolean): Crop {
  const hip = middleOf(pose, 'Hip');
  const shoulder = middleOf(pose, 'Shoulder');
  return {
    ...SIZE,
    centre: hip,
    scale: distance(hip, shoulder) / TRUNK_PIXELS,
    turn: Math.atan2(shoulder.x - hip.x, hip.y - shoulder.y),
    mirrored,
  };
}

export function decodeMask(values: Float32Array, crop: Crop): BodyMask {
  const mask = { width: crop.width, height: crop.height, pixels: new Uint8Array(values) };
  return (point) => {
    const { x, y } = toCrop(crop, point);
    // A pixel's value belongs to its middle.
    return isInside(mask, x - 0.5, y - 0.5) ? brightnessAt(mask, x - 0.5, y - 0.5) / 255 : 0;
  };
}
