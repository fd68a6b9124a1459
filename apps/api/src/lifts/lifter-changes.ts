import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';

import { users } from '../auth/auth.tables';
import { Database, type Transaction } from '../infrastructure/database/database';
import { accountDeleted } from '../infrastructure/http/refusals';

export interface LifterChange {
  userId: string;
  kind: 'profile' | 'opt-in' | 'lifts' | 'lift-deleted' | 'sanction';
}

type Listener = (tx: Transaction, change: LifterChange) => Promise<void>;

/** Waits for the lifter's other writes, and holds off the rest. False if the account is gone. */
export async function lockLifter(tx: Transaction, userId: string): Promise<boolean> {
  const rows = await tx
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return rows.length > 0;
}

/** One lifter's writes run one at a time, so that racing requests cannot leave wrong records. */
@Injectable()
export class LifterChanges {
  private readonly listeners: Listener[] = [];

  constructor(private readonly database: Database) {}

  /** `listener` runs after each change, inside its transaction. */
  subscribe(listener: Listener): void {
    this.listeners.push(listener);
  }

  apply<T>(change: LifterChange, work: (tx: Transaction) => Promise<T>): Promise<T> {
    return this.database.transaction(async (tx) => {
      if (!(await lockLifter(tx, change.userId))) throw accountDeleted();
      const result = await work(tx);
      for (const listener of this.listeners) await listener(tx, change);
      return result;
    });
  }
}
