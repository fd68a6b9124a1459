import { Module } from '@nestjs/common';

import { JobsModule } from '../jobs/jobs.module';
import { LiftersModule } from '../lifters/lifters.module';
import { MediaModule } from '../media/media.module';
import { PlaybackModule } from '../playback/playback.module';
import { AnalysisController } from './analysis.controller';
import { AnalysisJobs } from './analysis.jobs';
import { AnalysisService } from './analysis.service';

@Module({
  imports: [JobsModule, LiftersModule, MediaModule, PlaybackModule],
  controllers: [AnalysisController],
  providers: [AnalysisService, AnalysisJobs],
  exports: [AnalysisJobs],
})
export class AnalysisModule {}
