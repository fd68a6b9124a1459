import type { RowReport, RowReportReason } from '@chalkline/shared';
import { Injectable } from '@nestjs/common';
import { and, countDistinct, desc, eq, min, sql } from 'drizzle-orm';

import { Database } from '../infrastructure/database/database';
import { Clock } from '../infrastructure/dependencies';
import { REPORTS_PER_LIFTER } from '../infrastructure/rate-limits/limits';
import { RateLimiter } from '../infrastructure/rate-limits/rate-limiter';
import { findRival } from '../leaderboard/find-rival';
import { isOnBoard } from '../leaderboard/leaderboard.service';
import { leaderboardEntries as entries } from '../leaderboard/leaderboard.tables';
import { lifts, type LiftRow } from '../lifts/lifts.tables';
import { profiles } from '../profile/profile.tables';
import { rowReports } from './moderation.tables';

const REPORT_KEY = [
  rowReports.userId,
  rowReports.reporterId,
  rowReports.reason,
  rowReports.category,
  rowReports.periodKey,
];

/** All the reports of one name, one lift, or one lifter's totals. */
export interface ReportGroup {
  lifterId: string;
  displayName: string;
  reason: RowReportReason;
  lift: LiftRow | null;
  boards: string;
  reporters: number;
}

/** A report only tells the operator. No number of them changes a board. */
@Injectable()
export class ReportsService {
  constructor(
    private readonly database: Database,
    private readonly limiter: RateLimiter,
    private readonly clock: Clock,
  ) {}

  /** A second report of the same row replaces the reporter's first. */
  async file(reporterId: string, { lifterId, reason, ...board }: RowReport): Promise<void> {
    await this.limiter.spend(REPORTS_PER_LIFTER, reporterId);
    const { orm } = this.database;
    const { userId, displayName } = await findRival(orm, reporterId, lifterId);
    const [entry] = await orm
      .select()
      .from(entries)
      .where(and(isOnBoard(board), eq(entries.userId, userId)));

    const liftId = reason === 'lift' && entry?.lift ? entry.lift.id : null;
    const seen = { displayName, liftId, createdAt: this.clock.now() };
    await orm
      .insert(rowReports)
      .values({ userId, reporterId, reason, ...board, ...seen })
      .onConflictDoUpdate({ target: REPORT_KEY, set: seen });
  }

  /** The most reported first. */
  list(): Promise<ReportGroup[]> {
    const { displayName, reason, category, periodKey } = rowReports;
    const reporters = countDistinct(rowReports.reporterId);
    const boards = sql<string>`string_agg(distinct ${category} || ' ' || ${periodKey}, ', ')`;
    return this.database.orm
      .select({ lifterId: profiles.lifterId, displayName, reason, lift: lifts, boards, reporters })
      .from(rowReports)
      .innerJoin(profiles, eq(profiles.userId, rowReports.userId))
      .leftJoin(lifts, eq(lifts.id, rowReports.liftId))
      .groupBy(profiles.lifterId, displayName, reason, lifts.id)
      .orderBy(desc(reporters), min(rowReports.createdAt));
  }

  /** Gives how many there were. */
  async dismiss(userId: string): Promise<number> {
    const { orm } = this.database;
    return (await orm.delete(rowReports).where(eq(rowReports.userId, userId)).returning()).length;
  }
}
