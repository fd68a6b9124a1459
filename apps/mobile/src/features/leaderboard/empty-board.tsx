import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, EmptyState } from '@/components/ui';

/** `wayIn` is null for a lifter whose sets would not be ranked. */
export function EmptyBoard({ wayIn }: { wayIn: string | null }): ReactNode {
  if (wayIn === null) return <EmptyState icon="podium-outline" title="Nobody is ranked yet" />;
  return (
    <EmptyState
      icon="podium-outline"
      title="Nobody is ranked yet"
      detail={`${wayIn} to take first place.`}
    >
      <Button
        label="New set"
        kind="secondary"
        icon="add"
        onPress={() => router.navigate('/new-set')}
      />
    </EmptyState>
  );
}
