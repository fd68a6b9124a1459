import { Module } from '@nestjs/common';

import { LiftsModule } from '../lifts/lifts.module';
import { AnalysisController } from './analysis/analysis.controller';
import { AnalysisJobs } from './analysis/analysis.jobs';
import { AnalysisService } from './analysis/analysis.service';
import { ClipController } from './clip/clip.controller';
import { ClipJobs } from './clip/clip.jobs';
import { ClipService } from './clip/clip.service';
import { VideoStates } from './lifecycle/video-states';
import { WorkSweeper } from './lifecycle/work-sweeper';
import { PlaybackController } from './playback/playback.controller';
import { PlaybackJobs } from './playback/playback.jobs';
import { PlaybackService } from './playback/playback.service';
import { SignedUrls } from './playback/signed-urls';
import { ThumbnailController } from './thumbnail/thumbnail.controller';
import { ThumbnailService } from './thumbnail/thumbnail.service';
import { UploadQuota } from './upload/upload-quota';
import { UploadController } from './upload/upload.controller';
import { UploadService } from './upload/upload.service';

@Module({
  imports: [LiftsModule],
  controllers: [
    UploadController,
    AnalysisController,
    PlaybackController,
    ThumbnailController,
    ClipController,
  ],
  providers: [
    VideoStates,
    WorkSweeper,
    UploadQuota,
    UploadService,
    AnalysisService,
    AnalysisJobs,
    PlaybackService,
    PlaybackJobs,
    SignedUrls,
    ThumbnailService,
    ClipService,
    ClipJobs,
  ],
})
export class VideosModule {}
