import { maxBy, meanBy, range } from 'es-toolkit';
import { plateMerit, type Look } from './find-rims';
import { enlarged, MIN_FIT, moved, nudged, rimFit, type Merit, type Rim } from './rim';

/** A rim, followed through several frames. */
export type Trial = { look: Look; rim: Rim; fit: number }[];

/** How much larger than a ring the plate may be: from its own lip to a 2.5 kg plate in front. */
const LIP = 1.08;
const SIZES = range(1, 14).map((size) => LIP * 1.06 ** size);

/** In radii: how much an outline's half-height grows where only its top or its bottom moves out to the rim. */
const STRETCHES = [0.05, 0.09];
const LEAST_STRETCH = 0.04;

/** In radii. A small plate in front is off the large one's centre, as seen from an angle. */
const NUDGES = [0.06, 0.03, 0.015];

/** Of the ring's merit. The rim meets the room, so it is allowed to be fainter than the ring. */
const AROUND_SHARE = 0.55;

/** Of the ring's fit. A stretched outline shares half of its edges, so it must fit nearly as well. */
const STRETCHED_SHARE = 0.95;

/** A painted ring, a small plate or the plate's own lip can be plainer than the rim around it. */
export function outerRim(ring: Rim, trial: Trial): Rim {
  const fitOf: Merit = (outer) =>
    meanBy(trial, ({ look, rim }) =>
      rimFit(look.map, moved(outer, rim.x - ring.x, rim.y - ring.y)),
    );

  function plainestOf(starts: Rim[], isAllowed: (outer: Rim, ring: Rim) => boolean): Rim {
    const tried = starts.map((start) => {
      const steps = NUDGES.map((share) => share * start.halfHeight);
      return nudged(start, steps, (outer) => (isAllowed(outer, ring) ? fitOf(outer) : 0));
    });
    return maxBy(tried, fitOf) ?? ring;
  }

  const enlargements = SIZES.map((size) => enlarged(ring, size));
  const around = plainestOf(enlargements, surrounds);
  const ringFit = meanBy(trial, ({ fit }) => fit);
  const leastMerit = Math.max(plateMerit(MIN_FIT, ring), AROUND_SHARE * plateMerit(ringFit, ring));
  if (plateMerit(fitOf(around), around) >= leastMerit) return around;

  const stretched = plainestOf(stretchesOf(ring), isTaller);
  const ringAtItsBest = plainestOf([ring], (rim) => !isTaller(rim, ring));
  return fitOf(stretched) >= STRETCHED_SHARE * fitOf(ringAtItsBest) ? stretched : ring;
}

function surrounds(outer: Rim, ring: Rim): boolean {
  return (
    outer.halfWidth - Math.abs(outer.x - ring.x) >= LIP * ring.halfWidth &&
    outer.halfHeight - Math.abs(outer.y - ring.y) >= LIP * ring.halfHeight
  );
}

function stretchesOf({ x, y, halfWidth, halfHeight, tilt }: Rim): Rim[] {
  return STRETCHES.map((share) => share * halfHeight).flatMap((by) =>
    [-by, by].map((down) => ({ x, y: y + down, halfWidth, halfHeight: halfHeight + by, tilt })),
  );
}

function isTaller(outer: Rim, ring: Rim): boolean {
  return outer.halfHeight > (1 + LEAST_STRETCH) * ring.halfHeight;
}
