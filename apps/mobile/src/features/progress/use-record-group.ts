import type { Lift, RecordGroup } from '@chalkline/shared';
import { useMemo, useState } from 'react';

import { liftsOfGroup, recordGroupsIn } from '@/lib/records';

interface ChosenGroup {
  /** Those that the lifter has trained. */
  groups: RecordGroup[];
  group: RecordGroup;
  groupLifts: Lift[];
  choose: (group: RecordGroup) => void;
}

/** The group that a screen shows. One that has lost its last set gives way to the first. */
export function useRecordGroup(lifts: readonly Lift[], initial?: string): ChosenGroup {
  const [wanted, choose] = useState(initial);
  const groups = useMemo(() => recordGroupsIn(lifts), [lifts]);
  const group = groups.find((each) => each === wanted) ?? groups[0] ?? 'deadlift';
  const groupLifts = useMemo(() => liftsOfGroup(lifts, group), [lifts, group]);
  return { groups, group, groupLifts, choose };
}
