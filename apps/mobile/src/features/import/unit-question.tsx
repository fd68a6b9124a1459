import type { Unit } from '@chalkline/shared';
import type { ReactNode } from 'react';

import { Button, EmptyState, Screen, type Choice } from '@/components/ui';

export const UNITS: Choice<Unit>[] = [
  { value: 'kg', label: 'Kilograms' },
  { value: 'lb', label: 'Pounds' },
];

/** Neither answer is preselected, since a wrong one would spoil every record. */
export function UnitQuestion({ onAnswer }: { onAnswer: (unit: Unit) => void }): ReactNode {
  const answers = UNITS.map(({ value, label }) => (
    <Button key={value} label={label} kind="secondary" onPress={() => onAnswer(value)} />
  ));
  return (
    <Screen footer={answers}>
      <EmptyState
        icon="barbell-outline"
        title="Kilograms or pounds?"
        detail="This file does not say. Choose the unit that the other app was set to."
      />
    </Screen>
  );
}
