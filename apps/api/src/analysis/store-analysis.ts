import type { AnalysisResult } from '@chalkline/analysis';
import { eq } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { nextUpdatedAt, refreshVerified } from '../lifts/computed-fields';
import { lifts } from '../lifts/lifts.tables';
import { analyses } from './analysis.tables';

/** Gives a lift its analysis, and the status and mark that follow. `tx` comes from `LifterChanges`. */
export async function storeAnalysis(
  tx: Transaction,
  liftId: string,
  { report, track }: AnalysisResult,
  now: Date,
): Promise<void> {
  const isScored = report.errorReason === null;
  await tx.insert(analyses).values({
    liftId,
    overall: report.overall,
    detectedReps: report.detectedReps,
    partlySeen: isScored && report.partlySeen.includes('overall'),
    errorReason: report.errorReason,
    report,
    track,
    createdAt: now,
  });
  await tx
    .update(lifts)
    .set({ status: isScored ? 'analysed' : 'failed', updatedAt: nextUpdatedAt(now) })
    .where(eq(lifts.id, liftId));
  await refreshVerified(tx, liftId);
}
