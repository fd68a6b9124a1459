import { isVerified } from '@chalkline/shared';
import { eq, sql, type SQL } from 'drizzle-orm';

import { analyses } from '../analysis/analysis.tables';
import type { Transaction } from '../db/database';
import { lifts } from './lifts.tables';

/** Phones tell a lift's versions apart by `updatedAt`, so it advances even if clocks disagree. */
export function nextUpdatedAt(now: Date): SQL {
  return sql`greatest(${now.toISOString()}, ${lifts.updatedAt} + interval '1 millisecond')`;
}

/** Applies the Verified rule to a lift as it now stands, if it has an analysis. */
export async function refreshVerified(tx: Transaction, liftId: string): Promise<void> {
  const [facts] = await tx
    .select({
      loggedReps: lifts.reps,
      weightRaised: lifts.weightRaised,
      detectedReps: analyses.detectedReps,
      overall: analyses.overall,
    })
    .from(lifts)
    .innerJoin(analyses, eq(analyses.liftId, lifts.id))
    .where(eq(lifts.id, liftId));
  if (!facts) return;
  const verified = isVerified(facts);
  await tx.update(lifts).set({ verified }).where(eq(lifts.id, liftId));
}
