import { hiddenLifterSchema, type HiddenLifter } from '@chalkline/shared';
import { Controller, Delete, Get, HttpStatus, Put } from '@nestjs/common';

import { UserId } from '../auth/auth.guard';
import { Answers } from '../infrastructure/http/open-api';
import { UuidParam } from '../infrastructure/http/uuid-param';
import { HiddenLiftersService } from './hidden-lifters.service';

@Controller('leaderboard/hidden')
export class HiddenLiftersController {
  constructor(private readonly hiddenLifters: HiddenLiftersService) {}

  @Get()
  @Answers(HttpStatus.OK, 'The lifters that this one has hidden.', hiddenLifterSchema.array())
  list(@UserId() userId: string): Promise<HiddenLifter[]> {
    return this.hiddenLifters.list(userId);
  }

  @Put(':lifterId')
  @Answers(HttpStatus.NO_CONTENT, "Their rows are left out of this lifter's boards.")
  hide(@UserId() userId: string, @UuidParam('lifterId') lifterId: string): Promise<void> {
    return this.hiddenLifters.hide(userId, lifterId);
  }

  @Delete(':lifterId')
  @Answers(HttpStatus.NO_CONTENT, 'Their rows are shown again.')
  show(@UserId() userId: string, @UuidParam('lifterId') lifterId: string): Promise<void> {
    return this.hiddenLifters.show(userId, lifterId);
  }
}
