import { upgradeReport, type Analysis, type Track } from '@chalkline/shared';
import { Injectable, NotFoundException } from '@nestjs/common';
import { eq } from 'drizzle-orm';

import { Database } from '../../infrastructure/database/database';
import { RESCORES_PER_LIFTER } from '../../infrastructure/rate-limits/limits';
import { RateLimiter } from '../../infrastructure/rate-limits/rate-limiter';
import { analyses } from '../../lifts/analyses.tables';
import { isOwnLift } from '../../lifts/lifts.repository';
import { lifts } from '../../lifts/lifts.tables';
import { VideoStates } from '../lifecycle/video-states';

@Injectable()
export class AnalysisService {
  constructor(
    private readonly database: Database,
    private readonly limiter: RateLimiter,
    private readonly states: VideoStates,
  ) {}

  async rescore(userId: string, liftId: string): Promise<void> {
    await this.limiter.spend(RESCORES_PER_LIFTER, userId);
    await this.states.rescore(userId, liftId);
  }

  async get(userId: string, liftId: string): Promise<Analysis> {
    const [row] = await this.database.orm
      .select({ id: analyses.id, report: analyses.report, createdAt: analyses.createdAt })
      .from(analyses)
      .innerJoin(lifts, eq(lifts.id, analyses.liftId))
      .where(isOwnLift(userId, liftId));
    if (!row) throw new NotFoundException('That lift has no analysis.');
    return {
      id: row.id,
      liftId,
      userId,
      ...upgradeReport(row.report),
      createdAt: row.createdAt.toISOString(),
    };
  }

  async getTrack(userId: string, liftId: string): Promise<Track> {
    const [row] = await this.database.orm
      .select({ track: analyses.track })
      .from(analyses)
      .innerJoin(lifts, eq(lifts.id, analyses.liftId))
      .where(isOwnLift(userId, liftId));
    if (!row?.track) throw new NotFoundException('That lift has nothing to replay.');
    return row.track;
  }
}
