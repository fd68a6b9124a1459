import { range, windowed } from 'es-toolkit';
import { bearing, between, onOtherSide, radians, step, type Place } from './space';

/** A cross-section. */
export type Ring = Place[];

/** A short convex piece: the skin stretched over a few rings. */
export interface Solid {
  rings: Ring[];
  colour: string;
}

/** An oval that lies across a bone which points `degrees` forward of straight up. */
export function ringAcross(centre: Place, degrees: number, deep: number, wide = deep): Ring {
  return range(0, 360, 30).map((turn) => {
    const z = centre.z + wide * Math.sin(radians(turn));
    return step(centre, degrees + 90, deep * Math.cos(radians(turn)), z);
  });
}

/** One piece between each ring and the next, so that each can be sorted by its own depth. */
export function tube(rings: Ring[], colour: string): Solid[] {
  return windowed(rings, 2).map((pair) => ({ rings: pair, colour }));
}

/** Radii, evenly spaced from one end of a limb to the other. */
export type Profile = number[];

export function limb(from: Place, to: Place, profile: Profile, colour: string): Solid[] {
  const rings = profile.map((radius, index) =>
    ringAcross(between(from, to, index / (profile.length - 1)), bearing(from, to), radius),
  );
  return tube(rings, colour);
}

export function ball(centre: Place, radius: number, colour: string): Solid {
  const rings = range(15, 180, 30).map((latitude) =>
    ringAcross(
      step(centre, 0, radius * Math.cos(radians(latitude))),
      0,
      radius * Math.sin(radians(latitude)),
    ),
  );
  return { rings, colour };
}

export function mirrored({ rings, colour }: Solid): Solid {
  return { rings: rings.map((ring) => ring.map(onOtherSide)), colour };
}
