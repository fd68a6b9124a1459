import { maxBy, median, medianBy, sum } from 'es-toolkit';
import { distance, type Point } from '../geometry';
import { quantile } from '../series';
import { isPerson, isUpright, reachesDown, type Skeleton } from '../skeleton';

/** Where the lifter stands to lift, and how large they look there. */
export interface Platform {
  feet: Point;
  /** Ankle to shoulder when standing, in pixels. Most distances here are in these. */
  bodyLength: number;
}

/** In body lengths: about a stride. */
const SAME_SPOT = 0.4;

/** Bystanders stand about for longer than a set lasts, but only the lifter reaches to the floor. */
const REACHING_WEIGHT = 5;

/** The spot at which someone is most often seen to reach down. Null where no one is seen. */
export function findPlatform(skeletons: Skeleton[]): Platform | null {
  const people = skeletons.filter(isPerson);
  const spots = people.map((person) => people.filter((other) => shareSpot(person, other)));
  const busiest = maxBy(spots, (spot) => sum(spot.map(weightOf)));
  return busiest ? platformUnder(busiest) : null;
}

function shareSpot(a: Skeleton, b: Skeleton): boolean {
  return distance(a.ankle, b.ankle) <= (SAME_SPOT * (a.length + b.length)) / 2;
}

/** The camera is aimed at the lifter, so people in the background look small. */
function weightOf(skeleton: Skeleton): number {
  return skeleton.confidence * skeleton.length * (reachesDown(skeleton) ? REACHING_WEIGHT : 1);
}

/** Bending, or shins behind a plate, can only make a body look shorter, so the high end is right. */
const HIGH_END = 0.85;

export function platformUnder(skeletons: Skeleton[]): Platform {
  // A lifter who resets between reps may stand for only a small part of the clip. Of those poses the
  // middle one is right, since the largest are of the walk to the phone.
  const standing = skeletons.filter(isUpright);
  const highEnd = (measure: (skeleton: Skeleton) => number): number =>
    Math.max(
      quantile(skeletons.map(measure), HIGH_END),
      standing.length > 0 ? medianBy(standing, measure) : -Infinity,
    );
  return {
    feet: { x: median(skeletons.map(({ ankle }) => ankle.x)), y: highEnd(({ ankle }) => ankle.y) },
    bodyLength: highEnd(({ length }) => length),
  };
}

/** In body lengths: what the crop's margin can take up. */
const CROP_SLACK = 0.25;

export function isSamePlatform(a: Platform, b: Platform): boolean {
  const slack = CROP_SLACK * b.bodyLength;
  return distance(a.feet, b.feet) <= slack && Math.abs(a.bodyLength - b.bodyLength) <= slack;
}
