import { pastImportSchema, type PastImport } from '@chalkline/shared';
import { Controller, Delete, Get, HttpStatus } from '@nestjs/common';

import { UserId } from '../auth/auth.guard';
import { Answers } from '../infrastructure/http/open-api';
import { UuidParam } from '../infrastructure/http/uuid-param';
import { PastImportsService } from './past-imports.service';

@Controller('imports')
export class PastImportsController {
  constructor(private readonly imports: PastImportsService) {}

  @Get()
  @Answers(HttpStatus.OK, 'The latest imports, newest first.', pastImportSchema.array())
  list(@UserId() userId: string): Promise<PastImport[]> {
    return this.imports.list(userId);
  }

  @Delete(':importId')
  @Answers(HttpStatus.NO_CONTENT, 'Its sets are gone, but for any that have a video.')
  undo(@UserId() userId: string, @UuidParam('importId') importId: string): Promise<void> {
    return this.imports.undo(userId, importId);
  }
}
