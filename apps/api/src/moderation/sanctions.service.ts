import type { Sanction } from '@chalkline/shared';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';

import { Database, type Transaction } from '../infrastructure/database/database';
import { Clock } from '../infrastructure/dependencies';
import { invalidFields } from '../infrastructure/http/refusals';
import { sanctions, type SanctionRow } from '../leaderboard/leaderboard.tables';
import { LifterChanges } from '../lifts/lifter-changes';
import { lifts, type LiftRow } from '../lifts/lifts.tables';
import { profiles, type ProfileRow } from '../profile/profile.tables';
import { rowReports } from './moderation.tables';

type NewSanction = Omit<typeof sanctions.$inferInsert, 'createdAt'>;

/** What the operator can do about a row. None of it touches the lifter's log. */
@Injectable()
export class SanctionsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly changes: LifterChanges,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.changes.subscribe(async (tx, { userId, kind }) => {
      if (kind === 'profile' || kind === 'opt-in') await refuseResetName(tx, userId);
    });
  }

  list(userId: string): Promise<Sanction[]> {
    const { id, kind, seen } = sanctions;
    const { weightKg, reps, performedAt } = lifts;
    return this.database.orm
      .select({ id, kind, seen, set: { weightKg, reps, performedAt } })
      .from(sanctions)
      .leftJoin(lifts, eq(lifts.id, sanctions.liftId))
      .where(eq(sanctions.userId, userId))
      .orderBy(sanctions.createdAt);
  }

  async markSeen(userId: string, id: string): Promise<void> {
    await this.database.orm
      .update(sanctions)
      .set({ seen: true })
      .where(and(eq(sanctions.userId, userId), eq(sanctions.id, id)));
  }

  removeLift({ userId, id: liftId }: LiftRow): Promise<void> {
    return this.changes.apply({ userId, kind: 'sanction' }, async (tx) => {
      await this.record(tx, { userId, kind: 'lift-removed', liftId });
      await closeReports(tx, userId, eq(rowReports.liftId, liftId));
    });
  }

  removeLifter({ userId }: ProfileRow): Promise<void> {
    return this.changes.apply({ userId, kind: 'sanction' }, async (tx) => {
      await this.record(tx, { userId, kind: 'lifter-removed' });
      await closeReports(tx, userId);
    });
  }

  async resetName(profile: ProfileRow): Promise<void> {
    const { userId, displayName: oldName } = profile;
    if (oldName === neutralNameOf(profile)) return;
    await this.changes.apply({ userId, kind: 'sanction' }, async (tx) => {
      await this.record(tx, { userId, kind: 'name-reset', oldName });
      await rename(tx, userId, { from: oldName, to: neutralNameOf(profile) });
      await closeReports(tx, userId, eq(rowReports.reason, 'name'));
    });
  }

  /** A name that the lifter has chosen since a reset stays. */
  undo({ id, userId, oldName }: SanctionRow, profile: ProfileRow): Promise<void> {
    return this.changes.apply({ userId, kind: 'sanction' }, async (tx) => {
      await tx.delete(sanctions).where(eq(sanctions.id, id));
      if (oldName !== null) await rename(tx, userId, { from: neutralNameOf(profile), to: oldName });
    });
  }

  /** A repeat adds nothing, so that one undo is always enough. */
  private async record(tx: Transaction, sanction: NewSanction): Promise<void> {
    const { userId, kind, liftId, oldName } = sanction;
    const isSame = and(
      eq(sanctions.userId, userId),
      eq(sanctions.kind, kind),
      liftId ? eq(sanctions.liftId, liftId) : isNull(sanctions.liftId),
      oldName ? eq(sanctions.oldName, oldName) : isNull(sanctions.oldName),
    );
    if ((await tx.$count(sanctions, isSame)) > 0) return;
    await tx.insert(sanctions).values({ ...sanction, createdAt: this.clock.now() });
  }
}

export function neutralNameOf({ lifterId }: ProfileRow): string {
  return `Lifter ${lifterId.slice(0, 4).toUpperCase()}`;
}

async function rename(
  tx: Transaction,
  userId: string,
  name: { from: string; to: string },
): Promise<void> {
  await tx
    .update(profiles)
    .set({ displayName: name.to })
    .where(and(eq(profiles.userId, userId), eq(profiles.displayName, name.from)));
}

async function closeReports(tx: Transaction, userId: string, which?: SQL): Promise<void> {
  await tx.delete(rowReports).where(and(eq(rowReports.userId, userId), which));
}

/** Runs inside a profile's edit, so a refusal rolls that edit back. */
async function refuseResetName(tx: Transaction, userId: string): Promise<void> {
  const isSameName = sql`lower(${sanctions.oldName}) = lower(${profiles.displayName})`;
  const [reset] = await tx
    .select({ id: sanctions.id })
    .from(sanctions)
    .innerJoin(profiles, eq(profiles.userId, sanctions.userId))
    .where(and(eq(sanctions.userId, userId), isSameName));
  if (reset) throw invalidFields({ displayName: 'That name was removed. Choose another.' });
}
