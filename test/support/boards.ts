import type { Board, NewLift } from '@chalkline/shared';

import { sortKeyOf } from '../../apps/api/src/leaderboard/results';
import { bodyOf } from './http-client';
import type { Lifter } from './lifter';
import type { TestServer } from './test-server';
import { waitFor } from './wait-for';

/** Without a query, the all-time heaviest lifts. */
export function boardRightNow(lifter: Lifter, query: Record<string, string> = {}): Promise<Board> {
  const parameters = new URLSearchParams({ category: 'heaviest', period: 'all', ...query });
  return bodyOf(lifter.get(`/leaderboard?${parameters}`));
}

/** Steps that wait for the boards to catch up with every change so far. */
export function boardsOf(server: TestServer) {
  const catchUp = () =>
    waitFor('the boards', async () => (await server.query('table stale_lifters')).length === 0);

  async function readBoard(...request: Parameters<typeof boardRightNow>) {
    await catchUp();
    return boardRightNow(...request);
  }

  return {
    catchUp,
    readBoard,
    readNames: async (lifter: Lifter) =>
      (await readBoard(lifter)).rows.map((row) => row.displayName),

    /** A new lifter whose one lift has reached the boards. */
    async lifterWith(displayName: string, lift?: Partial<NewLift>) {
      const lifter = await server.signUp({ profile: { displayName } });
      const { id: liftId } = await lifter.saveLift(lift);
      // Reading a board brings the reader's own entries up to date.
      const { me } = await boardRightNow(lifter);
      return { ...lifter, liftId, lifterId: me?.lifterId };
    },
  };
}

/**
 * Puts lifters straight onto the all-time heaviest board, where signing up so many would be slow.
 * Only the lightest tenth are verified, which is the worst case for Verified only.
 */
export async function addRivals(server: TestServer, rivals: { count: number; aboveKg: number }) {
  const weights = Array.from(
    { length: rivals.count },
    (_, n) => rivals.aboveKg + 2.5 * (1 + (n % 100)),
  );
  await server.query(
    `with rivals as (
       select gen_random_uuid()::text as id, * from unnest($1::float[], $2::bigint[]) as _(kg, key)
     ), new_users as (
       insert into users (id, name, email, email_verified, created_at, updated_at)
       select id, '', id || '@example.com', true, now(), now() from rivals
     ), new_profiles as (
       insert into profiles (user_id, display_name, created_at) select id, 'Rival', now() from rivals
     )
     insert into leaderboard_entries (user_id, category, period_key, verified_only, value, sort_key, verified, updated_at)
     select id, 'heaviest', 'all', verified_only, kg, key, kg <= $3, now()
     from rivals, unnest(array[false, true]) as verified_only where kg <= $3 or not verified_only`,
    [weights, weights.map(sortKeyOf), rivals.aboveKg + 25],
  );
}
