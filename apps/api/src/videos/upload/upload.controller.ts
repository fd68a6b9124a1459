import { uploadedVideoSchema, type UploadedVideo } from '@chalkline/shared';
import { Body, Controller, Delete, HttpStatus, Post, Query, Req, Res } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiQuery } from '@nestjs/swagger';
import type { Request, Response } from 'express';

import { UserId } from '../../auth/auth.guard';
import { OwnConcurrency } from '../../auth/lifter-concurrency';
import { Answers } from '../../infrastructure/http/open-api';
import { UPLOADS_AT_ONCE } from '../../infrastructure/rate-limits/concurrencies';
import { LiftId } from '../../lifts/lift-id';
import { receiveUpload } from './receive-upload';
import { UploadService } from './upload.service';

@Controller('lifts/:id/video')
export class UploadController {
  constructor(private readonly uploads: UploadService) {}

  @Post()
  @OwnConcurrency(UPLOADS_AT_ONCE)
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: {
      type: 'object',
      required: ['video'],
      properties: { video: { type: 'string', format: 'binary' } },
    },
  })
  @Answers(HttpStatus.CREATED, 'The video is stored, and its analysis queued.', uploadedVideoSchema)
  upload(
    @UserId() userId: string,
    @LiftId() liftId: string,
    @Req() request: Request,
    @Res({ passthrough: true }) response: Response,
  ): Promise<UploadedVideo> {
    const saveTo = (path: string): Promise<void> => receiveUpload(request, response, path);
    return this.uploads.upload(
      userId,
      liftId,
      saveTo,
      Number(request.get('content-length') ?? Infinity),
    );
  }

  @Delete()
  @ApiQuery({ name: 'videoKey', description: 'It may be sent in a JSON body instead.' })
  @Answers(HttpStatus.NO_CONTENT, 'The lift no longer has that video. The set stays.')
  remove(
    @UserId() userId: string,
    @LiftId() liftId: string,
    @Query('videoKey') keyInQuery: unknown,
    @Body('videoKey') keyInBody: unknown,
  ): Promise<void> {
    return this.uploads.remove(userId, liftId, keyInQuery ?? keyInBody);
  }
}
