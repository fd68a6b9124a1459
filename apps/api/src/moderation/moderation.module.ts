import { Module } from '@nestjs/common';

import { LiftsModule } from '../lifts/lifts.module';
import { ProfileModule } from '../profile/profile.module';
import { ModerateCommand } from './moderate-command';
import { ModerationController } from './moderation.controller';
import { ReportsService } from './reports.service';
import { SanctionsService } from './sanctions.service';

@Module({
  imports: [LiftsModule, ProfileModule],
  controllers: [ModerationController],
  providers: [ModerateCommand, ReportsService, SanctionsService],
})
export class ModerationModule {}
