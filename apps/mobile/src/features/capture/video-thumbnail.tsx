import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useLogbook } from '@/data/log/logbook-provider';

import { Still } from './still';

interface VideoThumbnailProps {
  /** Undefined where the video was sent from another phone. */
  fileName: string | undefined;
  style: StyleProp<ViewStyle>;
}

/** A frame of a video that is kept on this phone. */
export function VideoThumbnail({ fileName, style }: VideoThumbnailProps): ReactNode {
  const { videos } = useLogbook();
  const { data: uri } = useQuery({
    queryKey: ['thumbnail', fileName],
    queryFn: fileName === undefined ? skipToken : () => videos.thumbnailOf(fileName),
    staleTime: Infinity,
  });

  return <Still source={uri === undefined ? undefined : { uri }} style={style} />;
}
