import type { RecordGroup } from '@chalkline/shared';
import type { ReactNode } from 'react';

import { Choices } from '@/components/ui';
import { recordGroupName } from '@/lib/records';

interface VariantChipsProps {
  groups: RecordGroup[];
  value: RecordGroup;
  onChange: (group: RecordGroup) => void;
}

/** Shown only to a lifter who has more than one to choose from. */
export function VariantChips({ groups, ...choice }: VariantChipsProps): ReactNode {
  if (groups.length < 2) return null;
  const choices = groups.map((value) => ({ value, label: recordGroupName(value) }));
  return <Choices shape="chips" label="Variant" choices={choices} {...choice} />;
}
