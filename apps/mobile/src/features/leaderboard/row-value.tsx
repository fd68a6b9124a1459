import type { BoardRow } from '@chalkline/shared';
import type { ReactNode } from 'react';

import { Icon, Text } from '@/components/ui';
import { VERIFIED } from '@/features/lifts/marks';

import { describeValue, type Measure } from './board-wording';

interface RowValueProps {
  row: BoardRow;
  measure: Measure;
  variant?: 'strong' | 'heading';
}

export function RowValue({ row, measure, variant = 'strong' }: RowValueProps): ReactNode {
  const { value, unit } = describeValue(row, measure);
  return (
    <Text variant={variant} centred>
      {value}
      <Text variant="small" ink="muted">{` ${unit}`}</Text>
    </Text>
  );
}

export function VerifiedMark(): ReactNode {
  return <Icon name={VERIFIED.icon} ink={VERIFIED.tone} size={16} />;
}
