import { median } from '@chalkline/shared';
import { toDegrees, type Point } from '../geometry';
import type { Figure } from '../lifter/figure';
import { during, nearestTo } from '../series';
import type { Rise } from './rises';

/** What a rise of the shoulders was, going by the body alone. */
export type Movement = 'pull' | 'part-pull' | 'other';

export function featuresOf(rise: Rise, figures: Figure[], L: number) {
  const bottom = nearestTo(figures, rise.startSeconds, 3);
  const climb = during(figures, rise.startSeconds, rise.topSeconds + 0.2);
  const hold = during(figures, rise.topSeconds, rise.leaveSeconds);
  const top = hold.slice(0, 3);
  const m = (fs: Figure[], g: (f: Figure) => number): number => median(fs.map(g));
  const tilt = (a: Point, b: Point): number =>
    toDegrees(Math.atan2(Math.abs(a.x - b.x), b.y - a.y));
  return {
    travel: rise.travel / L,
    dropBottom: m(bottom, (f) => f.wrist.y - f.shoulder.y) / L,
    dropClimb: m(climb, (f) => f.wrist.y - f.shoulder.y) / L,
    dropTop: m(top, (f) => f.wrist.y - f.shoulder.y) / L,
    armTop: m(top, (f) => tilt(f.shoulder, f.wrist)),
    handsOverKnee: m(bottom, (f) => f.knee.y - f.wrist.y) / L,
    handsTop: m(top, (f) => f.knee.y - f.wrist.y) / L,
    trunkTop: m(top, (f) => tilt(f.shoulder, f.hip)),
    thighTop: m(top, (f) => tilt(f.hip, f.knee)),
    tall: m(top, (f) => f.ankle.y - f.shoulder.y) / L,
    step: Math.abs(m(top, (f) => f.ankle.x) - m(bottom, (f) => f.ankle.x)) / L,
    stepY: (m(bottom, (f) => f.ankle.y) - m(top, (f) => f.ankle.y)) / L,
    conf: m(climb, (f) => f.confidence),
    confTop: m(top, (f) => f.confidence),
  };
}

export function movementOf(rise: Rise, figures: Figure[], L: number): Movement {
  const f = featuresOf(rise, figures, L);
  if (
    f.dropClimb < 0.2 ||
    f.dropTop < 0.15 ||
    f.armTop > 40 ||
    f.handsOverKnee > 0.15 ||
    f.step > 0.3
  )
    return 'other';
  return f.trunkTop < 35 && f.travel > 0.2 ? 'pull' : 'part-pull';
}
