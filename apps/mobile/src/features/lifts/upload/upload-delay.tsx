import { format } from 'date-fns';
import type { ReactNode } from 'react';

import { Button, Notice } from '@/components/ui';
import { useOnline } from '@/data/api/connectivity';
import type { LoggedLift } from '@/data/log/logged-lift';
import { MAX_UPLOAD_ATTEMPTS } from '@/data/log/upload-attempts';

import { RefusedSet } from '../refused-set';
import { useSendVideo } from '../use-send-video';

/** What a waiting video is waiting for. */
export function UploadDelay({
  lift: { id, status, unsent, video },
}: {
  lift: LoggedLift;
}): ReactNode {
  const isOnline = useOnline();
  const send = useSendVideo(id);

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
  if (status !== 'pending_upload' || !video || video.nextTryAt === 0) return null;
  return (
    <Notice
      icon="time-outline"
      title="The video did not get through"
      detail={`Attempt ${video.attempts + 1} of ${MAX_UPLOAD_ATTEMPTS} starts by itself at ${format(video.nextTryAt, 'HH:mm')}.`}
    >
      <Button label="Try now" onPress={() => send(video.fileName)} />
    </Notice>
  );
}
