import { FAIR_SCORE_FROM, GOOD_SCORE_FROM } from '@chalkline/shared';
import { fadesFromRep, type SetSummary } from './summary';

function faultlessVerdict(
  { blindSpot, nearLimit, missedAttempts }: SetSummary,
  effort: string,
): string {
  if (blindSpot) return 'Only partly seen, so the form is not fully judged.';
  if (missedAttempts > 0) return 'Sound form, but not every pull reached lockout.';
  if (nearLimit) return `A sound ${effort}. One to watch: ${nearLimit.name.toLowerCase()}.`;
  return `A clean ${effort}. Keep lifting like this.`;
}

/** The one line beside the score. */
export function verdictOf(summary: SetSummary, overall: number): string {
  const { scoredReps, faulted, blindSpot } = summary;
  if (!scoredReps.some(({ pull }) => pull.completed)) return 'A missed attempt: no lockout.';

  const effort = scoredReps.length === 1 ? 'pull' : 'set';
  const [worst] = faulted;
  if (!worst) return faultlessVerdict(summary, effort);

  const fault = worst.check.title.toLowerCase();
  const fadesFrom = fadesFromRep(worst, scoredReps);
  if (fadesFrom) return `Form faded from rep ${fadesFrom}: ${fault}.`;
  if (blindSpot) return `Only partly seen. To work on: ${fault}.`;
  if (overall >= GOOD_SCORE_FROM) return `Mostly sound. First to fix: ${fault}.`;
  if (overall >= FAIR_SCORE_FROM) return `Room to improve. First to fix: ${fault}.`;
  return `Fix this before adding weight: ${fault}.`;
}
