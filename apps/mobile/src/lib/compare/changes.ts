import { faultsOf, SPEED_ERROR_MPS, type RepFeedback, type ScoredReport } from '@chalkline/shared';
import { round } from 'es-toolkit';

import { haveSameScale, outcomeOf, valueChange } from '../filmed-set';

export interface ComparedRep {
  report: ScoredReport;
  rep: RepFeedback;
}

/** One difference between an earlier rep and a later one. */
export interface Change {
  title: string;
  /** Such as "From 0.50 to 0.40 m/s". */
  detail?: string;
  /** Speed is never scored, so a change in it is neither better nor worse. */
  verdict: 'better' | 'worse' | 'neither';
}

/** `error` is how far two readings of one pull can differ. */
const BAR_MEASURES = [
  { field: 'pullSeconds', unit: 's', error: 0.2, up: 'A longer pull', down: 'A quicker pull' },
  {
    field: 'meanSpeedMps',
    unit: 'm/s',
    error: SPEED_ERROR_MPS,
    up: 'A faster bar',
    down: 'A slower bar',
  },
  {
    field: 'peakSpeedMps',
    unit: 'm/s',
    error: 0.1,
    up: 'A higher peak speed',
    down: 'A lower peak speed',
  },
  {
    field: 'distanceM',
    unit: 'm',
    error: 0.05,
    up: 'The bar rose further',
    down: 'The bar rose less far',
  },
] as const;

/** One lift scores this far apart from two camera angles. */
const SCORE_ERROR = 8;

/** What changed by more than the measuring error: form first, then the bar. */
export function changesBetween(earlier: ComparedRep, later: ComparedRep): Change[] {
  const form = haveSameScale(earlier.report, later.report)
    ? [
        ...scoreChange(earlier.rep, later.rep),
        ...faultsOnlyIn(earlier, later, 'gone', 'better'),
        ...faultsOnlyIn(later, earlier, 'new', 'worse'),
        ...checkChanges(earlier.report, later.report),
      ]
    : [];
  return [...form, ...barChanges(earlier.rep, later.rep)];
}

function scoreChange({ score: before }: RepFeedback, { score: after }: RepFeedback): Change[] {
  if (before === null || after === null || Math.abs(after - before) <= SCORE_ERROR) return [];
  const detail = `From ${before} to ${after}`;
  return after > before
    ? [{ title: 'A higher score', detail, verdict: 'better' }]
    : [{ title: 'A lower score', detail, verdict: 'worse' }];
}

/** A fault that the other video could not have shown has neither come nor gone. */
function faultsOnlyIn(
  own: ComparedRep,
  other: ComparedRep,
  word: string,
  verdict: Change['verdict'],
): Change[] {
  if (other.rep.score === null) return [];
  const isClearOf = (check: string): boolean =>
    outcomeOf(other.report, check) !== 'unseen' &&
    !other.rep.findings.some((finding) => finding.check === check);
  return faultsOf(own.rep)
    .filter(({ check }) => isClearOf(check))
    .map(({ title }) => ({ title: `${title}: ${word}`, verdict }));
}

function checkChanges(earlier: ScoredReport, later: ScoredReport): Change[] {
  return later.checks.flatMap(({ check, outcome }): Change[] => {
    const change = valueChange(earlier, later, check);
    const isSoundInBoth = outcome === 'sound' && outcomeOf(earlier, check) === 'sound';
    if (!change || isSoundInBoth) return [];
    const { name, unit, before, after } = change;
    return [
      {
        title: `${name}: ${after < before ? 'less' : 'more'}`,
        detail: `From ${before} to ${after}${unit}, over the set`,
        verdict: after < before ? 'better' : 'worse',
      },
    ];
  });
}

function barChanges(earlier: RepFeedback, later: RepFeedback): Change[] {
  if (!earlier.completed || !later.completed) return [];
  return BAR_MEASURES.flatMap(({ field, unit, error, up, down }): Change[] => {
    const [before, after] = [earlier[field], later[field]];
    if (before === null || after === null || round(Math.abs(after - before), 2) <= error) return [];
    const detail = `From ${before.toFixed(2)} to ${after.toFixed(2)} ${unit}`;
    return [{ title: after > before ? up : down, detail, verdict: 'neither' }];
  });
}
