import { Controller, Get, HttpStatus, StreamableFile } from '@nestjs/common';

import { UserId } from '../../auth/auth.guard';
import { Answers } from '../../infrastructure/http/open-api';
import { LiftId } from '../../lifts/lift-id';
import { ThumbnailService } from './thumbnail.service';

@Controller('lifts/:id/thumbnail')
export class ThumbnailController {
  constructor(private readonly thumbnails: ThumbnailService) {}

  @Get()
  @Answers(HttpStatus.OK, 'A JPEG of an analysed set. Until the video can be played: 409.')
  async get(@UserId() userId: string, @LiftId() liftId: string): Promise<StreamableFile> {
    return new StreamableFile(await this.thumbnails.make(userId, liftId), { type: 'image/jpeg' });
  }
}
