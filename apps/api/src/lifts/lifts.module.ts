import { Module } from '@nestjs/common';

import { LifterChanges } from './lifter-changes';
import { LiftsController } from './lifts.controller';
import { LiftsService } from './lifts.service';

@Module({
  controllers: [LiftsController],
  providers: [LiftsService, LifterChanges],
  exports: [LiftsService, LifterChanges],
})
export class LiftsModule {}
