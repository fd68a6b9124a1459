import { boardQuerySchema, boardSchema, type Board, type BoardQuery } from '@chalkline/shared';
import { Controller, Get, HttpStatus, Query } from '@nestjs/common';

import { UserId } from '../auth/auth.guard';
import { Answers } from '../infrastructure/http/open-api';
import { LeaderboardService } from './leaderboard.service';

@Controller('leaderboard')
export class LeaderboardController {
  constructor(private readonly leaderboard: LeaderboardService) {}

  @Get()
  @Answers(HttpStatus.OK, "The top 100, and the lifter's own row wherever it ranks.", boardSchema)
  read(
    @UserId() userId: string,
    @Query({ schema: boardQuerySchema }) query: BoardQuery,
  ): Promise<Board> {
    return this.leaderboard.read(userId, query);
  }
}
