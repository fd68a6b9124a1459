import { Module } from '@nestjs/common';

import { AnalysisModule } from './analysis/analysis.module';
import { AuthModule } from './auth/auth.module';
import { DatabaseModule } from './db/database.module';
import { HealthModule } from './health/health.module';
import { LiftsModule } from './lifts/lifts.module';
import { ProfileModule } from './profile/profile.module';

@Module({
  imports: [
    DatabaseModule,
    // The features.
    HealthModule,
    AuthModule,
    ProfileModule,
    LiftsModule,
    AnalysisModule,
  ],
})
export class AppModule {}
