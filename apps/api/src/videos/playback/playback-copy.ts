import { constants, getPriority, setPriority } from 'node:os';

import { probeVideo, safeInputArguments, type VideoInfo } from '@chalkline/analysis/video';
import { execa } from 'execa';

const MAX_SHORT_SIDE = 720;
const MAX_LONG_SIDE = 1280;

/** Keeps every frame of a clip at 30 a second, and thins a faster one to about that. */
const MIN_FRAME_GAP_SECONDS = 0.027;
/** About one a second, so that scrubbing and looping a rep are quick. */
const FRAMES_PER_KEYFRAME = 30;

/** HDR to ordinary colour, by way of linear light. Without it the picture is grey and washed out. */
const TONE_MAP = [
  // HDR video always has these colours, and zscale refuses a clip that does not say so.
  'setparams=color_primaries=bt2020:colorspace=bt2020nc',
  // A white wall is 203 nits in HDR, and highlights reach about five times that.
  'zscale=transfer=linear:npl=203',
  'format=gbrpf32le',
  'zscale=primaries=bt709',
  'tonemap=mobius:param=0.5:peak=5:desat=0',
  'zscale=transfer=bt709:matrix=bt709:range=tv',
];

/**
 * Writes an upright H.264 copy that both platforms play, with no sound and no metadata. Each frame
 * keeps its time, since the replay draws the original's track over this copy.
 */
export async function writePlaybackCopy(
  source: string,
  target: string,
  signal: AbortSignal,
): Promise<void> {
  const video = await probeVideo(source);
  const ffmpeg = execa(
    'ffmpeg',
    [
      ...['-v', 'error', '-nostdin', ...safeInputArguments(source)],
      ...['-map', '0:V:0', '-map_metadata', '-1', '-map_chapters', '-1'],
      ...['-vf', filtersFor(video).join(',')],
      ...['-fps_mode', 'passthrough', '-enc_time_base', '1:90000'],
      ...[
        '-c:v',
        'libx264',
        '-preset',
        'veryfast',
        '-crf',
        '24',
        '-g',
        String(FRAMES_PER_KEYFRAME),
      ],
      ...['-maxrate', '3M', '-bufsize', '6M', '-level', '4.0'],
      ...['-movflags', '+faststart', '-f', 'mp4', `file:${target}`],
    ],
    { cancelSignal: signal, killSignal: 'SIGKILL' },
  );
  // An analysis that someone is waiting for gets the processor first.
  const priority = Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL);
  if (ffmpeg.pid) setPriority(ffmpeg.pid, priority);
  await ffmpeg;
}

function filtersFor({ width, height, isHdr }: VideoInfo): string[] {
  const scale = Math.min(
    1,
    MAX_SHORT_SIDE / Math.min(width, height),
    MAX_LONG_SIDE / Math.max(width, height),
  );
  // H.264 stores colour at half size, so both sides must be even.
  const fit = (side: number): number => 2 * Math.max(1, Math.round((side * scale) / 2));
  return [
    'setpts=PTS-STARTPTS',
    `select='isnan(prev_selected_t)+gte(t-prev_selected_t,${MIN_FRAME_GAP_SECONDS})'`,
    `scale=${fit(width)}:${fit(height)}:out_range=tv`,
    'setsar=1',
    ...(isHdr ? TONE_MAP : []),
    'format=yuv420p',
  ];
}
