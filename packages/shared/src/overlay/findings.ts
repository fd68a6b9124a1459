import type { Finding, RepFeedback } from '../report';

/** A rep's findings, less the readings that were only near their limit. */
export function faultsOf(rep: RepFeedback): Finding[] {
  'worklet';
  return rep.findings.filter(({ check }) => rep.faults.includes(check));
}

/** The same reps with every other finding left out, so that one can be looked at alone. */
export function withOnly(finding: Finding, reps: RepFeedback[]): RepFeedback[] {
  return reps.map((rep) => ({ ...rep, findings: rep.findings.filter((own) => own === finding) }));
}
