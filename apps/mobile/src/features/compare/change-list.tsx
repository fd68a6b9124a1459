import type { ReactNode } from 'react';

import { Row, RowGroup, Section, Text, type IconName } from '@/components/ui';
import { changesBetween, type Change, type ComparedRep } from '@/lib/compare/changes';
import { haveSameScale } from '@/lib/filmed-set';
import type { Tone } from '@/theme';

const LOOKS: Record<Change['verdict'], { icon: IconName; tone: Tone }> = {
  better: { icon: 'checkmark', tone: 'good' },
  worse: { icon: 'alert', tone: 'fair' },
  neither: { icon: 'speedometer-outline', tone: 'neutral' },
};

export function ChangeList({
  earlier,
  later,
}: {
  earlier: ComparedRep;
  later: ComparedRep;
}): ReactNode {
  const changes = changesBetween(earlier, later);
  return (
    <Section title="What changed" aside="From left to right">
      <RowGroup>
        {changes.map(({ title, detail, verdict }) => (
          <Row key={title} {...LOOKS[verdict]} title={title} detail={detail} />
        ))}
        {changes.length === 0 && (
          <Row
            icon="reorder-two"
            tone="neutral"
            title="No clear difference"
            detail="Nothing changed by more than the measuring error."
          />
        )}
      </RowGroup>
      {!haveSameScale(earlier.report, later.report) && (
        <Text variant="small" ink="muted">
          Form is not compared, since these sets were not measured the same way. Use Score again
          where an analysis offers it.
        </Text>
      )}
    </Section>
  );
}
