import { format } from 'date-fns';
import type { ReactNode } from 'react';

import { Button, NotLoaded, Notice } from '@/components/ui';
import { useOnline } from '@/data/api/connectivity';
import type { BoardState } from '@/data/boards/use-board';
import { useHasLasted } from '@/hooks/use-has-lasted';

/** Longer than an answer takes on a fair signal, so that an ordinary refresh shows nothing. */
const SLOW_ANSWER_MS = 2000;

/** Says why there is no board, or why the one shown may be old. */
export function BoardStatus({ board, error, isFetching, refresh }: BoardState): ReactNode {
  const isOnline = useOnline();
  const isSlow = useHasLasted(isFetching, SLOW_ANSWER_MS);

  if (!board && !isSlow) return <NotLoaded what="this board" error={error} retry={refresh} />;
  const age = board ? `Last updated ${format(board.fetchedAt, "d MMM 'at' HH:mm")}` : undefined;

  if (!isOnline)
    return <Notice icon="cloud-offline-outline" title="You are offline" detail={age} />;
  if (!isSlow && !error) return null;
  return (
    <Notice
      icon={isSlow ? 'time-outline' : 'cloud-offline-outline'}
      title={isSlow ? 'The connection is slow' : 'This board could not be refreshed'}
      detail={age}
    >
      <Button label="Try now" onPress={() => void refresh()} />
    </Notice>
  );
}
