import { Module } from '@nestjs/common';

import { LiftsModule } from '../lifts/lifts.module';
import { ExportService } from './export.service';
import { ImportController } from './import.controller';
import { ImportService } from './import.service';
import { PastImportsController } from './past-imports.controller';
import { PastImportsService } from './past-imports.service';

@Module({
  imports: [LiftsModule],
  controllers: [ImportController, PastImportsController],
  providers: [ImportService, ExportService, PastImportsService],
})
export class ImportModule {}
