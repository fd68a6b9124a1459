import type { HiddenLifter } from '@chalkline/shared';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';

import { Database } from '../infrastructure/database/database';
import { findRival } from './find-rival';
import { hiddenLifters } from './leaderboard.tables';

/** The lifters that a viewer has chosen not to see. Nobody else's board changes. */
@Injectable()
export class HiddenLiftersService {
  constructor(private readonly database: Database) {}

  list(viewerId: string): Promise<HiddenLifter[]> {
    const { lifterId, displayName } = hiddenLifters;
    return this.database.orm
      .select({ lifterId, displayName })
      .from(hiddenLifters)
      .where(eq(hiddenLifters.viewerId, viewerId))
      .orderBy(displayName, lifterId);
  }

  async hide(viewerId: string, lifterId: string): Promise<void> {
    const { displayName } = await findRival(this.database.orm, viewerId, lifterId);
    await this.database.orm
      .insert(hiddenLifters)
      .values({ viewerId, lifterId, displayName })
      .onConflictDoNothing();
  }

  async show(viewerId: string, lifterId: string): Promise<void> {
    await this.database.orm
      .delete(hiddenLifters)
      .where(and(eq(hiddenLifters.viewerId, viewerId), eq(hiddenLifters.lifterId, lifterId)));
  }
}
