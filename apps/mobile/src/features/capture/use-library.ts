import {
  isVideoTooLong,
  MAX_VIDEO_BYTES,
  VIDEO_TOO_BIG_MESSAGE,
  VIDEO_TOO_LONG_MESSAGE,
} from '@chalkline/shared';
import { useState } from 'react';

import { useLogbook } from '@/data/log/logbook-provider';
import { useDevice } from '@/device/device';
import type { PickedVideo } from '@/device/video-library';

export type LibraryState =
  { name: 'idle' | 'picking' | 'denied' } | { name: 'refused'; reason: string };

interface Library {
  state: LibraryState;
  pick: () => void;
}

const UNREADABLE = 'It could not be copied from your library. Check that the phone has room.';

/** Picks a video, and keeps it unless the server would refuse it. */
export function useLibrary(onChosen: (fileName: string) => void): Library {
  const { pickVideo } = useDevice();
  const { videos } = useLogbook();
  const [state, setState] = useState<LibraryState>({ name: 'idle' });

  async function choose(): Promise<LibraryState> {
    const picked = await pickVideo();
    if (picked === 'cancelled') return { name: 'idle' };
    if (picked === 'denied') return { name: 'denied' };
    const reason = reasonToRefuse(picked);
    if (reason !== null) return { name: 'refused', reason };
    onChosen(await videos.keep(picked.uri));
    return { name: 'idle' };
  }

  function pick(): void {
    setState({ name: 'picking' });
    choose().then(setState, () => setState({ name: 'refused', reason: UNREADABLE }));
  }

  return { state, pick };
}

function reasonToRefuse({ bytes, durationSeconds }: PickedVideo): string | null {
  if (durationSeconds !== null && isVideoTooLong(durationSeconds)) return VIDEO_TOO_LONG_MESSAGE;
  return bytes > MAX_VIDEO_BYTES ? VIDEO_TOO_BIG_MESSAGE : null;
}
