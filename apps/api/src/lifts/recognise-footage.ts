import {
  isSameFootage,
  lookUpKeys,
  mirrored,
  thinned,
  type Fingerprint,
} from '@chalkline/analysis/fingerprint';
import { eq, sql } from 'drizzle-orm';

import type { Orm, Transaction } from '../infrastructure/database/database';
import { fingerprintKeys, fingerprints, footageClaims } from './footage.tables';
import { lifts } from './lifts.tables';

// These two bound the work, however many videos there are and however many were filmed in one spot.
const VIDEOS_PER_KEY = 20;
const VIDEOS_COMPARED = 4;

/** Gives a lift the `footageId` of any earlier video of the same filming, and remembers its own. */
export async function recogniseFootage(
  tx: Transaction,
  liftId: string,
  fingerprint: Fingerprint,
): Promise<void> {
  // One at a time, or two lifters who send one video at once would both be first.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('chalkline footage'))`);
  const [lift] = await tx
    .select({ userId: lifts.userId, footageId: lifts.footageId, claimedBy: footageClaims.userId })
    .from(lifts)
    .leftJoin(footageClaims, eq(footageClaims.footageId, lifts.footageId))
    .where(eq(lifts.id, liftId));
  if (!lift?.footageId) return;

  // A video that is scored again keeps the claim that it has made.
  const known = lift.claimedBy === null ? await findFootage(tx, fingerprint) : undefined;
  const footageId = known ?? lift.footageId;
  await tx.update(lifts).set({ footageId }).where(eq(lifts.id, liftId));
  await remember(tx, { userId: lift.userId, footageId }, fingerprint);
}

export async function findFootage(orm: Orm, fingerprint: Fingerprint): Promise<string | undefined> {
  for (const fresh of [fingerprint, mirrored(fingerprint)]) {
    const candidates = await sharingMostKeys(orm, lookUpKeys(fresh));
    const same = candidates.find((known) => isSameFootage(fresh, known.fingerprint));
    if (same) return same.footageId;
  }
  return undefined;
}

function sharingMostKeys(orm: Orm, keys: number[]): Promise<(typeof fingerprints.$inferSelect)[]> {
  const bestIds = sql`
    select hit.fingerprint_id
    from unnest(${sql.param(keys)}::bigint[]) as wanted (key),
      lateral (
        select fingerprint_id from ${fingerprintKeys} where key = wanted.key
        order by fingerprint_id limit ${VIDEOS_PER_KEY}
      ) as hit
    group by hit.fingerprint_id
    order by count(*) desc
    limit ${VIDEOS_COMPARED}`;
  return orm
    .select()
    .from(fingerprints)
    .where(sql`${fingerprints.id} in (${bestIds})`);
}

async function remember(
  tx: Transaction,
  owner: { userId: string; footageId: string },
  fingerprint: Fingerprint,
): Promise<void> {
  const keys = lookUpKeys(fingerprint);
  if (keys.length === 0) return;
  const [added] = await tx
    .insert(fingerprints)
    .values({ ...owner, fingerprint: thinned(fingerprint) })
    .onConflictDoNothing()
    .returning({ fingerprintId: fingerprints.id });
  if (added) await tx.insert(fingerprintKeys).values(keys.map((key) => ({ key, ...added })));
}
