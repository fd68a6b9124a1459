import { Module } from '@nestjs/common';

import { JobsModule } from '../jobs/jobs.module';
import { RateLimiter } from './rate-limiter';

@Module({ imports: [JobsModule], providers: [RateLimiter], exports: [RateLimiter] })
export class LimitsModule {}
