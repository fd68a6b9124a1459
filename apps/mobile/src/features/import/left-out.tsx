import {
  formatValue,
  formatWeight,
  LIFT_WEIGHT_RANGE,
  MAX_REPS,
  skippedRowsSchema,
  type SkippedRows,
  type Unit,
} from '@chalkline/shared';
import type { ReactNode } from 'react';

import { Row, RowGroup, Section } from '@/components/ui';
import { useProfile } from '@/data/profile/use-profile';

const REASONS = skippedRowsSchema.keyof().options;

/** What a file holds that will not be imported, and why. */
export function LeftOut({ skipped }: { skipped: SkippedRows }): ReactNode {
  const wording = wordReasons(useProfile().unit);
  const reasons = REASONS.filter((reason) => skipped[reason] > 0);
  if (reasons.length === 0) return null;

  return (
    <Section title="Sets left out">
      <RowGroup>
        {reasons.map((reason) => (
          <Row key={reason} {...wording[reason]} value={formatValue(skipped[reason])} />
        ))}
      </RowGroup>
    </Section>
  );
}

function wordReasons(unit: Unit): Record<keyof SkippedRows, { title: string; detail?: string }> {
  return {
    alreadyLogged: { title: 'Already in your log' },
    deleted: { title: 'Deleted by you', detail: 'You imported these before, then deleted them.' },
    outsideLimits: {
      title: 'Outside the limits',
      detail: `A set has 1 to ${MAX_REPS} reps, a weight up to ${formatWeight(LIFT_WEIGHT_RANGE.maxKg, unit)} and a date that is not in the future.`,
    },
    notDone: { title: 'Not completed', detail: 'The file does not tick these off.' },
    warmUps: { title: 'Warm-ups' },
    otherLifts: { title: 'Other exercises' },
  };
}
