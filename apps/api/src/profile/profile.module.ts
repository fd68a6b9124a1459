import { Module } from '@nestjs/common';

import { AuthModule } from '../auth/auth.module';
import { LiftsModule } from '../lifts/lifts.module';
import { ProfileController } from './profile.controller';
import { ProfileService } from './profile.service';

@Module({
  imports: [AuthModule, LiftsModule],
  controllers: [ProfileController],
  providers: [ProfileService],
  exports: [ProfileService],
})
export class ProfileModule {}
