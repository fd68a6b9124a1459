import { Module } from '@nestjs/common';

import { JobsModule } from '../jobs/jobs.module';
import { MediaModule } from '../media/media.module';
import { PlaybackController } from './playback.controller';
import { PlaybackJobs } from './playback.jobs';
import { PlaybackService } from './playback.service';

@Module({
  imports: [JobsModule, MediaModule],
  controllers: [PlaybackController],
  providers: [PlaybackService, PlaybackJobs],
  exports: [PlaybackJobs],
})
export class PlaybackModule {}
