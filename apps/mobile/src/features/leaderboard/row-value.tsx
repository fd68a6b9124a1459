import type { ReactNode } from 'react';

import { Icon, Text } from '@/components/ui';
import { VERIFIED } from '@/features/lifts/marks';

import { describeValue, type Measure } from './board-wording';

interface RowValueProps {
  value: number;
  measure: Measure;
  variant?: 'strong' | 'heading';
}

export function RowValue({ value, measure, variant = 'strong' }: RowValueProps): ReactNode {
  const { amount, unit } = describeValue(value, measure);
  return (
    <Text variant={variant} centred>
      {amount}
      <Text variant="small" ink="muted">{` ${unit}`}</Text>
    </Text>
  );
}

export function VerifiedMark(): ReactNode {
  return <Icon name={VERIFIED.icon} ink={VERIFIED.tone} size={16} />;
}
