import { lerp } from '../geometry';
import type { BarPosition } from './bar-path';

/** A share of the travel that is clear of the tracker's jitter and of the slack leaving the bar. */
const CLEAR = 0.04;

/** The slowest grinders and the fastest speed pulls. Beyond them the video's clock is in doubt. */
const BELIEVABLE_MPS = { min: 0.05, max: 1.5 };

/** When the bar passed a height, between the position at `index` and the next. */
function passingSeconds(positions: BarPosition[], index: number, heightCm: number): number {
  const [below, above] = [positions[index], positions[index + 1]];
  if (!below || !above) return NaN;
  const share = (heightCm - below.heightCm) / (above.heightCm - below.heightCm);
  return lerp(below.seconds, above.seconds, share);
}

/** The bar's travel over the time from rest to rest. Null where the timing is in doubt. */
export function meanSpeedMps(positions: BarPosition[]): number | null {
  const travelCm = Math.max(...positions.map(({ heightCm }) => heightCm));
  const climb = positions.slice(positions.findIndex(({ heightCm }) => heightCm < CLEAR * travelCm));
  const secondsAt = (share: number): number => {
    const reached = climb.findIndex(({ heightCm }) => heightCm >= share * travelCm);
    return passingSeconds(climb, reached - 1, share * travelCm);
  };

  // The very ends are too slow to see. But from rest, four times the distance takes twice the time.
  const leaves = 2 * secondsAt(CLEAR) - secondsAt(4 * CLEAR);
  const arrives = 2 * secondsAt(1 - CLEAR) - secondsAt(1 - 4 * CLEAR);
  const speed = Math.round(travelCm / (arrives - leaves)) / 100;
  return speed >= BELIEVABLE_MPS.min && speed <= BELIEVABLE_MPS.max ? speed : null;
}
