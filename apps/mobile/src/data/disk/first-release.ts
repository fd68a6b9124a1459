import { PLAIN_SET, type Lift } from '@chalkline/shared';
import type { DehydratedState, QueryClient } from '@tanstack/react-query';

import type { AccountDisk, AccountStore } from './account-store';

/** Moves the server data that release 1.0 kept under keys of its own into the persisted queries. */
export async function migrateFirstRelease(queries: QueryClient, disk: AccountDisk): Promise<void> {
  await migrate(disk.cache, 'queries', (stored) => {
    for (const { queryKey, state } of (stored as DehydratedState).queries) {
      queries.setQueryData(queryKey, state.data, { updatedAt: state.dataUpdatedAt });
    }
  });
  await migrate(disk.cache, 'log', (stored) => {
    const { lifts } = stored as { lifts: FirstReleaseLift[] };
    queries.setQueryData(['lifts'], { etag: null, lifts: lifts.map(upgradeLift) });
  });
  await migrate(disk.storage, 'leaderboard', (board, key) => {
    const [, , category, period] = key.split(':');
    const choice = { category, period, verifiedOnly: false };
    queries.setQueryData(['leaderboard', choice], board);
  });
}

async function migrate(
  store: AccountStore,
  name: string,
  take: (stored: unknown, key: string) => void,
): Promise<void> {
  for (const [key, text] of await store.entries(`${name}:${store.userId}`)) {
    take(JSON.parse(text), key);
    await store.inTurn(() => store.items.removeItem(key));
  }
}

type FirstReleaseLift = Pick<Lift, 'id' | 'userId' | 'performedAt' | 'createdAt' | 'updatedAt'> &
  Pick<Lift, 'weightKg' | 'reps' | 'note' | 'est1rmKg' | 'volumeKg' | 'isPrWeight' | 'isPrE1rm'> &
  Pick<Lift, 'videoKey' | 'status' | 'verified' | 'weightRaised'> &
  Pick<Lift, 'analysisId' | 'formScore' | 'partlySeen' | 'errorReason'>;

/** These values stand in until the log is next fetched. */
function upgradeLift(lift: FirstReleaseLift): Lift {
  const videoWeightKg = lift.videoKey !== null && !lift.weightRaised ? lift.weightKg : null;
  return {
    ...lift,
    ...PLAIN_SET,
    videoWeightKg,
    videoUsed: null,
    missed: false,
    fastestRepMps: null,
    rescoring: false,
  };
}
