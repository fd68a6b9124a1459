import { Controller, Get, HttpStatus } from '@nestjs/common';

import { Database } from '../database/database';
import { Answers } from '../http/open-api';
import { Public } from '../http/public';

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @Public()
  @Answers(HttpStatus.OK, 'The database answers.')
  async check(): Promise<{ status: 'ok' }> {
    await this.database.ping();
    return { status: 'ok' };
  }
}
