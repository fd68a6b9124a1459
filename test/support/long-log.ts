import type { Lifter } from './lifter';
import type { TestSite } from './test-site';

export const FIRST_DAY = '2012-01-01';

/** Five sets every fourth day, slowly getting heavier. */
const INSERT_HISTORY = `
  insert into lifts (id, user_id, performed_at, weight_kg, reps, est_1rm_kg, volume_kg, created_at, updated_at)
  select gen_random_uuid(), $1, day, kg, 1, kg, kg, day + n * interval '1 second', day
  from generate_series(1, $2) as n,
    lateral (select $3::date + n / 5 * 4 as day, 100 + (n / 100 + n % 5) * 2.5 as kg) as set
  returning id`;

/** Writes sets straight into the database, and gives their ids. */
export async function insertHistory(site: Pick<TestSite, 'query'>, lifter: Lifter, sets: number) {
  const rows = await site.query(INSERT_HISTORY, [lifter.userId, sets, FIRST_DAY]);
  // A set on the first day makes the server flag the records of the whole history.
  await lifter.saveLift({ performedAt: FIRST_DAY, weightKg: 60 });
  return rows.map((row): string => row.id);
}
