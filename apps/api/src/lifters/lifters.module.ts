import { Module } from '@nestjs/common';

import { LifterChanges } from './lifter-changes';

@Module({ providers: [LifterChanges], exports: [LifterChanges] })
export class LiftersModule {}
