import { isVerified, videoUseOf, type VerifiedFacts } from '@chalkline/shared';
import { and, eq, not, sql } from 'drizzle-orm';

import type { Transaction } from '../infrastructure/database/database';
import { analyses } from './analyses.tables';
import { footageClaims } from './footage.tables';
import { lifts } from './lifts.tables';

const verifiesAnotherSet = sql<boolean>`exists (
  select from ${lifts} as other
  where other.footage_id = ${lifts.footageId} and other.id <> ${lifts.id} and other.verified)`;

/** The first release's reports do not say. */
const loadedBar = sql<
  VerifiedFacts['loadedBar']
>`coalesce(${analyses.report} ->> 'loadedBar', 'doubtful')`;

/** Applies the Verified rule to a lift as it now stands, if it has an analysis. */
export async function refreshVerified(tx: Transaction, liftId: string): Promise<void> {
  const [row] = await tx
    .select({
      lift: lifts,
      claim: footageClaims,
      verifiesAnotherSet,
      detectedReps: analyses.detectedReps,
      overall: analyses.overall,
      loadedBar,
    })
    .from(lifts)
    .innerJoin(analyses, eq(analyses.liftId, lifts.id))
    .leftJoin(footageClaims, eq(footageClaims.footageId, lifts.footageId))
    .where(eq(lifts.id, liftId));
  if (!row) return;

  const { userId, performedAt, footageId, reps, weightKg, weightRaised } = row.lift;
  const videoUsed = videoUseOf(row);
  const verified = isVerified({ ...row, loggedReps: reps, weightKg, weightRaised, videoUsed });
  await tx.update(lifts).set({ verified, videoUsed }).where(eq(lifts.id, liftId));
  if (!verified || row.claim || !footageId) return;

  await tx.insert(footageClaims).values({ footageId, userId, performedAt }).onConflictDoNothing();
  // Another lifter may have claimed the footage a moment sooner.
  await refreshVerified(tx, liftId);
}

/** The lifter's sets that went without the mark while another set of theirs, which now has none, had it. */
export async function findLiftsWithFreedVideo(tx: Transaction, userId: string): Promise<string[]> {
  const rows = await tx
    .select({ id: lifts.id })
    .from(lifts)
    .innerJoin(footageClaims, eq(footageClaims.footageId, lifts.footageId))
    .where(
      and(
        eq(lifts.userId, userId),
        sql`${lifts.videoUsed} = 'another-set'`,
        eq(footageClaims.userId, userId),
        not(verifiesAnotherSet),
      ),
    )
    .orderBy(lifts.createdAt);
  return rows.map(({ id }) => id);
}
