import { Module } from '@nestjs/common';

import { AnalysisModule } from '../analysis/analysis.module';
import { LiftersModule } from '../lifters/lifters.module';
import { LimitsModule } from '../limits/limits.module';
import { MediaModule } from '../media/media.module';
import { UploadController } from './upload.controller';
import { UploadService } from './upload.service';

@Module({
  imports: [AnalysisModule, LiftersModule, LimitsModule, MediaModule],
  controllers: [UploadController],
  providers: [UploadService],
})
export class UploadModule {}
