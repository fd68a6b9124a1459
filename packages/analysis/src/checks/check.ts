import type { Finding, ScoreName } from '@chalkline/shared';
import type { MeasuredPull } from '../measure/measure-set';
import type { Reading } from '../measure/reading';
import type { View } from '../measure/view';

export type SubScore = Exclude<ScoreName, 'overall'>;

/** One fault: how it is measured, where it begins, what it costs and what a coach says of it. */
export interface Check {
  id: string;
  /** What is measured, such as "Back rounding". */
  name: string;
  /** The fault, such as "Rounded back". */
  title: string;
  part: Finding['part'];
  /** The camera angles that can show it. */
  views: readonly View[];
  /** Higher is worse. Null where this pull does not show it. */
  measure: (pull: MeasuredPull) => Reading | null;
  unit: string;
  /** A reading past this is a fault. */
  limit: number;
  /** How far a reading can be off. Points begin to go this far before the limit. */
  error: number;
  /** A reading that no coach would miss. */
  marked: number;
  /** The points that a marked fault takes from an otherwise clean rep. */
  cost: number;
  subScores: readonly SubScore[];
  words: CheckWords;
}

export interface CheckWords {
  /** Follows a figure, as in "12% curve". */
  measure: string;
  /** Follows "expected", as in "expected a flat back". */
  expected: string;
  /** Left out where merely avoiding the fault is nothing to praise. */
  strength?: string;
  /** What was seen, given its figure. It starts in lower case and has no full stop. */
  fault: (figure: string) => string;
  cue: string;
  /** Follows "Drill:". */
  drill: string;
  /** Says what was seen. It never predicts an injury. */
  safetyNote?: string;
}
