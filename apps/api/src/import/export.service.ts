import { Injectable } from '@nestjs/common';
import { eq, getTableColumns, sql } from 'drizzle-orm';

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
    const log = await this.database.orm
      .select({ ...getTableColumns(lifts), scores })
      .from(lifts)
      .leftJoin(analyses, eq(analyses.liftId, lifts.id))
      .where(eq(lifts.userId, userId))
      .orderBy(lifts.performedAt, lifts.createdAt, lifts.id);
    return exportCsv(log);
  }
}
