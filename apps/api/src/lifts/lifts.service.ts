import {
  EARLIEST_DAY,
  editWeight,
  liftTotals,
  FUTURE_DAY_MESSAGE,
  latestTodayOnEarth,
  type Day,
  type Lift,
  type LiftEdit,
  type NewLift,
} from '@chalkline/shared';
import { ConflictException, GoneException, Injectable } from '@nestjs/common';
import { isWithinInterval } from 'date-fns';

import { Database, type Transaction } from '../infrastructure/database/database';
import { Clock } from '../infrastructure/dependencies';
import { invalidFields } from '../infrastructure/http/refusals';
import { VideoRemover } from '../infrastructure/media/video-remover';
import { LifterChanges } from './lifter-changes';
import {
  addLifts,
  deleteLift,
  findLift,
  noSuchLift,
  readLift,
  readLog,
  readLogVersion,
  updateLift,
  wasDeleted,
} from './lifts.repository';
import { refreshRecords } from './refresh-records';
import { tieTimesOfEdit } from './tie-times';

/** A phone's clock may be wrong by any amount, so only what cannot be stored is refused. */
const STORABLE_MOMENTS = { start: EARLIEST_DAY, end: '9999-01-01' };

type VariantListener = (tx: Transaction, lift: Lift) => Promise<void>;

@Injectable()
export class LiftsService {
  private variantListener: VariantListener | undefined;

  constructor(
    private readonly database: Database,
    private readonly changes: LifterChanges,
    private readonly videoRemover: VideoRemover,
    private readonly clock: Clock,
  ) {}

  /** `listener` runs inside the edit's transaction. */
  onVariantChange(listener: VariantListener): void {
    this.variantListener = listener;
  }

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
      const existing = await findLift(tx, lift.id);
      if (existing && existing.userId !== userId)
        throw new ConflictException('That lift id is taken.');
      if (!existing) await addLifts(tx, userId, [lift], this.clock.now());
      return readLift(tx, userId, lift.id);
    });
  }

  edit(userId: string, id: string, edit: LiftEdit): Promise<Lift> {
    if (edit.performedAt) this.refuseFutureDay(edit.performedAt);
    return this.changes.apply({ userId, kind: 'lifts' }, async (tx) => {
      const before = await readLift(tx, userId, id);
      const weight = editWeight(before, edit.weightKg ?? before.weightKg);
      const after = { ...before, ...edit, ...weight };
      const now = this.clock.now();
      const computed = { ...liftTotals(after), ...tieTimesOfEdit(before, after, now) };
      await updateLift(tx, id, { ...edit, ...weight, ...computed }, now);
      await refreshRecords(tx, userId, earlierOf(before.performedAt, after.performedAt));
      if (after.variant !== before.variant) await this.variantListener?.(tx, after);
      return readLift(tx, userId, id);
    });
  }

  /** An unknown id is remembered too, since its create may still be on the way. */
  delete(userId: string, id: string): Promise<void> {
    return this.changes.apply({ userId, kind: 'lift-deleted' }, async (tx) => {
      const existing = await findLift(tx, id);
      if (existing && existing.userId !== userId) throw noSuchLift();
      await deleteLift(tx, userId, id, this.clock.now());
      if (existing?.videoKey) await this.videoRemover.remove(tx, [existing.videoKey]);
    });
  }

  private refuseFutureDay(day: Day): void {
    if (day > latestTodayOnEarth(this.clock.now())) {
      throw invalidFields({ performedAt: FUTURE_DAY_MESSAGE });
    }
  }
}

function earlierOf(a: Day, b: Day): Day {
  return a < b ? a : b;
}
