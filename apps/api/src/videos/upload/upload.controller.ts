import { uploadedVideoSchema, type UploadedVideo } from '@chalkline/shared';
import { Body, Controller, Delete, HttpStatus, Post, Query, Req, Res } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiQuery } from '@nestjs/swagger';
import type { Request, Response } from 'express';

import { UserId } from '../../auth/auth.guard';
import { Answers } from '../../infrastructure/http/open-api';
import { LiftId } from '../../lifts/lift-id';
import { receiveUpload } from './receive-upload';
import { UploadService } from './upload.service';

@Controller('lifts/:id/video')
export class UploadController {
  constructor(private readonly uploads: UploadService) {}

  @Post()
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
    return this.uploads.upload(userId, liftId, (path) => receiveUpload(request, response, path));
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
