import { Module } from '@nestjs/common';

import { AnalysisModule } from './analysis/analysis.module';
import { AuthModule } from './auth/auth.module';
import { DatabaseModule } from './db/database.module';
import { HealthModule } from './health/health.module';
import { ImportModule } from './import/import.module';
import { LeaderboardModule } from './leaderboard/leaderboard.module';
import { LiftsModule } from './lifts/lifts.module';
import { PlaybackModule } from './playback/playback.module';
import { ProfileModule } from './profile/profile.module';
import { UploadModule } from './upload/upload.module';

@Module({
  imports: [
    DatabaseModule,
    // The features.
    HealthModule,
    AuthModule,
    ProfileModule,
    LiftsModule,
    UploadModule,
    AnalysisModule,
    LeaderboardModule,
    ImportModule,
    PlaybackModule,
  ],
})
export class AppModule {}
