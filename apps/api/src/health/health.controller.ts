import { Controller, Get, HttpStatus } from '@nestjs/common';
import { sql } from 'drizzle-orm';

import { Public } from '../auth/auth.guard';
import { Database } from '../db/database';
import { Answers } from '../http/open-api';

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @Public()
  @Answers(HttpStatus.OK, 'The database answers.')
  async check(): Promise<{ status: 'ok' }> {
    await this.database.orm.execute(sql`select 1`);
    return { status: 'ok' };
  }
}
