import type { ScoredReport } from '@chalkline/shared';
import { medianBy } from 'es-toolkit';
import type { ObservedPull } from '../observation';

/** A plate hides all of its place. Hands, a bare bar and shadows hide less than this share. */
const MAX_BARE_COVER = 0.45;

/** Finding no plate proves nothing. It is absent only where the room shows wherever one could be. */
export function loadedBarOf(
  pulls: readonly Pick<ObservedPull, 'plate' | 'plateCover'>[],
): ScoredReport['loadedBar'] {
  if (pulls.some(({ plate }) => plate.length > 0)) return 'seen';
  return medianBy(pulls, ({ plateCover }) => plateCover) <= MAX_BARE_COVER ? 'absent' : 'doubtful';
}
