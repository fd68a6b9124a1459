import { meanBy, minBy, round, windowed } from 'es-toolkit';
import type { ClimbPoint } from './climb';
import type { ScaledClimb } from './plate-scale';

export interface BarSpeed {
  meanSpeedMps: number;
  peakSpeedMps: number;
  distanceM: number;
  slowestAtPercent: number;
}

/** Shares of the way up. Every bar is slowest as it starts and as it stops, which tells nothing. */
const UNDER_WAY = { from: 0.15, to: 0.85 };

/** A video that was saved at another frame rate moves in jerks, which two frames even out. */
const PEAK_FRAMES = 2;

/** A bar with this share of its peak speed in the first or last frame was cut off in mid-pull. */
const CUT_OFF = 0.6;

/** No lifter adds this much speed from one frame to the next. It is a splice in the video. */
const MAX_GAIN_MPS = 1.5;

/** Null where the video holds only a part of the pull. */
export function speedOf({ start, top, points, metresPerPixel }: ScaledClimb): BarSpeed | null {
  const peak = Math.max(
    ...windowed(points, PEAK_FRAMES).map((run) => meanBy(run, (at) => at.speed)),
  );
  if (Math.max(start.speed, top.speed) > CUT_OFF * peak) return null;
  const gains = points.map(({ speed }, index) => speed - (points[index - 1]?.speed ?? speed));
  if (Math.max(...gains) * metresPerPixel > MAX_GAIN_MPS) return null;

  const travel = top.height - start.height;
  const shareOf = ({ height }: ClimbPoint): number => (height - start.height) / travel;
  const underWay = points.filter(
    (at) => shareOf(at) >= UNDER_WAY.from && shareOf(at) <= UNDER_WAY.to,
  );
  const inMetres = (pixels: number): number => round(pixels * metresPerPixel, 2);
  return {
    meanSpeedMps: inMetres(travel / (top.seconds - start.seconds)),
    peakSpeedMps: inMetres(peak),
    distanceM: inMetres(travel),
    slowestAtPercent: Math.round(100 * shareOf(minBy(underWay, ({ speed }) => speed) ?? start)),
  };
}
