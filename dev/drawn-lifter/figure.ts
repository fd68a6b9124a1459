import { bearing, type Point, type Skeleton } from './skeleton';

// Each part is drawn upright in centimetres, from its first joint at the origin towards its second.

interface Colours {
  skin: string;
  shirt: string;
  shorts: string;
  shoe: string;
}

const NEAR: Colours = { skin: '#dba47e', shirt: '#2f7fc4', shorts: '#23262d', shoe: '#f2f2ee' };
/** The far limbs are in shadow. */
const FAR: Colours = { skin: '#b98461', shirt: '#1f5c92', shorts: '#15171b', shoe: '#c3c5c4' };
const SHIRT_BODY = '#276dab';
const HAIR = '#33241c';

const shape = (path: string, fill: string): string => `<path d="${path}" fill="${fill}"/>`;

function place(at: Point, degrees: number, drawing: string): string {
  const move = `translate(${at.x.toFixed(2)} ${at.y.toFixed(2)})`;
  return `<g transform="${move} rotate(${(-degrees).toFixed(2)})">${drawing}</g>`;
}

const between = (from: Point, to: Point, ...shapes: string[]): string =>
  place(from, bearing(from, to), shapes.join(''));

function leg({ ankle, knee, hip }: Skeleton, colours: Colours): string {
  const shin = between(
    ankle,
    knee,
    shape(
      'M-3.4 -2 C-3 12 -8.6 22 -7.2 33 L-5.4 43 A5.4 5.4 0 0 0 5.4 43 Q4 22 3.2 -2Z',
      colours.skin,
    ),
    shape('M-3.6 -2 L-4.1 9 H3.9 L3.4 -2Z', colours.shorts),
  );
  const thigh = between(
    knee,
    hip,
    shape('M-5.4 0 Q-9 20 -8.6 43 H8.6 Q10.4 16 5.4 0 A5.4 5.4 0 0 0 -5.4 0Z', colours.skin),
    shape('M-8.6 17 Q-10.4 32 -10.4 43 A10.2 10.2 0 0 0 10 43 Q10.6 30 9.5 17Z', colours.shorts),
  );
  const shoe =
    shape(
      'M-4.6 2 Q-7.6 -3 -6.6 -7 H20.6 Q21 -3.4 13 -2.2 Q7 -.6 4 2.6 Q0 0 -4.6 2Z',
      colours.shoe,
    ) + shape('M-7 -6.4 H21 V-8 H-7Z', '#8a8f96');
  return shin + thigh + place(ankle, 0, shoe);
}

function arm({ shoulder, elbow, hand }: Skeleton, colours: Colours): string {
  const forearm = between(
    hand,
    elbow,
    shape('M-2.5 7 Q-5.4 27 -4 37 A4 4 0 0 0 4 37 Q5.4 27 2.5 7Z', colours.skin),
    shape('M-2.5 8 Q-5.4 1 -3.6 -3 Q0 -5.4 3.8 -3 Q5.6 2 2.5 8Z', colours.skin),
  );
  const upperArm = between(
    elbow,
    shoulder,
    shape('M-4 0 Q-6.2 16 -5 33 H5 Q6.8 14 4 0Z', colours.skin),
    shape('M-6 18 L-6.4 32 A6.4 6.4 0 0 0 6.4 32 L6.3 18Z', colours.shirt),
  );
  return forearm + upperArm;
}

const HEAD = [
  shape('M-5 -3 L-4 12 H5 L4.6 -3Z', FAR.skin),
  shape(
    'M-7 13 Q-10 26 1 27 Q10 27 10.6 18 L13 13.2 L10.8 12.2 Q11 6 9 4.6 Q5 3.6 0 7Z',
    NEAR.skin,
  ),
  shape('M-5 9.6 Q-11 17 -8 24 Q-3 31 7 28.4 Q12 27 10.2 22.6 Q6 23.4 4 21 L2.4 16 L-2 17Z', HAIR),
  `<ellipse cx="-.4" cy="15" rx="1.7" ry="2.7" fill="${FAR.skin}"/>`,
  `<ellipse cx="7.8" cy="17.2" rx="1" ry=".8" fill="${HAIR}"/>`,
  `<path d="M6 19.3 L9.8 19 M8 9.2 L10.5 9.4" stroke="${HAIR}" stroke-width=".6" stroke-linecap="round"/>`,
].join('');

function trunk({ hip, shoulder, humpCm }: Skeleton): string {
  // A cubic curve rises three quarters of the way to its control points.
  const back = (-11 - humpCm / 0.75).toFixed(2);
  const shirt = `M-10.8 3 C${back} 18 ${back} 36 -10.4 49 Q-8.6 55 -4.6 56.4 L5 54 Q13.4 47 12.6 35 Q10 20 10.6 5Z`;
  const head = place({ x: 0.4, y: 54 }, humpCm * 3, HEAD);
  return between(hip, shoulder, head, shape(shirt, SHIRT_BODY));
}

/** The lifter side-on, as SVG. */
export function drawFigure(body: Skeleton): string {
  const farSide = place({ x: 3.5, y: 0.6 }, 0, leg(body, FAR) + arm(body, FAR));
  return farSide + leg(body, NEAR) + trunk(body) + arm(body, NEAR);
}
