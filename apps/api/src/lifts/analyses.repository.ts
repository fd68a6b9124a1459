import type { AnalysisResult } from '@chalkline/analysis';
import { isCapped } from '@chalkline/shared';
import { eq } from 'drizzle-orm';

import type { Transaction } from '../infrastructure/database/database';
import { analyses } from './analyses.tables';
import { recogniseFootage } from './recognise-footage';

export async function addAnalysis(
  tx: Transaction,
  liftId: string,
  { report, track, fingerprint }: AnalysisResult,
  createdAt: Date,
): Promise<void> {
  const { overall, detectedReps, errorReason } = report;
  const partlySeen = report.errorReason === null && isCapped(report, 'overall');
  const speeds = report.reps
    .filter((rep) => rep.completed)
    .flatMap((rep) => rep.meanSpeedMps ?? []);
  const fastestRepMps = speeds.length > 0 ? Math.max(...speeds) : null;
  await tx.insert(analyses).values({
    liftId,
    overall,
    detectedReps,
    partlySeen,
    fastestRepMps,
    errorReason,
    report,
    track,
    createdAt,
  });
  if (fingerprint) await recogniseFootage(tx, liftId, fingerprint);
}

/** An analysis's time breaks ties on form, so a score that comes out the same keeps its time. */
export async function replaceAnalysis(
  tx: Transaction,
  liftId: string,
  result: AnalysisResult,
  now: Date,
): Promise<void> {
  const [old] = await tx
    .delete(analyses)
    .where(eq(analyses.liftId, liftId))
    .returning({ overall: analyses.overall, createdAt: analyses.createdAt });
  const createdAt = old?.overall === result.report.overall ? old.createdAt : now;
  await addAnalysis(tx, liftId, result, createdAt);
}

export async function deleteAnalysis(tx: Transaction, liftId: string): Promise<void> {
  await tx.delete(analyses).where(eq(analyses.liftId, liftId));
}
