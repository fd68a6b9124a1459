import { faultsOf, markSvg, OVERLAY_COLOURS, repAt, type RepFeedback } from '@chalkline/shared';
import { escape } from 'es-toolkit';
import type { Size } from '../geometry';

interface Captions {
  reps: RepFeedback[];
  title?: string;
  seconds: number;
}

const { white, lime, red, shade } = OVERLAY_COLOURS;

const MARGIN = 12;
const BAND_HEIGHT = 44;
const MARK_SIDE = 30;

/** A rep counts as it locks out. A missed attempt never does. */
export function repCountAt(reps: RepFeedback[], seconds: number): { done: number; total: number } {
  const completed = reps.filter((rep) => rep.completed);
  const done = completed.filter((rep) => rep.lockoutSeconds <= seconds);
  return { done: done.length, total: completed.length };
}

/** Says in words what the drawing marks in red. */
export function faultCaptionAt(reps: RepFeedback[], seconds: number): string {
  const rep = repAt(reps, seconds);
  if (!rep) return '';
  if (!rep.completed) return 'Missed attempt';
  const [worst, ...others] = faultsOf(rep);
  return [worst?.title, others.length > 0 && `+${others.length}`].filter(Boolean).join(' ');
}

/** A band along the top, where it hides neither the feet nor a player's controls. */
export function captionsSvg({ reps, title = '', seconds }: Captions, { width }: Size): string {
  const { done, total } = repCountAt(reps, seconds);
  const [left, right] = [MARGIN + MARK_SIDE + 6, width - MARGIN];
  return `<rect width="${width}" height="${BAND_HEIGHT}" fill="${shade}"/>
    <svg x="${MARGIN}" y="7" width="${MARK_SIDE}" height="${MARK_SIDE}">${markSvg(lime, white)}</svg>
    <g fill="${white}">
      <text x="${left}" y="22" font-size="19">${escape(title)}</text>
      <text x="${left}" y="36" font-size="9" letter-spacing="1.5" fill="${lime}">CHALKLINE</text>
      <text x="${right}" y="22" font-size="19" text-anchor="end">
        ${done}<tspan dx="4" font-size="12">of ${total} ${total === 1 ? 'rep' : 'reps'}</tspan>
      </text>
      <text x="${right}" y="37" font-size="11" text-anchor="end" fill="${red}">
        ${escape(faultCaptionAt(reps, seconds))}
      </text>
    </g>`;
}
