import {
  markOrientation,
  probedInputArguments,
  probeVideo,
  scaledEvenly,
  scaleTo720p,
  turned,
  uprightFrameFilters,
  writeMp4,
  type VideoInfo,
} from '@chalkline/analysis/video';

import { MIN_FRAME_GAP_SECONDS, playsAsItIs } from './playback-format';
import { toneMapFilters } from './tone-map';

/** About one a second, so that scrubbing and looping a rep are quick. */
const FRAMES_PER_KEYFRAME = '30';

/** Only H.264's slices and parameter sets. Its other units can hold a camera's own notes. */
const COPYING_ARGUMENTS = ['-c:v', 'copy', '-bsf:v', 'filter_units=pass_types=1|5|7|8'];

/**
 * Writes an H.264 copy that both platforms play upright, with no sound and no metadata. Each frame
 * keeps its time, since the replay draws the original's track over this copy. `turnDegrees` is how
 * far clockwise the analysis had to turn the picture.
 */
export async function writePlaybackCopy(
  source: string,
  target: string,
  { turnDegrees = 0, signal }: { turnDegrees?: number; signal?: AbortSignal } = {},
): Promise<void> {
  const video = turned(await probeVideo(source), turnDegrees);
  const input = [...probedInputArguments(source, video), '-map', '0:V:0'];
  if (playsAsItIs(video)) {
    await writeMp4(target, [...input, ...COPYING_ARGUMENTS], {
      orientation: video.orientation,
      signal,
    });
  } else {
    await writeMp4(target, [...input, ...encodingArguments(video)], { signal });
  }
}

/** Marks a finished copy to be played turned further clockwise. */
export async function turnPlaybackCopy(path: string, degrees: number): Promise<void> {
  await markOrientation(path, turned(await probeVideo(path), degrees).orientation);
}

function encodingArguments(video: VideoInfo): string[] {
  const size = scaledEvenly(video, Math.min(1, scaleTo720p(video)));
  const filters = [
    ...uprightFrameFilters(video, size, `gte(t-prev_selected_t,${MIN_FRAME_GAP_SECONDS})`),
    'setsar=1',
    'sidedata=mode=delete',
    ...(video.hdr ? toneMapFilters(video.hdr) : ['format=yuv420p']),
  ];
  return [
    ...['-vf', filters.join(','), '-fps_mode', 'passthrough', '-enc_time_base', '1:90000'],
    ...['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '24', '-g', FRAMES_PER_KEYFRAME],
    ...['-maxrate', '3M', '-bufsize', '6M', '-level', '4.0'],
  ];
}
