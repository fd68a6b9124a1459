import type { ReactNode } from 'react';

import { Icon, Text } from '@/components/ui';

import { describeValue, type Measure } from './board-wording';

interface RowValueProps {
  value: number;
  measure: Measure;
  variant?: 'strong' | 'heading';
}

export function RowValue({ value, measure, variant = 'strong' }: RowValueProps): ReactNode {
  const { figure, unit } = describeValue(value, measure);
  return (
    <Text variant={variant} centred>
      {figure}
      <Text variant="small" ink="muted">{` ${unit}`}</Text>
    </Text>
  );
}

export function VerifiedMark(): ReactNode {
  return <Icon name="shield-checkmark" ink="accent" size={16} />;
}
