import { playbackUrlSchema, type PlaybackUrl } from '@chalkline/shared';
import { Controller, Get, HttpStatus, Param, Query, Res } from '@nestjs/common';
import type { Response } from 'express';

import { UserId } from '../../auth/auth.guard';
import { Answers } from '../../infrastructure/http/open-api';
import { Public } from '../../infrastructure/http/public';
import { LiftId } from '../../lifts/lift-id';
import { PlaybackService } from './playback.service';
import { sendVideo } from './send-video';

@Controller()
export class PlaybackController {
  constructor(private readonly playback: PlaybackService) {}

  @Get('lifts/:id/video-url')
  @Answers(
    HttpStatus.OK,
    'A short-lived URL. Until the video can be played: 409.',
    playbackUrlSchema,
  )
  signUrl(@UserId() userId: string, @LiftId() liftId: string): Promise<PlaybackUrl> {
    return this.playback.signUrl(userId, liftId);
  }

  @Get('videos/:videoKey.mp4')
  @Public()
  @Answers(HttpStatus.OK, 'The video behind a signed URL. A Range request gets a 206.')
  play(
    @Param('videoKey') videoKey: string,
    @Query() query: unknown,
    @Res() response: Response,
  ): void {
    sendVideo(response, this.playback.fileFor(videoKey, query));
  }
}
