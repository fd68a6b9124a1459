import type { Lift } from '@chalkline/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, Notice } from '@/components/ui';

import { useDeleteSet } from './use-delete-set';

export function MissedAttempt({ lift }: { lift: Lift }): ReactNode {
  const deleteSet = useDeleteSet(lift, () => router.dismissTo('/'));
  return (
    <Notice
      icon="close-circle-outline"
      title="We saw no completed rep"
      detail="Until you delete this set, it counts in your log as lifted."
    >
      <Button label="Delete this set" kind="danger" onPress={deleteSet} />
    </Notice>
  );
}
