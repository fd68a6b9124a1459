import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';

import { Database } from '../infrastructure/database/database';
import { analyses } from '../lifts/analyses.tables';
import { lifts } from '../lifts/lifts.tables';
import { exportCsv, type ExportedLift } from './export-csv';

/** The scores alone: with its rep-by-rep words, a long log's reports run to tens of megabytes. */
const scores = sql<ExportedLift['scores']>`(
  select to_json(scores) from json_to_record(${analyses.report})
    as scores(overall int, form int, "rangeOfMotion" int, "movementPattern" int, "injuryRisk" int)
)`;

@Injectable()
export class ExportService {
  constructor(private readonly database: Database) {}

  /** The whole log as CSV, oldest first. */
  async export(userId: string): Promise<string> {
    const { id, performedAt, weightKg, reps, est1rmKg, note, verified } = lifts;
    const log = await this.database.orm
      .select({ id, performedAt, weightKg, reps, est1rmKg, note, verified, scores })
      .from(lifts)
      .leftJoin(analyses, eq(analyses.liftId, id))
      .where(eq(lifts.userId, userId))
      .orderBy(performedAt, lifts.createdAt, id);
    return exportCsv(log);
  }
}
