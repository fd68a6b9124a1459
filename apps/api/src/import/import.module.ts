import { Module } from '@nestjs/common';

import { LiftersModule } from '../lifters/lifters.module';
import { LimitsModule } from '../limits/limits.module';
import { ExportService } from './export.service';
import { ImportController } from './import.controller';
import { ImportService } from './import.service';

@Module({
  imports: [LiftersModule, LimitsModule],
  controllers: [ImportController],
  providers: [ImportService, ExportService],
})
export class ImportModule {}
