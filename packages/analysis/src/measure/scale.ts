import { median } from '@chalkline/shared';
import { middleOf } from '../body';
import { distance } from '../geometry';
import type { Pose } from '../observation';

/**
 * A video does not say how tall its lifter is. Distances on the body are given for one of about
 * 178 cm, which also makes one limit fair to every height.
 */
export const BODY_CM = { torso: 50, leg: 86, ankleToShoulder: 136 };

/** In a pull from the floor the shoulders, like the bar, rise about this far. */
export const FULL_PULL_CM = 48;

export function torsoPixels(pose: Pose): number {
  return distance(middleOf(pose, 'Hip'), middleOf(pose, 'Shoulder'));
}

export function cmPerPixelOf(poses: readonly Pose[]): number {
  return BODY_CM.torso / median(poses.map(torsoPixels));
}
