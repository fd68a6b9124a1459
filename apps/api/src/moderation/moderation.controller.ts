import { rowReportSchema, sanctionSchema, type RowReport, type Sanction } from '@chalkline/shared';
import { Body, Controller, Get, HttpStatus, Post } from '@nestjs/common';

import { UserId } from '../auth/auth.guard';
import { Answers } from '../infrastructure/http/open-api';
import { UuidParam } from '../infrastructure/http/uuid-param';
import { ReportsService } from './reports.service';
import { SanctionsService } from './sanctions.service';

@Controller('leaderboard')
export class ModerationController {
  constructor(
    private readonly reports: ReportsService,
    private readonly sanctions: SanctionsService,
  ) {}

  @Post('reports')
  @Answers(HttpStatus.NO_CONTENT, 'The operator has the report.')
  report(
    @UserId() userId: string,
    @Body({ schema: rowReportSchema }) report: RowReport,
  ): Promise<void> {
    return this.reports.file(userId, report);
  }

  @Get('sanctions')
  @Answers(HttpStatus.OK, "What was done to this lifter's rows.", sanctionSchema.array())
  listSanctions(@UserId() userId: string): Promise<Sanction[]> {
    return this.sanctions.list(userId);
  }

  @Post('sanctions/:sanctionId/seen')
  @Answers(HttpStatus.NO_CONTENT, 'The lifter has read of it.')
  markSeen(@UserId() userId: string, @UuidParam('sanctionId') id: string): Promise<void> {
    return this.sanctions.markSeen(userId, id);
  }
}
