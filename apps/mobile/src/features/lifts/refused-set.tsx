import type { Refusal } from '@chalkline/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, Notice } from '@/components/ui';
import { reasonOf } from '@/data/log/logged-lift';

export function RefusedSet({ liftId, refusal }: { liftId: string; refusal: Refusal }): ReactNode {
  return (
    <Notice
      icon="alert-circle"
      tone="danger"
      title="This set was not accepted"
      detail={reasonOf(refusal)}
    >
      <Button label="Correct it" onPress={() => router.navigate(`/lifts/${liftId}/edit`)} />
    </Notice>
  );
}
