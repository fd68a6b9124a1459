import { NotFoundException } from '@nestjs/common';
import { eq } from 'drizzle-orm';

import type { Orm } from '../infrastructure/database/database';
import { invalidFields } from '../infrastructure/http/refusals';
import { profiles, type ProfileRow } from '../profile/profile.tables';

/** The lifter whose row a viewer reports or hides. One who has opted out cannot be found. */
export async function findRival(orm: Orm, viewerId: string, lifterId: string): Promise<ProfileRow> {
  const [rival] = await orm.select().from(profiles).where(eq(profiles.lifterId, lifterId));
  if (!rival?.leaderboardOptIn) throw new NotFoundException('That lifter has left the board.');
  if (rival.userId === viewerId) throw invalidFields({ lifterId: 'That row is your own.' });
  return rival;
}
