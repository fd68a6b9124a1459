import { listOf } from './phrases';
import { fadesFromRep, type SetSummary } from './summary';

/** The bands that the app shows as green and as amber. */
const GOOD_FROM = 80;
const FAIR_FROM = 60;

function faultlessVerdict({ blindSpot, nearLimit }: SetSummary, effort: string): string {
  if (blindSpot)
    return `Counted, but this video does not show enough to judge the whole ${effort}.`;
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
  if (blindSpot) return `Only partly seen. One thing to work on: ${fault}.`;
  if (overall >= GOOD_FROM) return `A good ${effort}. Next to polish: ${fault}.`;
  if (overall >= FAIR_FROM) return `Room to improve. First to fix: ${fault}.`;
  const topFaults = faulted.slice(0, 2).map(({ check }) => check.title.toLowerCase());
  return `Fix before adding weight: ${listOf(topFaults)}.`;
}
