import { Controller, Get, HttpStatus, StreamableFile } from '@nestjs/common';

import { UserId } from '../../auth/auth.guard';
import { OwnConcurrency } from '../../auth/lifter-concurrency';
import { Answers } from '../../infrastructure/http/open-api';
import { REQUESTS_AT_ONCE } from '../../infrastructure/rate-limits/concurrencies';
import { LiftId } from '../../lifts/lift-id';
import { ThumbnailService } from './thumbnail.service';

@Controller('lifts/:id/thumbnail')
export class ThumbnailController {
  constructor(private readonly thumbnails: ThumbnailService) {}

  @Get()
  @OwnConcurrency(REQUESTS_AT_ONCE)
  @Answers(HttpStatus.OK, 'A JPEG of an analysed set. Until the video can be played: 409.')
  async get(@UserId() userId: string, @LiftId() liftId: string): Promise<StreamableFile> {
    return new StreamableFile(await this.thumbnails.make(userId, liftId), { type: 'image/jpeg' });
  }
}
