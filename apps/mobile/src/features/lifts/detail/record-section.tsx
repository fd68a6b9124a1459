import type { Lift } from '@chalkline/shared';
import type { ReactNode } from 'react';

import { Badge, Row, RowGroup, Section } from '@/components/ui';
import { useLog } from '@/data/log/use-log';

import { recordMark } from '../marks';

export function RecordSection({ lift }: { lift: Lift }): ReactNode {
  const { weight, estimate } = useLog().records;
  if (!lift.isPrWeight && !lift.isPrE1rm) return null;
  return (
    <Section title="Records">
      <RowGroup>
        {lift.isPrWeight && <RecordRow title="Heaviest lift" isStanding={weight?.id === lift.id} />}
        {lift.isPrE1rm && (
          <RecordRow title="Best estimated 1RM" isStanding={estimate?.id === lift.id} />
        )}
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
