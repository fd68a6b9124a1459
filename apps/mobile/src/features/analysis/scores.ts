import { isCapped, type RepFeedback, type ScoredReport, type ScoreName } from '@chalkline/shared';

import type { TimelineMark } from '@/features/replay/timeline';
import { scoreTone, type Tone } from '@/theme';

/** Stands where nothing was measured. */
export const DASH = '–';

/** One of a report's five scores, as Analysis and the share card both show it. */
export interface ShownScore {
  label: string;
  /** The number, or a dash. */
  value: string;
  /** How much of its ring or bar is filled. */
  percent: number;
  tone: Tone;
  /** What the number needs beside it to be read rightly. */
  caveats: string[];
  /** All of the above, for a screen reader. */
  spoken: string;
}

const LABELS: Record<ScoreName, string> = {
  overall: 'Overall score',
  form: 'Form',
  rangeOfMotion: 'Range of motion',
  movementPattern: 'Movement pattern',
  injuryRisk: 'Injury risk',
};

const SUB_SCORES: ScoreName[] = ['form', 'rangeOfMotion', 'movementPattern', 'injuryRisk'];

/** `caption` is the word under the number. */
export function overallScore(report: ScoredReport): ShownScore & { caption: string } {
  const shown = shownScore(report, 'overall');
  return {
    ...shown,
    caption: report.overall === null ? 'No score' : (shown.caveats[0] ?? 'Overall'),
  };
}

export function subScores(report: ScoredReport): ShownScore[] {
  return SUB_SCORES.map((name) => shownScore(report, name));
}

/** Such as "7 of 10 checks seen". */
export function checksSeen({ checks }: ScoredReport): string {
  const seen = checks.filter(({ outcome }) => outcome !== 'unseen');
  return `${seen.length} of ${checks.length} checks seen`;
}

/** However tidy a missed attempt was, it must not look like a good rep. */
export function repTone(report: ScoredReport, rep: RepFeedback): Tone {
  return rep.completed ? scoreTone(rep.score, isCapped(report, 'overall')) : 'neutral';
}

/** Each rep on the scrubber, in its score's colour. */
export function repMarks(report: ScoredReport): TimelineMark[] {
  return report.reps.map((rep) => ({
    fromSeconds: rep.startSeconds,
    toSeconds: rep.endSeconds,
    tone: repTone(report, rep),
  }));
}

function shownScore(report: ScoredReport, name: ScoreName): ShownScore {
  const label = LABELS[name];
  const score = report[name];
  if (score === null) {
    return {
      label,
      value: DASH,
      percent: 0,
      tone: 'neutral',
      caveats: [],
      spoken: `${label} not judged`,
    };
  }
  const caveats = [
    ...(name === 'injuryRisk' ? ['Higher is safer'] : []),
    ...(isCapped(report, name) ? ['Partly seen'] : []),
  ];
  return {
    label,
    value: String(score),
    percent: score,
    // The first analyser scored missed attempts too.
    tone: report.detectedReps === 0 ? 'neutral' : scoreTone(score, isCapped(report, name)),
    caveats,
    spoken: [`${label} ${score} out of 100`, ...caveats].join('. '),
  };
}
