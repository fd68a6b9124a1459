import { Module } from '@nestjs/common';

import { JobsModule } from '../jobs/jobs.module';
import { LiftersModule } from '../lifters/lifters.module';
import { EntryRefresher } from './entry-refresher';
import { LeaderboardController } from './leaderboard.controller';
import { LeaderboardService } from './leaderboard.service';

@Module({
  imports: [JobsModule, LiftersModule],
  controllers: [LeaderboardController],
  providers: [EntryRefresher, LeaderboardService],
})
export class LeaderboardModule {}
