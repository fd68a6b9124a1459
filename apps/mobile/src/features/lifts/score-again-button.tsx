import type { Lift } from '@chalkline/shared';
import type { ReactNode } from 'react';

import { Button, useAttempt } from '@/components/ui';
import { useRescore } from '@/data/analyses/use-rescore';

export function ScoreAgainButton({ lift }: { lift: Lift }): ReactNode {
  const { busy, attempt } = useAttempt('The set was not scored again', useRescore(lift.id));
  return (
    <Button
      label={lift.rescoring ? 'Scoring…' : 'Score again'}
      kind="secondary"
      busy={busy || lift.rescoring}
      onPress={() => attempt()}
    />
  );
}
