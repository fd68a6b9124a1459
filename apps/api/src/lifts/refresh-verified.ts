import { isVerified } from '@chalkline/shared';
import { eq } from 'drizzle-orm';

import type { Transaction } from '../infrastructure/database/database';
import { analyses } from './analyses.tables';
import { lifts } from './lifts.tables';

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
