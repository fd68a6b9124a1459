import { writeMp4 } from '../video';
import { cutInputArguments, type Cut } from './cut';

/** Copies the frames from the keyframe before the cut, which takes a moment and loses no quality. */
export function writePlainClip(target: string, cut: Cut, signal?: AbortSignal): Promise<void> {
  const ffmpegArguments = [
    ...cutInputArguments(cut),
    ...['-map', '0:V:0', '-c:v', 'copy', '-to', cut.toSeconds.toFixed(3)],
    // A player shows black until the first frame, so that frame is put at zero exactly.
    ...['-bsf:v', 'setts=pts=PTS-STARTPTS:dts=DTS-STARTPTS'],
  ];
  return writeMp4(target, ffmpegArguments, { orientation: cut.video.orientation, signal });
}
