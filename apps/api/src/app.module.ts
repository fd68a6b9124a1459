import { Module, type DynamicModule } from '@nestjs/common';

import { AuthModule } from './auth/auth.module';
import { ImportModule } from './import/import.module';
import { Database } from './infrastructure/database/database';
import { providersOf, type Dependencies } from './infrastructure/dependencies';
import { JobQueue } from './infrastructure/jobs/job-queue';
import { MediaStore } from './infrastructure/media/media-store';
import { VideoRemover } from './infrastructure/media/video-remover';
import { Metrics } from './infrastructure/metrics';
import { Gauges } from './infrastructure/monitoring/gauges';
import { HealthController } from './infrastructure/monitoring/health.controller';
import { Heartbeat } from './infrastructure/monitoring/heartbeat';
import { MetricsServer } from './infrastructure/monitoring/metrics-server';
import { RateLimiter } from './infrastructure/rate-limits/rate-limiter';
import type { Settings } from './infrastructure/settings';
import { LeaderboardModule } from './leaderboard/leaderboard.module';
import { LiftsModule } from './lifts/lifts.module';
import { ModerationModule } from './moderation/moderation.module';
import { PagesController } from './pages/pages.controller';
import { ProfileModule } from './profile/profile.module';
import { VideosModule } from './videos/videos.module';

const INFRASTRUCTURE = [Database, JobQueue, MediaStore, VideoRemover, RateLimiter];
const MONITORING = [Metrics, Heartbeat, Gauges, MetricsServer];

@Module({
  imports: [
    AuthModule,
    LiftsModule,
    ProfileModule,
    VideosModule,
    LeaderboardModule,
    ModerationModule,
    ImportModule,
  ],
  controllers: [PagesController, HealthController],
})
export class AppModule {
  /** Global, so that any feature can inject the settings, a dependency or the infrastructure. */
  static of(settings: Settings, dependencies: Dependencies): DynamicModule {
    const providers = [...providersOf(settings, dependencies), ...INFRASTRUCTURE, ...MONITORING];
    return { module: AppModule, global: true, providers, exports: providers };
  }
}
