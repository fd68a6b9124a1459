import type { ProfileEdit, ProfileFields, UserProfile } from '@chalkline/shared';
import { ConflictException, Injectable, NotFoundException } from '@nestjs/common';
import { eq } from 'drizzle-orm';

import { AppleGrants } from '../auth/apple-grants';
import { users } from '../auth/auth.tables';
import { markSessionsDeleted } from '../auth/deleted-sessions';
import { forgetCode } from '../auth/sign-in-codes';
import { Database, type Orm } from '../infrastructure/database/database';
import { Clock } from '../infrastructure/dependencies';
import { invalidFields } from '../infrastructure/http/refusals';
import { VideoRemover } from '../infrastructure/media/video-remover';
import { LifterChanges, lockLifter } from '../lifts/lifter-changes';
import { readVideoKeys } from '../lifts/lifts.repository';
import { isOffensive } from './offensive-names';
import { profiles } from './profile.tables';

@Injectable()
export class ProfileService {
  constructor(
    private readonly database: Database,
    private readonly changes: LifterChanges,
    private readonly videoRemover: VideoRemover,
    private readonly appleGrants: AppleGrants,
    private readonly clock: Clock,
  ) {}

  get(userId: string): Promise<UserProfile> {
    return readProfile(this.database.orm, userId);
  }

  /** The first profile stands, so a second phone that is still on Setup cannot overwrite it. */
  create(userId: string, fields: ProfileFields): Promise<UserProfile> {
    refuseOffensiveName(fields);
    return this.changes.apply({ userId, kind: 'opt-in' }, async (tx) => {
      const { rowCount } = await tx
        .insert(profiles)
        .values({ ...fields, userId, createdAt: this.clock.now() })
        .onConflictDoNothing();
      if (!rowCount) throw new ConflictException('This account has already been set up.');
      return readProfile(tx, userId);
    });
  }

  /** The first edit completes Setup, for which only the name has no default. */
  edit(userId: string, edit: ProfileEdit): Promise<UserProfile> {
    refuseOffensiveName(edit);
    const kind = edit.leaderboardOptIn === undefined ? 'profile' : 'opt-in';
    return this.changes.apply({ userId, kind }, async (tx) => {
      const [before] = await tx.select().from(profiles).where(eq(profiles.userId, userId));
      const displayName = edit.displayName ?? before?.displayName;
      if (!displayName) throw invalidFields({ displayName: 'Enter a name.' });
      const fields = { ...edit, displayName };
      await tx
        .insert(profiles)
        .values({ ...fields, userId, createdAt: this.clock.now() })
        .onConflictDoUpdate({ target: profiles.userId, set: fields });
      return readProfile(tx, userId);
    });
  }

  deleteAccount(userId: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      await lockLifter(tx, userId);
      await this.videoRemover.remove(tx, await readVideoKeys(tx, userId));
      await this.appleGrants.revoke(tx, userId);
      await markSessionsDeleted(tx, userId);
      const [user] = await tx.delete(users).where(eq(users.id, userId)).returning();
      if (user) await forgetCode(tx, user.email);
    });
  }
}

function refuseOffensiveName({ displayName = '' }: ProfileEdit): void {
  if (isOffensive(displayName)) {
    throw invalidFields({ displayName: 'Others could read that name as offensive. Try another.' });
  }
}

async function readProfile(orm: Orm, userId: string): Promise<UserProfile> {
  const [row] = await orm.select().from(profiles).where(eq(profiles.userId, userId));
  if (!row) throw new NotFoundException('This account has not been set up yet.');
  const { userId: id, lifterId, createdAt, ...fields } = row;
  return { id, ...fields, createdAt: createdAt.toISOString() };
}
