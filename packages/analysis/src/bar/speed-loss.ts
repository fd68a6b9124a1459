import { SPEED_ERROR_MPS } from '@chalkline/shared';

/**
 * The fall from the fastest rep to the last. Tiring only slows a lifter, so the largest gain from one
 * rep to the next shows how much they vary anyway. Null where the fall is not clear of that.
 */
export function speedLossPercent(speedsMps: readonly (number | null)[]): number | null {
  const last = speedsMps.at(-1);
  if (!last) return null;

  const speeds = speedsMps.filter((speed) => speed !== null);
  const fastest = Math.max(...speeds);
  const gains = speeds.map((speed, index) => speed - (speeds[index - 1] ?? speed));
  const isClear = fastest - last > Math.max(...gains) + SPEED_ERROR_MPS;
  return isClear ? Math.round((100 * (fastest - last)) / fastest) : null;
}
