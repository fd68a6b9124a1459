import { Module } from '@nestjs/common';

import { LiftersModule } from '../lifters/lifters.module';
import { MediaModule } from '../media/media.module';
import { LiftsController } from './lifts.controller';
import { LiftsService } from './lifts.service';

@Module({
  imports: [LiftersModule, MediaModule],
  controllers: [LiftsController],
  providers: [LiftsService],
})
export class LiftsModule {}
