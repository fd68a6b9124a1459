import { execa } from 'execa';
import { z } from 'zod';
import type { Size } from '../geometry';
import { isRefusal, MAX_FRAME_SIDE, safeInputArguments } from './ffmpeg';
import { orientationOf, type Orientation } from './orientation';
import { UnreadableVideoError, whyUnopenable } from './unreadable';

/** The size is that of the picture as a player shows it: upright, with square pixels. */
export interface VideoInfo extends Size {
  durationSeconds: number;
  framesPerSecond: number;
  isHdr: boolean;
  orientation: Orientation;
}

/** More than the longest allowed clip holds at 240 frames a second. Reading stops here. */
const MAX_FRAMES = 20_000;
const TIMEOUT_MS = 30_000;
const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];

/** What the MP4 and WebM readers log when a file ends before its frames do. */
const CUT_SHORT = /partial file|ended prematurely/;

const ENTRIES = [
  'stream=width,height,sample_aspect_ratio,color_transfer',
  'stream_side_data=displaymatrix',
  'packet=pts_time,flags',
];

const streamSchema = z.object({
  width: z.number().default(0),
  height: z.number().default(0),
  sample_aspect_ratio: z.string().default('1:1'),
  color_transfer: z.string().default('unknown'),
  side_data_list: z.array(z.object({ displaymatrix: z.string().optional() })).default([]),
});
type Stream = z.infer<typeof streamSchema>;

const listingSchema = z.object({
  streams: z.array(streamSchema).default([]),
  packets: z
    .array(z.object({ pts_time: z.coerce.number().default(0), flags: z.string() }))
    .default([]),
});
type Listing = z.infer<typeof listingSchema>;

/** Throws `UnreadableVideoError` for a file that is no usable video. */
export async function probeVideo(path: string): Promise<VideoInfo> {
  const { streams, packets } = await listVideo(path);
  const [stream] = streams;
  // A clip trimmed on a phone keeps frames from beyond the cut, flagged to be discarded.
  const shown = packets.filter(({ flags }) => !flags.includes('D'));
  const times = [...new Set(shown.map((packet) => packet.pts_time))];

  if (!stream) throw new UnreadableVideoError('noPicture');
  if (Math.max(stream.width, stream.height) > MAX_FRAME_SIDE) {
    throw new UnreadableVideoError('hugeFrame');
  }
  if (stream.width * stream.height * times.length === 0) throw new UnreadableVideoError('damaged');
  if (times.length === 1) throw new UnreadableVideoError('stillPicture');
  if (packets.length >= MAX_FRAMES) throw new UnreadableVideoError('tooLong');

  return { ...pictureOf(stream), ...timingOf(times) };
}

async function listVideo(path: string): Promise<Listing> {
  const options = [
    ...['-v', 'error', '-of', 'json', '-select_streams', 'V:0'],
    ...['-show_entries', ENTRIES.join(':'), '-read_intervals', `%+#${MAX_FRAMES}`],
  ];
  const { stdout, stderr } = await execa('ffprobe', [...options, ...safeInputArguments(path)], {
    timeout: TIMEOUT_MS,
  }).catch(async (error: unknown) => {
    if (!isRefusal(error)) throw error;
    throw new UnreadableVideoError(await whyUnopenable(path, error.message), { cause: error });
  });
  if (CUT_SHORT.test(stderr)) throw new UnreadableVideoError('damaged');
  return listingSchema.parse(JSON.parse(stdout));
}

function pictureOf(stream: Stream): Omit<VideoInfo, keyof Timing> {
  const matrix = stream.side_data_list.find((data) => data.displaymatrix)?.displaymatrix;
  const orientation = orientationOf(matrix);
  const [pixelWidth, pixelHeight] = stream.sample_aspect_ratio.split(':').map(Number);
  const stretch = pixelWidth && pixelHeight ? pixelWidth / pixelHeight : 1;
  const [width, height] = [Math.round(stream.width * stretch), stream.height];
  return {
    ...(orientation.swapsAxes ? { width: height, height: width } : { width, height }),
    isHdr: HDR_TRANSFERS.includes(stream.color_transfer),
    orientation,
  };
}

type Timing = Pick<VideoInfo, 'durationSeconds' | 'framesPerSecond'>;

/** From the frames themselves: a header can lie, and a browser's WebM has none. */
function timingOf(times: number[]): Timing {
  const framesPerSecond = (times.length - 1) / (Math.max(...times) - Math.min(...times));
  return { durationSeconds: times.length / framesPerSecond, framesPerSecond };
}
