import {
  profileEditSchema,
  profileFieldsSchema,
  userProfileSchema,
  type ProfileEdit,
  type ProfileFields,
  type UserProfile,
} from '@chalkline/shared';
import { Body, Controller, Delete, Get, HttpStatus, Patch, Post } from '@nestjs/common';

import { UserId } from '../auth/auth.guard';
import { Answers } from '../infrastructure/http/open-api';
import { ProfileService } from './profile.service';

@Controller('me')
export class ProfileController {
  constructor(private readonly profile: ProfileService) {}

  @Get()
  @Answers(HttpStatus.OK, 'The profile. Before Setup there is none: 404.', userProfileSchema)
  get(@UserId() userId: string): Promise<UserProfile> {
    return this.profile.get(userId);
  }

  @Post()
  @Answers(HttpStatus.CREATED, 'Completes Setup. If it is already done: 409.', userProfileSchema)
  create(
    @UserId() userId: string,
    @Body({ schema: profileFieldsSchema }) fields: ProfileFields,
  ): Promise<UserProfile> {
    return this.profile.create(userId, fields);
  }

  @Patch()
  @Answers(HttpStatus.OK, 'The profile. The first call completes Setup.', userProfileSchema)
  edit(
    @UserId() userId: string,
    @Body({ schema: profileEditSchema }) edit: ProfileEdit,
  ): Promise<UserProfile> {
    return this.profile.edit(userId, edit);
  }

  @Delete()
  @Answers(HttpStatus.NO_CONTENT, 'The account and all that it held are gone.')
  deleteAccount(@UserId() userId: string): Promise<void> {
    return this.profile.deleteAccount(userId);
  }
}
