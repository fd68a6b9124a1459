import { medianBy } from 'es-toolkit';
import type { Facing } from '../observation';
import { skeletonOf } from '../skeleton';
import type { SparseTracks } from '../tracks';
import { decideRise } from './decide-rise';
import { decideSet, isPull, type DecidedRise } from './decide-set';
import { featuresOf } from './features';
import { lockoutSecondsOf } from './lockout';
import { findMovements } from './movement';

/** Every rise in a clip, with its features and what it was taken for. */
export function decideRises(tracks: SparseTracks): DecidedRise[] {
  const alone = findMovements(tracks).map((movement) => {
    const features = featuresOf(movement);
    return { ...movement, features, ...decideRise(features) };
  });
  return decideSet(alone);
}

/** The reps and the missed attempts. */
export function findPulls(tracks: SparseTracks): DecidedRise[] {
  const pulls = decideRises(tracks).filter(isPull);
  const facing = facingOf(pulls);
  const skeletons = tracks.coarsePoses.map(skeletonOf);
  return pulls.map((pull) => {
    if (pull.outcome !== 'rep') return pull;
    const topSeconds = lockoutSecondsOf(pull.rise, skeletons, facing);
    return { ...pull, rise: { ...pull.rise, topSeconds } };
  });
}

/** Bent over, the shoulders are ahead of the hips. */
export function facingOf(pulls: DecidedRise[]): Facing {
  const bent = pulls.flatMap(({ bottom }) => bottom);
  return medianBy(bent, ({ shoulder, hip }) => shoulder.x - hip.x) < 0 ? -1 : 1;
}
