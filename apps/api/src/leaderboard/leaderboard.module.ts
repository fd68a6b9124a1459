import { Module } from '@nestjs/common';

import { LiftsModule } from '../lifts/lifts.module';
import { EntryRefresher } from './entry-refresher';
import { LeaderboardController } from './leaderboard.controller';
import { LeaderboardService } from './leaderboard.service';

@Module({
  imports: [LiftsModule],
  controllers: [LeaderboardController],
  providers: [EntryRefresher, LeaderboardService],
})
export class LeaderboardModule {}
