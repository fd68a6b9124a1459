import { sumBy, uniq, windowed } from 'es-toolkit';
import type { Size } from '../geometry';
import { colourRepairOf, type ColourRepair } from './colour-tags';
import { MAX_FRAME_SIDE, MAX_PIXELS_PER_SECOND } from './ffmpeg';
import { listVideo, MAX_PACKETS, type Packet, type Stream } from './listing';
import { orientationOf, type Orientation } from './orientation';
import { longestUnreferencedRun } from './reference-frames';
import { hasZeroedFrames, UnreadableVideoError } from './unreadable';

/** The size is that of the picture as a player shows it: upright, with square pixels. */
export interface VideoInfo extends Size {
  /** The file's own time for its first frame. Everywhere else, times count from that frame. */
  startSeconds: number;
  durationSeconds: number;
  framesPerSecond: number;
  /** Null for ordinary colour. */
  hdr: 'hlg' | 'pq' | null;
  orientation: Orientation;
  encoding: Encoding;
  colourRepair: ColourRepair;
}

/** How the frames are stored. The names are ffprobe's. */
export interface Encoding {
  codec: string;
  profile: string;
  pixelFormat: string;
  hasSquarePixels: boolean;
  isInterlaced: boolean;
  /** A clip trimmed on a phone keeps frames from beyond the cut, flagged to be discarded. */
  hasHiddenFrames: boolean;
  bitsPerSecond: number;
  longestKeyframeGapSeconds: number;
  longestUnreferencedRun: number;
}

const HDR_TRANSFERS: Record<string, VideoInfo['hdr']> = { 'arib-std-b67': 'hlg', smpte2084: 'pq' };

/** Throws `UnreadableVideoError` for a file that is no usable video. */
export async function probeVideo(path: string): Promise<VideoInfo> {
  const { streams, packets, library_versions: libraries } = await listVideo(path);
  const [stream] = streams;
  const times = uniq(packets.filter((packet) => !isHidden(packet)).map(timeOf));

  if (!stream) throw new UnreadableVideoError('noPicture');
  const { width, height } = stream;
  if (Math.max(width, height) > MAX_FRAME_SIDE) throw new UnreadableVideoError('hugeFrame');
  const isBlank = width * height * times.length === 0 || stream.pix_fmt === 'unknown';
  if (isBlank || (await hasZeroedFrames(path, packets))) throw new UnreadableVideoError('damaged');
  if (times.length === 1) throw new UnreadableVideoError('stillPicture');
  const timing = timingOf(times);
  if (width * height * timing.framesPerSecond > MAX_PIXELS_PER_SECOND) {
    throw new UnreadableVideoError('tooManyPixels');
  }
  if (packets.length >= MAX_PACKETS) throw new UnreadableVideoError('tooLong');

  return {
    ...pictureOf(stream),
    ...timing,
    hdr: HDR_TRANSFERS[stream.color_transfer] ?? null,
    encoding: encodingOf(stream, packets, timing),
    colourRepair: colourRepairOf(stream, libraries),
  };
}

const timeOf = (packet: Packet): number => packet.pts_time;
const isHidden = (packet: Packet): boolean => packet.flags.includes('D');
const isKeyframe = (packet: Packet): boolean => packet.flags.includes('K');

function pictureOf(stream: Stream): Size & { orientation: Orientation } {
  const matrix = stream.side_data_list.find((data) => data.displaymatrix)?.displaymatrix;
  const orientation = orientationOf(matrix);
  const [width, height] = [Math.round(stream.width * pixelAspectOf(stream)), stream.height];
  return {
    ...(orientation.swapsAxes ? { width: height, height: width } : { width, height }),
    orientation,
  };
}

function pixelAspectOf(stream: Stream): number {
  const [width, height] = stream.sample_aspect_ratio.split(':').map(Number);
  return width && height ? width / height : 1;
}

type Timing = Pick<VideoInfo, 'startSeconds' | 'durationSeconds' | 'framesPerSecond'>;

/** From the frames themselves: a header can lie, and a browser's WebM has none. */
function timingOf(times: number[]): Timing {
  const startSeconds = Math.min(...times);
  const framesPerSecond = (times.length - 1) / (Math.max(...times) - startSeconds);
  return { startSeconds, durationSeconds: times.length / framesPerSecond, framesPerSecond };
}

function encodingOf(stream: Stream, packets: Packet[], timing: Timing): Encoding {
  const { startSeconds, durationSeconds } = timing;
  const keyframes = packets.filter(isKeyframe).map(timeOf);
  const gaps = windowed([startSeconds, ...keyframes, startSeconds + durationSeconds], 2);
  return {
    codec: stream.codec_name,
    profile: stream.profile,
    pixelFormat: stream.pix_fmt,
    hasSquarePixels: pixelAspectOf(stream) === 1,
    isInterlaced: stream.field_order !== 'progressive',
    hasHiddenFrames: packets.some(isHidden),
    bitsPerSecond: (8 * sumBy(packets, (packet) => packet.size)) / durationSeconds,
    longestKeyframeGapSeconds: Math.max(...gaps.map(([from = 0, to = 0]) => to - from)),
    longestUnreferencedRun: longestUnreferencedRun(packets.map(timeOf)),
  };
}
