import { basename } from 'node:path';

import type { Analyser } from '../../apps/api/src/infrastructure/dependencies';
import { queryOnce } from '../../dev/database';
import { fixedAnalysis } from './fixed-analysis';

/** Counts as many reps as were logged. An analyser is never told those, so it looks them up. */
export function createFixedAnalyser(databaseUrl: string): Analyser {
  return {
    async analyse(path) {
      const [lift] = await queryOnce<{ reps: number }>(
        databaseUrl,
        'select reps from lifts where video_key = $1',
        [basename(path, '.mp4')],
      );
      if (!lift) throw new Error('No lift has this video.');
      return fixedAnalysis(lift.reps);
    },
  };
}
