import type { ReactNode } from 'react';

import { Button, FieldError, Text } from '@/components/ui';
import { reasonOf, type LoggedLift } from '@/data/log/logged-lift';
import { VideoSources } from '@/features/capture/video-sources';

import { useSendVideo } from './use-send-video';

interface RetryVideoProps {
  lift: LoggedLift;
  onQueued?: () => void;
}

/** The ways on from a failed lift: the same video again where this phone has it, or another. */
export function RetryVideo({ lift: { id, video }, onQueued }: RetryVideoProps): ReactNode {
  const send = useSendVideo(id, onQueued);
  return (
    <>
      {video?.refusal && <FieldError message={reasonOf(video.refusal)} />}
      {video && <Button label="Retry" icon="refresh" onPress={() => send(video.fileName)} />}
      <Text variant="small" ink="muted" centred>
        {video ? 'Or use another video' : 'That video is not on this phone. Choose one to retry.'}
      </Text>
      <VideoSources onChosen={send} isMain={!video} />
    </>
  );
}
