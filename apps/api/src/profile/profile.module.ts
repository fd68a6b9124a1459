import { Module } from '@nestjs/common';

import { LiftsModule } from '../lifts/lifts.module';
import { ProfileController } from './profile.controller';
import { ProfileService } from './profile.service';

@Module({
  imports: [LiftsModule],
  controllers: [ProfileController],
  providers: [ProfileService],
})
export class ProfileModule {}
