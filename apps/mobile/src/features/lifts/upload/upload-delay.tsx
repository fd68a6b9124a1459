import { format } from 'date-fns';
import type { ReactNode } from 'react';

import { Button, Notice } from '@/components/ui';
import { useOnline } from '@/data/api/connectivity';
import { useLogbook } from '@/data/log/logbook-provider';
import type { LoggedLift } from '@/data/log/logged-lift';
import { MAX_UPLOAD_ATTEMPTS } from '@/data/log/upload-attempts';
import { useUploadDelay, type UploadDelayReason } from '@/data/log/use-upload-delay';

import { RefusedSet } from '../refused-set';
import { writeToQueue } from '../write-to-queue';

/** What a waiting video is waiting for. */
export function UploadDelay({ lift }: { lift: LoggedLift }): ReactNode {
  const { id, status, unsent } = lift;
  const logbook = useLogbook();
  const isOnline = useOnline();
  const delay = useUploadDelay(lift);

  if (unsent?.refusal) return <RefusedSet liftId={id} refusal={unsent.refusal} />;
  if (!isOnline) {
    return (
      <Notice
        icon="cloud-offline-outline"
        title="You are offline"
        detail={
          status === 'analysing'
            ? 'The result will come when you are back online.'
            : 'Your set and video are safe on this phone. They will send when you are back online.'
        }
      />
    );
  }
  if (!delay) return null;
  return (
    <Notice icon="time-outline" {...wordsFor(delay)}>
      <Button
        label="Try now"
        onPress={() => void writeToQueue(logbook.tryNow(id), 'It was not tried again')}
      />
    </Notice>
  );
}

function wordsFor(delay: UploadDelayReason): { title: string; detail: string } {
  switch (delay.kind) {
    case 'no-answer':
      return {
        title: 'Waiting for the connection',
        detail: 'Chalkline is not answering. Your set and video are safe, and we keep trying.',
      };
    case 'retrying':
      return {
        title: 'The video did not get through',
        detail: `Attempt ${delay.attempt} of ${MAX_UPLOAD_ATTEMPTS} starts by itself at ${format(delay.at, 'HH:mm')}.`,
      };
    case 'postponed':
      return { title: `It will be sent at ${format(delay.at, 'HH:mm')}`, detail: delay.message };
  }
}
