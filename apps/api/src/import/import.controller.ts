import {
  IMPORT_TOO_BIG_MESSAGE,
  importQuerySchema,
  importResultSchema,
  MAX_IMPORT_BYTES,
  type ImportQuery,
  type ImportResult,
} from '@chalkline/shared';
import {
  Controller,
  Get,
  Header,
  HttpStatus,
  PayloadTooLargeException,
  Post,
  Query,
  Req,
  UnsupportedMediaTypeException,
} from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiProduces } from '@nestjs/swagger';
import type { Request } from 'express';
import readBody from 'raw-body';

import { UserId } from '../auth/auth.guard';
import { OwnConcurrency } from '../auth/lifter-concurrency';
import { Answers } from '../infrastructure/http/open-api';
import { invalidFields } from '../infrastructure/http/refusals';
import { ALL_IMPORTS_AT_ONCE, IMPORTS_AT_ONCE } from '../infrastructure/rate-limits/concurrencies';
import { ConcurrencyLimiter } from '../infrastructure/rate-limits/concurrency-limiter';
import { IMPORTS_PER_LIFTER } from '../infrastructure/rate-limits/limits';
import { RateLimiter } from '../infrastructure/rate-limits/rate-limiter';
import { ExportService } from './export.service';
import { ImportService } from './import.service';
import { ImportError } from './read/problems';

@Controller('lifts')
export class ImportController {
  private readonly allImports = new ConcurrencyLimiter(ALL_IMPORTS_AT_ONCE);

  constructor(
    private readonly importer: ImportService,
    private readonly exporter: ExportService,
    private readonly limiter: RateLimiter,
  ) {}

  @Post('import')
  @OwnConcurrency(IMPORTS_AT_ONCE)
  @ApiConsumes('text/csv')
  @ApiBody({ type: String })
  @Answers(HttpStatus.OK, 'The sets that are new, and what was left out.', importResultSchema)
  async import(
    @UserId() userId: string,
    @Query({ schema: importQuerySchema }) query: ImportQuery,
    @Req() request: Request,
  ): Promise<ImportResult> {
    await this.limiter.spend(IMPORTS_PER_LIFTER, userId);
    return this.allImports.run('everyone', async () =>
      this.importer.import(userId, await readCsvBody(request), query).catch(refuse),
    );
  }

  @Get('export')
  @Header('Content-Type', 'text/csv; charset=utf-8')
  @Header('Content-Disposition', 'attachment; filename="chalkline.csv"')
  @ApiProduces('text/csv')
  @Answers(HttpStatus.OK, 'The whole log with its scores, which the import reads back.')
  export(@UserId() userId: string): Promise<string> {
    return this.exporter.export(userId);
  }
}

function refuse(error: unknown): never {
  throw error instanceof ImportError ? invalidFields({ [error.field]: error.message }) : error;
}

/** Read here and not in middleware, so that only a signed-in lifter's file is held in memory. */
function readCsvBody(request: Request): Promise<Buffer> {
  if (request.is('text/csv') === false) {
    throw new UnsupportedMediaTypeException('Send the file as text/csv.');
  }
  const size = { length: request.get('content-length'), limit: MAX_IMPORT_BYTES };
  return readBody(request, size).catch((error: unknown) => {
    const isTooBig = error instanceof Error && 'limit' in error;
    throw isTooBig ? new PayloadTooLargeException(IMPORT_TOO_BIG_MESSAGE) : error;
  });
}
