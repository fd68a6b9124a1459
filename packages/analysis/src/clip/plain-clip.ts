import { writeMp4 } from '../video';
import { cutInputArguments, type Cut } from './cut';

/** Copies the frames from the keyframe before the cut, which takes a moment and loses no quality. */
export function writePlainClip(target: string, cut: Cut, signal?: AbortSignal): Promise<void> {
  const ffmpegArguments = [
    ...cutInputArguments(cut),
    ...['-map', '0:V:0', '-c:v', 'copy', '-to', cut.toSeconds.toFixed(3)],
    ...['-avoid_negative_ts', 'make_zero'],
  ];
  return writeMp4(target, ffmpegArguments, { orientation: cut.video.orientation, signal });
}
