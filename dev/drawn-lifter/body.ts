import { range } from 'es-toolkit';
import type { Camera } from './camera';
import type { Skeleton } from './skeleton';
import { ball, limb, mirrored, ringAcross, tube } from './solids';
import type { Profile, Ring, Solid } from './solids';
import { bearing, between, onMidline, step, type Place } from './space';

/** One colour from neck to ankle. In two, the model takes a level trunk's legs for scenery. */
const LIT = { skin: '#dba47e', sleeve: '#2f7fc4', leggings: '#276dab', shoe: '#f2f2ee' };
/** The far limbs are in shadow. */
const SHADED = { skin: '#b98461', sleeve: '#1f5c92', leggings: '#1f5c92', shoe: '#c3c5c4' };
type Colours = typeof LIT;
const SHIRT = '#276dab';
const HAIR = '#33241c';

const THIGH: Profile = [5.4, 8.2, 9.3, 9.8, 10];
const SHIN: Profile = [3.4, 3.9, 5.6, 6, 5.2];
const UPPER_ARM: Profile = [4, 5.2, 5.4];
const FOREARM: Profile = [2.6, 3.3, 4.5, 4];

export const wristOf = ({ hand, elbow }: Skeleton): Place => between(hand, elbow, 0.22);

/** A place on the head, in centimetres from the base of the neck. */
function onHead({ neck, headDegrees }: Skeleton, forward: number, up: number, z = 0): Place {
  return { ...step(step(neck, headDegrees, up), headDegrees + 90, forward), z };
}

export function faceOf(body: Skeleton): Record<'nose' | 'eye' | 'ear', Place> {
  return {
    nose: onHead(body, 11, 13.4),
    eye: onHead(body, 9.4, 17, 3.6),
    ear: onHead(body, 0, 15, 8),
  };
}

/** A cross-section at every tenth of the way from the hips to the shoulders. */
export function trunkRings({ hip, shoulder, humpCm, girth }: Skeleton): Ring[] {
  const degrees = bearing(hip, shoulder);
  return range(11).map((tenths) => {
    const share = tenths / 10;
    const arc = 4 * share * (1 - share);
    // A rounded back lifts the spine, and the belly follows it only partly.
    const spine = step(onMidline(between(hip, shoulder, share)), degrees - 90, 0.7 * humpCm * arc);
    const waist = 1.5 * arc;
    return ringAcross(
      spine,
      degrees,
      11 * girth + 0.3 * humpCm * arc,
      (17 - waist + share) * girth,
    );
  });
}

function trunk(body: Skeleton): Solid[] {
  const rings = trunkRings(body);
  const degrees = bearing(body.hip, body.shoulder);
  const collar = ringAcross(step(body.neck, degrees, 2), degrees, 6);
  return tube([...rings, collar], SHIRT);
}

function head(body: Skeleton): Solid[] {
  const { nose, eye, ear } = faceOf(body);
  const sides = [
    ball(eye, 1.1, HAIR),
    ball(ear, 2.2, SHADED.skin),
    {
      rings: [
        [onHead(body, 10.2, 19.6, 1.6), onHead(body, 8.6, 20, 5.6), onHead(body, 9.4, 19, 4)],
      ],
      colour: HAIR,
    },
    {
      rings: [[onHead(body, 11, 9.8), onHead(body, 11, 8.8), onHead(body, 9, 9.4, 3)]],
      colour: '#8c4a3c',
    },
  ];
  const skull = ball(onHead(body, 2, 17), 8.8, LIT.skin);
  const jaw = ball(onHead(body, 6, 9.4), 5, LIT.skin);
  return [
    ...limb(body.neck, onHead(body, 0, 11), [5, 4.8], SHADED.skin),
    { rings: [...skull.rings, ...jaw.rings], colour: LIT.skin },
    ...hair(body),
    ball(nose, 1.9, SHADED.skin),
    ...sides,
    ...sides.map(mirrored),
  ];
}

/** Wedges from the crown down to the hairline, so that the face hides those behind it. */
function hair(body: Skeleton): Solid[] {
  const middle = onHead(body, 1.4, 17.4);
  const crown = body.headDegrees - 38;
  const rings = [0.5, 4.5, 7.5, 9.5].map((up) =>
    ringAcross(step(middle, crown, up), crown, Math.sqrt(9.5 ** 2 - up ** 2)),
  );
  return range(12).map((wedge) => ({
    rings: rings.map((ring) => [...ring, ...ring].slice(wedge, wedge + 3)),
    colour: HAIR,
  }));
}

function leg({ toe, ankle, knee, hip, girth }: Skeleton, colours: Colours): Solid[] {
  const thick = (profile: Profile): Profile => profile.map((radius) => radius * girth);
  const heel = { ...between(ankle, toe, -0.12), y: 4.4 };
  const shoe = [ball(heel, 4.6, colours.shoe), ball(toe, 2.8, colours.shoe)];
  return [
    { rings: shoe.flatMap((end) => end.rings), colour: colours.shoe },
    ...limb(ankle, knee, thick(SHIN), colours.leggings),
    ball(knee, 5.5 * girth, colours.leggings),
    ...limb(knee, hip, thick(THIGH), colours.leggings),
    ball(hip, 10.6 * girth, colours.leggings),
  ];
}

function arm(body: Skeleton, colours: Colours): Solid[] {
  const { shoulder, elbow, hand, girth } = body;
  const thick = (profile: Profile): Profile => profile.map((radius) => radius * girth);
  const cuff = between(elbow, shoulder, 0.55);
  return [
    ...limb(hand, wristOf(body), [4.4, 2.6], colours.skin),
    ball(hand, 4.5, colours.skin),
    ...limb(wristOf(body), elbow, thick(FOREARM), colours.skin),
    ball(elbow, 4.1 * girth, colours.skin),
    ...limb(elbow, cuff, thick(UPPER_ARM), colours.skin),
    ...limb(cuff, shoulder, thick([6.1, 6.4]), colours.sleeve),
    ball(shoulder, 6.6 * girth, colours.sleeve),
  ];
}

/** A lifter in a shirt and leggings. One who faces right shows the camera their right side. */
export function bodySolids(body: Skeleton, facing: Camera['facing']): Solid[] {
  const [right, left] = facing === 'right' ? [LIT, SHADED] : [SHADED, LIT];
  return [
    ...[...leg(body, left), ...arm(body, left)].map(mirrored),
    ...trunk(body),
    ...head(body),
    ...leg(body, right),
    ...arm(body, right),
  ];
}
