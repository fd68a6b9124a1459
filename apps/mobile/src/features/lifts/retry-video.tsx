import type { ReactNode } from 'react';

import { Button, FieldError, Text } from '@/components/ui';
import { failureOf, reasonOf, type LoggedLift } from '@/data/log/logged-lift';

import { AddVideo } from './add-video';
import { ScoreAgainButton } from './score-again-button';
import { useSendVideo } from './use-send-video';

interface RetryVideoProps {
  lift: LoggedLift;
  onQueued?: () => void;
}

/** The ways on from a failed lift: the same video again where that could work, or another. */
export function RetryVideo({ lift, onQueued }: RetryVideoProps): ReactNode {
  const { video } = lift;
  const send = useSendVideo(lift, onQueued);
  const failure = failureOf(lift);
  const isFileAtFault = failure === 'video refused' || failure === 'video damaged';
  const canResend = video !== undefined && !isFileAtFault;

  function prompt(): string {
    if (isFileAtFault) return 'Choose another video';
    return video ? 'Or use another video' : 'That video is not on this phone. Choose one to retry.';
  }

  return (
    <>
      {video?.refusal && <FieldError message={reasonOf(video.refusal)} />}
      {canResend && <Button label="Retry" icon="refresh" onPress={() => send(video.fileName)} />}
      <Text variant="small" ink="muted" centred>
        {prompt()}
      </Text>
      <AddVideo lift={lift} isMain={!canResend} onQueued={onQueued} />
      {!video && !isFileAtFault && <ScoreAgainButton lift={lift} />}
    </>
  );
}
