import { maxBy, meanBy, range } from 'es-toolkit';
import type { Look } from './find-rims';
import { enlarged, moved, nudged, rimFit, type Merit, type Rim } from './rim';

/** A rim, followed through several frames. */
export type Trial = { look: Look; rim: Rim; fit: number }[];

/** How much larger than a ring the plate may be: from its own lip to a 2.5 kg plate in front. */
const LIP = 1.08;
const SIZES = range(1, 14).map((size) => LIP * 1.06 ** size);

/** In radii. A small plate in front is off the large one's centre, as seen from an angle. */
const NUDGES = [0.06, 0.03, 0.015];

/** The rim meets the room, so it is allowed to be fainter than the ring. */
const MIN_FIT_SHARE = 0.65;

/** A painted ring or a small plate can be plainer than the full-size plate around it. */
export function outerRim(ring: Rim, trial: Trial): Rim {
  const fitOf: Merit = (outer) =>
    meanBy(trial, ({ look, rim }) =>
      rimFit(look.map, moved(outer, rim.x - ring.x, rim.y - ring.y)),
    );
  const meritOf: Merit = (outer) => (surrounds(outer, ring) ? fitOf(outer) : 0);

  const tried = SIZES.map((size) => {
    const steps = NUDGES.map((share) => share * size * ring.halfHeight);
    return nudged(enlarged(ring, size), steps, meritOf);
  });
  const plainest = maxBy(tried, fitOf) ?? ring;
  return fitOf(plainest) >= MIN_FIT_SHARE * meanBy(trial, ({ fit }) => fit) ? plainest : ring;
}

function surrounds(outer: Rim, ring: Rim): boolean {
  return (
    outer.halfWidth - Math.abs(outer.x - ring.x) >= LIP * ring.halfWidth &&
    outer.halfHeight - Math.abs(outer.y - ring.y) >= LIP * ring.halfHeight
  );
}
