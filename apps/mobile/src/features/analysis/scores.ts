import type { RepFeedback, ScoredReport, ScoreName } from '@chalkline/shared';

import { scoreTone, type Tone } from '@/theme';

/** One of a report's five scores, as Analysis and the share card both show it. */
export interface ShownScore {
  label: string;
  score: number | null;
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

export function overallScore(report: ScoredReport): ShownScore {
  return shownScore(report, 'overall');
}

export function subScores(report: ScoredReport): ShownScore[] {
  return SUB_SCORES.map((name) => shownScore(report, name));
}

/** However tidy a missed attempt was, it must not look like a good rep. */
export function repTone(report: ScoredReport, rep: RepFeedback): Tone {
  return rep.completed ? scoreTone(rep.score, report.partlySeen.includes('overall')) : 'neutral';
}

function shownScore(report: ScoredReport, name: ScoreName): ShownScore {
  const label = LABELS[name];
  const score = report[name];
  const partlySeen = report.partlySeen.includes(name);
  const caveats = [
    ...(name === 'injuryRisk' ? ['Higher is safer'] : []),
    ...(partlySeen ? ['Partly seen'] : []),
  ];
  const spoken = [
    score === null ? `${label} not judged` : `${label} ${score} out of 100`,
    ...caveats,
  ].join('. ');
  return { label, score, tone: scoreTone(score, partlySeen), caveats, spoken };
}
