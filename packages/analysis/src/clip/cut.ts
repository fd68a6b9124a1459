import { probedInputArguments, type VideoInfo } from '../video';

/** The part of a video that a clip is made from. */
export interface Cut {
  source: string;
  video: VideoInfo;
  fromSeconds: number;
  toSeconds: number;
}

/** Opens the video at the keyframe before the cut. Its frames keep their times. */
export function cutInputArguments({ source, video, fromSeconds }: Cut): string[] {
  const fileSeconds = (video.startSeconds + fromSeconds).toFixed(3);
  return [
    ...['-noaccurate_seek', '-seek_timestamp', '1', '-ss', fileSeconds],
    ...probedInputArguments(source, video),
  ];
}
