import {
  liftEditSchema,
  liftSchema,
  newLiftSchema,
  type Lift,
  type LiftEdit,
  type NewLift,
} from '@chalkline/shared';
import { Body, Controller, Delete, Get, HttpStatus, Patch, Post, Req, Res } from '@nestjs/common';
import type { Request, Response } from 'express';

import { UserId } from '../auth/auth.guard';
import { Answers } from '../infrastructure/http/open-api';
import { LiftId } from './lift-id';
import { LiftsService } from './lifts.service';

@Controller('lifts')
export class LiftsController {
  constructor(private readonly lifts: LiftsService) {}

  @Get()
  @Answers(HttpStatus.OK, 'The whole log, newest first.', liftSchema.array())
  async list(
    @UserId() userId: string,
    @Req() request: Request,
    @Res({ passthrough: true }) response: Response,
  ): Promise<Lift[] | undefined> {
    const version = await this.lifts.version(userId);
    response.setHeader('ETag', `W/"${version}"`);
    // Not `request.fresh`, which gives up at the `no-cache` that fetch adds to such a request.
    const isUnchanged = request.get('if-none-match')?.includes(version);
    if (isUnchanged) response.status(HttpStatus.NOT_MODIFIED);
    return isUnchanged ? undefined : this.lifts.list(userId);
  }

  @Post()
  @Answers(HttpStatus.CREATED, 'The lift. One that has been deleted is a 410.', liftSchema)
  create(@UserId() userId: string, @Body({ schema: newLiftSchema }) lift: NewLift): Promise<Lift> {
    return this.lifts.create(userId, lift);
  }

  @Get(':id')
  @Answers(HttpStatus.OK, 'The lift.', liftSchema)
  get(@UserId() userId: string, @LiftId() id: string): Promise<Lift> {
    return this.lifts.get(userId, id);
  }

  @Patch(':id')
  @Answers(HttpStatus.OK, 'The lift as it now stands.', liftSchema)
  edit(
    @UserId() userId: string,
    @LiftId() id: string,
    @Body({ schema: liftEditSchema }) edit: LiftEdit,
  ): Promise<Lift> {
    return this.lifts.edit(userId, id, edit);
  }

  @Delete(':id')
  @Answers(HttpStatus.NO_CONTENT, 'The lift, its video and its analysis are gone.')
  delete(@UserId() userId: string, @LiftId() id: string): Promise<void> {
    return this.lifts.delete(userId, id);
  }
}
