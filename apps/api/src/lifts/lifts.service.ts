import {
  EARLIEST_DAY,
  figuresOf,
  FUTURE_DAY_MESSAGE,
  isHeavier,
  latestTodayOnEarth,
  type Day,
  type Lift,
  type LiftEdit,
  type NewLift,
} from '@chalkline/shared';
import { ConflictException, GoneException, Injectable } from '@nestjs/common';
import { isWithinInterval } from 'date-fns';
import { and, eq } from 'drizzle-orm';

import { Database, type Transaction } from '../db/database';
import { invalidFields } from '../http/refusals';
import { LifterChanges } from '../lifters/lifter-changes';
import { MediaStore } from '../media/media-store';
import { Clock } from '../parts';
import { addLifts } from './add-lifts';
import { nextUpdatedAt, refreshVerified } from './computed-fields';
import { deletedLifts, lifts } from './lifts.tables';
import { noSuchLift, readLift, readLog, readLogVersion } from './read-lifts';
import { refreshRecords } from './refresh-records';

/** A phone's clock may be wrong by any amount, so only what cannot be stored is refused. */
const STORABLE_MOMENTS = { start: EARLIEST_DAY, end: '9999-01-01' };

@Injectable()
export class LiftsService {
  constructor(
    private readonly database: Database,
    private readonly changes: LifterChanges,
    private readonly media: MediaStore,
    private readonly clock: Clock,
  ) {}

  list(userId: string): Promise<Lift[]> {
    return readLog(this.database.orm, userId);
  }

  version(userId: string): Promise<string> {
    return readLogVersion(this.database.orm, userId);
  }

  get(userId: string, id: string): Promise<Lift> {
    return readLift(this.database.orm, userId, id);
  }

  /** A repeat changes nothing, so it cannot undo an edit that was made since. */
  create(userId: string, lift: NewLift): Promise<Lift> {
    this.refuseFutureDay(lift.performedAt);
    if (lift.createdAt && !isWithinInterval(lift.createdAt, STORABLE_MOMENTS)) {
      throw invalidFields({ createdAt: "The phone's clock is set to an impossible year." });
    }
    return this.changes.apply({ userId, kind: 'lifts' }, async (tx) => {
      if (await wasDeleted(tx, userId, lift.id)) throw new GoneException('That lift was deleted.');
      const [held] = await tx.select().from(lifts).where(eq(lifts.id, lift.id));
      if (held && held.userId !== userId) throw new ConflictException('That lift id is taken.');
      if (!held) await addLifts(tx, userId, [lift], this.clock.now());
      return readLift(tx, userId, lift.id);
    });
  }

  edit(userId: string, id: string, edit: LiftEdit): Promise<Lift> {
    if (edit.performedAt) this.refuseFutureDay(edit.performedAt);
    return this.changes.apply({ userId, kind: 'lifts' }, async (tx) => {
      const before = await readLift(tx, userId, id);
      const weight = editWeight(before, edit.weightKg ?? before.weightKg);
      const after = { ...before, ...edit, ...weight };
      await tx
        .update(lifts)
        .set({
          ...edit,
          ...weight,
          ...figuresOf(after),
          updatedAt: nextUpdatedAt(this.clock.now()),
        })
        .where(eq(lifts.id, id));
      await refreshVerified(tx, id);
      await refreshRecords(tx, userId, earlierOf(before.performedAt, after.performedAt));
      return readLift(tx, userId, id);
    });
  }

  /** An id that nobody holds is remembered too, since its create may still be on the way. */
  delete(userId: string, id: string): Promise<void> {
    return this.changes.apply({ userId, kind: 'lift-deleted' }, async (tx) => {
      const [held] = await tx.select().from(lifts).where(eq(lifts.id, id));
      if (held && held.userId !== userId) throw noSuchLift();
      await tx.insert(deletedLifts).values({ userId, id }).onConflictDoNothing();
      if (!held) return;
      await tx.delete(lifts).where(eq(lifts.id, id));
      if (held.isPrWeight || held.isPrE1rm) await refreshRecords(tx, userId, held.performedAt);
      // Before the commit: should either fail, the phone asks again, and no file is orphaned.
      if (held.videoKey) await this.media.removeVideo(held.videoKey);
    });
  }

  private refuseFutureDay(day: Day): void {
    if (day > latestTodayOnEarth(this.clock.now())) {
      throw invalidFields({ performedAt: FUTURE_DAY_MESSAGE });
    }
  }
}

/** A rise too small to count is not stored on a filmed lift, or many of them would add up to one. */
function editWeight(lift: Lift, weightKg: number): Pick<Lift, 'weightKg' | 'weightRaised'> {
  if (lift.videoKey === null) return { weightKg, weightRaised: false };
  if (isHeavier(weightKg, lift.weightKg)) return { weightKg, weightRaised: true };
  return { weightKg: Math.min(weightKg, lift.weightKg), weightRaised: lift.weightRaised };
}

async function wasDeleted(tx: Transaction, userId: string, id: string): Promise<boolean> {
  const isThisLift = and(eq(deletedLifts.userId, userId), eq(deletedLifts.id, id));
  return (await tx.$count(deletedLifts, isThisLift)) > 0;
}

function earlierOf(a: Day, b: Day): Day {
  return a < b ? a : b;
}
