import { isDeadlift, VARIANT_NAMES, type Lift } from '@chalkline/shared';
import type { ReactNode } from 'react';

import { Badge, Row, RowGroup, Section } from '@/components/ui';
import { recordMark } from '@/features/lifts/marks';
import { useHeldRecords } from '@/features/lifts/use-held-records';

export function RecordSection({ lift }: { lift: Lift }): ReactNode {
  const { holdsWeight, holdsEstimate } = useHeldRecords(lift);
  if (lift.missed || (!lift.isPrWeight && !lift.isPrE1rm)) return null;
  return (
    <Section
      title={isDeadlift(lift.variant) ? 'Records' : `${VARIANT_NAMES[lift.variant]} records`}
    >
      <RowGroup>
        {lift.isPrWeight && <RecordRow title="Heaviest lift" isStanding={holdsWeight} />}
        {lift.isPrE1rm && <RecordRow title="Best estimated 1RM" isStanding={holdsEstimate} />}
      </RowGroup>
    </Section>
  );
}

function RecordRow({ title, isStanding }: { title: string; isStanding: boolean }): ReactNode {
  return (
    <Row
      icon={isStanding ? 'trophy' : 'trophy-outline'}
      tone={isStanding ? 'record' : 'neutral'}
      title={title}
      detail={isStanding ? 'Still your record' : 'A record then, since beaten'}
      trailing={<Badge {...recordMark(isStanding)} icon={undefined} />}
    />
  );
}
