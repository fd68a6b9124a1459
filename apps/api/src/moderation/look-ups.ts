import { desc, eq, or, sql } from 'drizzle-orm';
import { z } from 'zod';

import { users } from '../auth/auth.tables';
import type { Orm } from '../infrastructure/database/database';
import { sanctions, type SanctionRow } from '../leaderboard/leaderboard.tables';
import { findLift } from '../lifts/lifts.repository';
import { lifts, type LiftRow } from '../lifts/lifts.tables';
import { profiles, type ProfileRow } from '../profile/profile.tables';

// Turns what the operator types into rows. Each `require` throws a message for the terminal.

const MAX_LIFTERS_FOUND = 20;
const TOP_LIFTS_SHOWN = 5;

export interface ImposedSanction {
  sanction: SanctionRow;
  profile: ProfileRow;
  lift: LiftRow | null;
}

export async function requireLifter(orm: Orm, id: string): Promise<ProfileRow> {
  const [profile] = await orm
    .select()
    .from(profiles)
    .where(eq(profiles.lifterId, asId(id)));
  if (!profile) throw new Error(`No lifter has the id ${id}.`);
  return profile;
}

export async function requireLift(orm: Orm, id: string): Promise<LiftRow> {
  const lift = await findLift(orm, asId(id));
  if (!lift) throw new Error(`No lift has the id ${id}.`);
  return lift;
}

export async function requireSanction(orm: Orm, id: string): Promise<ImposedSanction> {
  const [imposed] = await listSanctions(orm, asId(id));
  if (!imposed) throw new Error(`No sanction has the id ${id}.`);
  return imposed;
}

export async function requireUserId(orm: Orm, email: string): Promise<string> {
  const [user] = await orm.select().from(users).where(eq(users.email, email.toLowerCase()));
  if (!user) throw new Error(`No account has the address ${email}.`);
  return user.id;
}

/** Every sanction, oldest first, or the one with this id. */
export function listSanctions(orm: Orm, id?: string): Promise<ImposedSanction[]> {
  return orm
    .select({ sanction: sanctions, profile: profiles, lift: lifts })
    .from(sanctions)
    .innerJoin(profiles, eq(profiles.userId, sanctions.userId))
    .leftJoin(lifts, eq(lifts.id, sanctions.liftId))
    .where(id === undefined ? undefined : eq(sanctions.id, id))
    .orderBy(sanctions.createdAt);
}

export function findLifters(orm: Orm, nameOrId: string): Promise<ProfileRow[]> {
  const hasName = sql`lower(${profiles.displayName}) = lower(${nameOrId.normalize()})`;
  return orm
    .select()
    .from(profiles)
    .where(or(hasName, sql`${profiles.lifterId}::text = ${nameOrId}`))
    .limit(MAX_LIFTERS_FOUND);
}

export function readTopLifts(orm: Orm, { userId }: ProfileRow): Promise<LiftRow[]> {
  return orm
    .select()
    .from(lifts)
    .where(eq(lifts.userId, userId))
    .orderBy(desc(lifts.est1rmKg))
    .limit(TOP_LIFTS_SHOWN);
}

function asId(text: string): string {
  if (!z.uuid().safeParse(text).success) throw new Error(`"${text}" is not an id.`);
  return text;
}
