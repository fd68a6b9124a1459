import { eq } from 'drizzle-orm';

import type { Orm } from '../infrastructure/database/database';
import { deletedSessions, sessions } from './auth.tables';

/** Call before an account is deleted, so that each of its phones can be told why it is refused. */
export async function markSessionsDeleted(tx: Orm, userId: string): Promise<void> {
  await tx
    .insert(deletedSessions)
    .select(tx.select({ token: sessions.token }).from(sessions).where(eq(sessions.userId, userId)));
}

/** An Authorization header is `Bearer TOKEN.SIGNATURE`, of which only the token is stored. */
export async function isDeletedSession(orm: Orm, authorization: string): Promise<boolean> {
  const [, token = ''] = authorization.split(/[ .]/);
  return (await orm.$count(deletedSessions, eq(deletedSessions.token, token))) > 0;
}
