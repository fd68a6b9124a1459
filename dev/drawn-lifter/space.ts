/** Centimetres from the floor under mid-foot: x is forward, y is up, z is to the lifter's right. */
export interface Place {
  x: number;
  y: number;
  z: number;
}

export const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** The place `length` away, at `degrees` forward of straight up, as seen from the side. */
export function step(from: Place, degrees: number, length: number, z = from.z): Place {
  return {
    x: from.x + length * Math.sin(radians(degrees)),
    y: from.y + length * Math.cos(radians(degrees)),
    z,
  };
}

/** Degrees forward of straight up, as seen from the side. */
export function bearing(from: Place, to: Place): number {
  return (Math.atan2(to.x - from.x, to.y - from.y) * 180) / Math.PI;
}

export function between(from: Place, to: Place, share: number): Place {
  const mix = (axis: keyof Place): number => from[axis] + (to[axis] - from[axis]) * share;
  return { x: mix('x'), y: mix('y'), z: mix('z') };
}

export const onMidline = (place: Place): Place => ({ ...place, z: 0 });
export const onOtherSide = (place: Place): Place => ({ ...place, z: -place.z });
