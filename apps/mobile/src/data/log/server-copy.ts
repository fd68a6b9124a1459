import type { Lift } from '@chalkline/shared';
import type { QueryClient } from '@tanstack/react-query';

import type { AccountStore } from '../disk/account-store';
import type { LiftList, LiftsApi } from './lifts-api';
import { hasVideoOnServer, replaceLift } from './logged-lift';

const LIFTS_KEY = ['lifts'];

/** What the server last said the log holds: in react-query, and on disk for reading offline. */
export class ServerCopy {
  readonly query = {
    queryKey: LIFTS_KEY,
    queryFn: ({ signal }: { signal: AbortSignal }) => this.api.list(this.list, signal),
    // An unchanged log is told by its ETag, which is far cheaper than comparing every lift.
    structuralSharing: false,
  };

  constructor(
    private readonly queries: QueryClient,
    private readonly api: LiftsApi,
    private readonly store: AccountStore,
  ) {
    queries.getQueryCache().build(queries, { ...this.query, gcTime: Infinity });
  }

  /** Undefined until this phone has fetched the log once. */
  get lifts(): Lift[] | undefined {
    return this.list?.lifts;
  }

  /** `onChange` is told whether the copy is a whole new list from the server. */
  subscribe(onChange: (isFetched: boolean) => void): void {
    let known = this.list;
    this.queries.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success') return;
      if (this.list === known) return;
      known = this.list;
      onChange(!event.action.manual);
    });
  }

  /** Fetches afresh, since a list that is already on its way may be older than the caller knows. */
  async refresh(): Promise<void> {
    await this.queries.cancelQueries({ queryKey: LIFTS_KEY, exact: true });
    await this.queries.query({ ...this.query, staleTime: 0 });
  }

  /** Takes in the answer to a write: the lift as it now is, or null where it is gone. */
  async settle(liftId: string, lift: Lift | null): Promise<void> {
    await this.amend((lifts) => {
      const settled = [...lifts];
      replaceLift(settled, liftId, lift);
      return settled;
    });
  }

  async markAnalysing(liftId: string, videoKey: string): Promise<void> {
    const analysing = { videoKey, status: 'analysing', errorReason: null } as const;
    await this.amend((lifts) =>
      lifts.map((lift) =>
        lift.id === liftId && !hasVideoOnServer(lift) ? { ...lift, ...analysing } : lift,
      ),
    );
  }

  /** `check` as a query, for polling. */
  checkQuery(liftId: string): { queryKey: string[]; queryFn: () => Promise<Lift | null> } {
    return { queryKey: ['lift', liftId], queryFn: () => this.check(liftId) };
  }

  /** Asks the server for one lift, and takes in any change to it. */
  async check(liftId: string): Promise<Lift | null> {
    const known = this.find(liftId);
    const seen = await this.api.get(liftId);
    // The reply to an edit or a delete may have overtaken this one, which must not undo it.
    const isOvertaken = this.find(liftId) !== known;
    if (!isOvertaken && (seen?.status !== known?.status || seen?.updatedAt !== known?.updatedAt))
      await this.settle(liftId, seen);
    return seen;
  }

  find(liftId: string): Lift | undefined {
    return this.lifts?.find(({ id }) => id === liftId);
  }

  private get list(): LiftList | undefined {
    return this.queries.getQueryData(LIFTS_KEY);
  }

  /** Resolves once the copy is on disk, so that the queue may let go of the change. */
  private async amend(change: (lifts: Lift[]) => Lift[]): Promise<void> {
    if (!this.list) await this.refresh();

    // A list that is on its way may have been read before this change, and would undo it.
    const before = this.queries.getQueryState(LIFTS_KEY);
    await this.queries.cancelQueries({ queryKey: LIFTS_KEY, exact: true });
    this.queries.setQueryData<LiftList>(
      LIFTS_KEY,
      (list) => list && { etag: null, lifts: change(list.lifts) },
      { updatedAt: before?.dataUpdatedAt },
    );
    if (before?.fetchStatus === 'fetching') void Promise.allSettled([this.refresh()]);
    await this.store.flush();
  }
}
