import type { HiddenLifter } from '@chalkline/shared';
import type { ReactNode } from 'react';

import {
  Button,
  EmptyState,
  NotLoaded,
  Row,
  RowGroup,
  Screen,
  Text,
  useAttempt,
} from '@/components/ui';
import { useHiddenLifters, useHiding } from '@/data/boards/use-hidden-lifters';

export function HiddenLiftersScreen(): ReactNode {
  const { data: lifters, error, refetch } = useHiddenLifters();
  return (
    <Screen>
      {lifters ? (
        <HiddenLifters lifters={lifters} />
      ) : (
        <NotLoaded what="your hidden lifters" error={error} retry={refetch} />
      )}
    </Screen>
  );
}

function HiddenLifters({ lifters }: { lifters: HiddenLifter[] }): ReactNode {
  if (lifters.length === 0) {
    return (
      <EmptyState
        icon="eye-outline"
        title="Nobody is hidden"
        detail="To hide a lifter, tap their row on the leaderboard."
      />
    );
  }
  return (
    <>
      <Text ink="neutral">These lifters are left out of your boards. They are not told.</Text>
      <RowGroup>
        {lifters.map((lifter) => (
          <HiddenRow key={lifter.lifterId} {...lifter} />
        ))}
      </RowGroup>
    </>
  );
}

function HiddenRow({ lifterId, displayName }: HiddenLifter): ReactNode {
  const { busy, attempt: show } = useAttempt('The lifter is still hidden', useHiding().show);
  return (
    <Row
      title={displayName}
      trailing={<Button kind="secondary" label="Show" busy={busy} onPress={() => show(lifterId)} />}
    />
  );
}
