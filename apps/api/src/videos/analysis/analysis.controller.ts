import { analysisSchema, trackSchema, type Analysis, type Track } from '@chalkline/shared';
import { Controller, Get, HttpStatus, Post } from '@nestjs/common';

import { UserId } from '../../auth/auth.guard';
import { Answers } from '../../infrastructure/http/open-api';
import { LiftId } from '../../lifts/lift-id';
import { AnalysisService } from './analysis.service';

@Controller('lifts/:id')
export class AnalysisController {
  constructor(private readonly analysis: AnalysisService) {}

  @Get('analysis')
  @Answers(HttpStatus.OK, 'The analysis, scored or failed.', analysisSchema)
  get(@UserId() userId: string, @LiftId() liftId: string): Promise<Analysis> {
    return this.analysis.get(userId, liftId);
  }

  @Post('analysis')
  @Answers(
    HttpStatus.ACCEPTED,
    "The kept video will be scored again: watch the lift's `rescoring`.",
  )
  rescore(@UserId() userId: string, @LiftId() liftId: string): Promise<void> {
    return this.analysis.rescore(userId, liftId);
  }

  @Get('track')
  @Answers(HttpStatus.OK, 'What the replay draws over the video.', trackSchema)
  getTrack(@UserId() userId: string, @LiftId() liftId: string): Promise<Track> {
    return this.analysis.getTrack(userId, liftId);
  }
}
