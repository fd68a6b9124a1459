import type { Finding, RepFeedback } from '../report';

/** A rep's findings, less the readings that were only near their limit. */
export function faultsOf(rep: RepFeedback): Finding[] {
  'worklet';
  return rep.findings.filter(({ check }) => rep.faults.includes(check));
}
