import type { CheckId, Finding, ScoreName, Variant } from '@chalkline/shared';
import type { MeasuredPull } from '../body/measure-set';
import type { Reading } from './reading';

export type SubScore = Exclude<ScoreName, 'overall'>;

/** One measurement that speaks for a fault. Higher is worse. */
export interface Signal {
  /** Its name in the fitted limits. */
  id: string;
  /** Null where this pull does not show it. */
  read: (pull: MeasuredPull) => Reading | null;
  unit: '°' | ' cm';
  /** How far a reading can be off. */
  error: number;
  /** Follows the value and its unit, as in "6 cm of curve". Left out where no lifter needs it. */
  words?: string;
}

/** One fault: what shows it, what it costs, and what a coach says of it. */
export interface Check {
  id: CheckId;
  /** What the first signal measures, such as "Back rounding". */
  name: string;
  /** The fault, such as "Rounded back". */
  title: string;
  part: Finding['part'];
  /** Without the first, the check is not seen. The others support it. */
  signals: [Signal, ...Signal[]];
  /** Most faults lie ahead of or behind the lifter, where a camera in front cannot see them. */
  showsFromFront: boolean;
  /** The share of the severity that a camera in front would put in doubt, if not the usual. */
  doubtFromFront?: number;
  /** The lifts in which this is no fault. */
  notFor?: Variant[];
  /** The lifts that rightly come closer to it, and by how much severity. */
  leeway?: Partial<Record<Variant, number>>;
  /** The points that the slightest fault takes from an otherwise clean rep: over 20. */
  cost: number;
  subScores: SubScore[];
  /** What was seen. It starts in lower case and has no full stop. */
  describe: (pull: MeasuredPull, isMarked: boolean) => string;
  /** Opposite faults share theirs, which is then earned only by avoiding both. */
  strength: string;
  /** Says what was seen. It never predicts an injury. */
  safetyNote?: string;
}

/** The lifts that are not meant to start on the floor. */
export const OFF_THE_FLOOR: Variant[] = ['romanian', 'block'];

export const GOOD_START = 'You started with your hips at a good height.';
export const GOOD_FINISH = 'You finished tall, with hips and knees locked.';
