import { median, sum } from '@chalkline/shared';
import { distance, type Point, type Size } from '../geometry';
import type { Crop } from '../pose/crop';
import { maxBy, quantile } from '../series';
import { isPerson, isUpright, reachesDown, STANDING_DEGREES, type Figure } from './figure';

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
export function findPlatform(figures: Figure[]): Platform | null {
  const people = figures.filter(isPerson);
  const spots = people.map((person) => people.filter((other) => shareSpot(person, other)));
  const busiest = maxBy(spots, (spot) => sum(spot.map(weightOf)));
  return busiest ? platformUnder(busiest) : null;
}

function shareSpot(a: Figure, b: Figure): boolean {
  return distance(a.ankle, b.ankle) <= (SAME_SPOT * (a.length + b.length)) / 2;
}

/** The camera is aimed at the lifter, so people in the background look small. */
function weightOf(figure: Figure): number {
  return figure.confidence * figure.length * (reachesDown(figure) ? REACHING_WEIGHT : 1);
}

/** Bending, or shins behind a plate, can only make a body look shorter, so the high end is right. */
const HIGH_END = 0.85;

export function platformUnder(figures: Figure[]): Platform {
  // A lifter who resets between reps may stand for only a small part of the clip.
  const standing = figures.filter((figure) => isUpright(figure, STANDING_DEGREES));
  const groups = standing.length > 0 ? [figures, standing] : [figures];
  const highEnd = (measure: (figure: Figure) => number): number =>
    Math.max(...groups.map((group) => quantile(group.map(measure), HIGH_END)));
  return {
    feet: { x: median(figures.map(({ ankle }) => ankle.x)), y: highEnd(({ ankle }) => ankle.y) },
    bodyLength: highEnd(({ length }) => length),
  };
}

/** In body lengths: the lifter standing, head included, with a margin. */
const CROP_HEIGHT = 1.7;
const CROP_CENTRE = 0.57;

/** One steady crop, since a crop that follows each pose can shrink onto clutter. */
export function cropAround({ feet, bodyLength }: Platform, input: Size): Crop {
  const centre = { x: feet.x, y: feet.y - CROP_CENTRE * bodyLength };
  return { ...input, centre, scale: (CROP_HEIGHT * bodyLength) / input.height, turn: 0 };
}

/** In body lengths: what the crop's margin can take up. */
const CROP_SLACK = 0.25;

export function isSamePlatform(a: Platform, b: Platform): boolean {
  const slack = CROP_SLACK * b.bodyLength;
  return distance(a.feet, b.feet) <= slack && Math.abs(a.bodyLength - b.bodyLength) <= slack;
}
