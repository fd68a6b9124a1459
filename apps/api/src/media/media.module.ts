import { Module } from '@nestjs/common';

import { JobsModule } from '../jobs/jobs.module';
import { MediaStore } from './media-store';
import { WorkSweeper } from './work-sweeper';

@Module({
  imports: [JobsModule],
  providers: [MediaStore, WorkSweeper],
  exports: [MediaStore, WorkSweeper],
})
export class MediaModule {}
