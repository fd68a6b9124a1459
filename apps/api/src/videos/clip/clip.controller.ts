import {
  clipProgressSchema,
  clipRequestSchema,
  playbackUrlSchema,
  type ClipProgress,
  type ClipRequest,
  type PlaybackUrl,
} from '@chalkline/shared';
import { Body, Controller, Get, HttpStatus, Param, Post, Query, Res } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import type { Response } from 'express';

import { UserId } from '../../auth/auth.guard';
import { Answers } from '../../infrastructure/http/open-api';
import { Public } from '../../infrastructure/http/public';
import { MediaStore } from '../../infrastructure/media/media-store';
import { LiftId } from '../../lifts/lift-id';
import { sendVideo } from '../playback/send-video';
import { SignedUrls } from '../playback/signed-urls';
import { ClipService } from './clip.service';

@Controller()
export class ClipController {
  constructor(
    private readonly clips: ClipService,
    private readonly urls: SignedUrls,
    private readonly media: MediaStore,
  ) {}

  @Post('lifts/:id/clip')
  @Answers(HttpStatus.OK, 'A short-lived URL of the video, cut to the set.', playbackUrlSchema)
  @ApiResponse({
    status: HttpStatus.ACCEPTED,
    description: 'The clip is being made. Send the same request again.',
    standardSchema: clipProgressSchema,
  })
  async request(
    @UserId() userId: string,
    @LiftId() liftId: string,
    @Body({ schema: clipRequestSchema }) { overlay }: ClipRequest,
    @Res({ passthrough: true }) response: Response,
  ): Promise<ClipProgress | PlaybackUrl> {
    const answer = await this.clips.request({ userId, liftId, overlay });
    if ('percent' in answer) response.status(HttpStatus.ACCEPTED);
    return answer;
  }

  @Get('clips/:name.mp4')
  @Public()
  @Answers(HttpStatus.OK, 'The clip behind a signed URL.')
  download(@Param('name') name: string, @Query() query: unknown, @Res() response: Response): void {
    this.urls.verify(`/clips/${name}.mp4`, query);
    sendVideo(response, this.media.workPath(name));
  }
}
