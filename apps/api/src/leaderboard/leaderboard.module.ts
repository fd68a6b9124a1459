import { Module } from '@nestjs/common';

import { LiftsModule } from '../lifts/lifts.module';
import { EntryRefresher } from './entry-refresher';
import { HiddenLiftersController } from './hidden-lifters.controller';
import { HiddenLiftersService } from './hidden-lifters.service';
import { LeaderboardController } from './leaderboard.controller';
import { LeaderboardService } from './leaderboard.service';

@Module({
  imports: [LiftsModule],
  controllers: [HiddenLiftersController, LeaderboardController],
  providers: [EntryRefresher, HiddenLiftersService, LeaderboardService],
})
export class LeaderboardModule {}
