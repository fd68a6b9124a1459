import type { RepFeedback } from '../report';
import type { StagePoint } from './framing';
import { pointsAt, type Motion } from './motion';

export type Pace = 'slow' | 'steady' | 'fast';

/** A short piece of a pull's path. */
export interface BarStretch {
  from: StagePoint;
  to: StagePoint;
  pace: Pace;
}

/** Long enough that the tracker's jitter does not read as speed. */
const STRETCH_SECONDS = 0.1;

/** As multiples of the pull's own mean speed, so the path needs no scale in metres. */
const SLOW_UNDER = 0.75;
const FAST_FROM = 1.25;

function paceOf(timesMeanSpeed: number): Pace {
  'worklet';
  if (timesMeanSpeed < SLOW_UNDER) return 'slow';
  return timesMeanSpeed < FAST_FROM ? 'steady' : 'fast';
}

/** The bar's way from lift-off to lockout, as far as it has come at a moment. */
export function barPathAt(bar: Motion, rep: RepFeedback, seconds: number): BarStretch[] {
  'worklet';
  const pullSeconds = rep.lockoutSeconds - rep.startSeconds;
  const count = Math.ceil(pullSeconds / STRETCH_SECONDS);
  const marks = Array.from({ length: count + 1 }).flatMap((_, index) => {
    const at = rep.startSeconds + (pullSeconds * index) / count;
    return pointsAt(bar, at).map((point) => ({ at, point }));
  });
  const [first, last] = [marks[0], marks[marks.length - 1]];
  if (!first || !last) return [];

  const meanSpeed = (first.point[1] - last.point[1]) / (last.at - first.at);
  return marks.flatMap((start, index) => {
    const end = marks[index + 1];
    if (!end || start.at >= seconds) return [];
    const to = end.at <= seconds ? end.point : pointsAt(bar, seconds)[0];
    const speed = (start.point[1] - end.point[1]) / (end.at - start.at);
    return to ? [{ from: start.point, to, pace: paceOf(speed / meanSpeed) }] : [];
  });
}
