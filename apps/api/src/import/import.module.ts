import { Module } from '@nestjs/common';

import { LiftsModule } from '../lifts/lifts.module';
import { ExportService } from './export.service';
import { ImportController } from './import.controller';
import { ImportService } from './import.service';

@Module({
  imports: [LiftsModule],
  controllers: [ImportController],
  providers: [ImportService, ExportService],
})
export class ImportModule {}
