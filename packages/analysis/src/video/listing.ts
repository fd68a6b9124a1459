import { execa } from 'execa';
import { z } from 'zod';
import { isRefusal, safeInputArguments } from './ffmpeg';
import { UnreadableVideoError, whyUnopenable } from './unreadable';

/** More than the longest allowed clip holds at 240 frames a second. Reading stops here. */
export const MAX_PACKETS = 20_000;
const TIMEOUT_MS = 30_000;

/** What the MP4 and WebM readers log when a file ends before its frames do, or has a hole in it. */
const BROKEN = /partial file|ended prematurely|invalid as first byte/;

const streamSchema = z.object({
  codec_name: z.string().default('unknown'),
  profile: z.string().default('unknown'),
  width: z.number().default(0),
  height: z.number().default(0),
  sample_aspect_ratio: z.string().default('1:1'),
  /** Unknown where no frame could be decoded. */
  pix_fmt: z.string().default('unknown'),
  field_order: z.string().default('progressive'),
  color_space: z.string().default('unknown'),
  color_primaries: z.string().default('unknown'),
  color_transfer: z.string().default('unknown'),
  side_data_list: z.array(z.object({ displaymatrix: z.string().optional() })).default([]),
});
export type Stream = z.infer<typeof streamSchema>;

/** One frame as it is stored. */
const packetSchema = z.object({
  pts_time: z.coerce.number().default(0),
  pos: z.coerce.number().default(0),
  size: z.coerce.number(),
  flags: z.string(),
});
export type Packet = z.infer<typeof packetSchema>;

const librarySchema = z.object({ name: z.string(), major: z.number() });

const listingSchema = z.object({
  streams: z.array(streamSchema).default([]),
  packets: z.array(packetSchema).default([]),
  library_versions: z.array(librarySchema),
});
export type Listing = z.infer<typeof listingSchema>;

const ENTRIES = [
  `stream=${Object.keys(streamSchema.shape).join()}`,
  'stream_side_data=displaymatrix',
  `packet=${Object.keys(packetSchema.shape).join()}`,
  `library_version=${Object.keys(librarySchema.shape).join()}`,
];

/** What ffprobe reads of a file's first video stream. It decodes only the opening frames. */
export async function listVideo(path: string): Promise<Listing> {
  const options = [
    ...['-v', 'error', '-of', 'json', '-select_streams', 'V:0'],
    ...['-show_entries', ENTRIES.join(':'), '-read_intervals', `%+#${MAX_PACKETS}`],
  ];
  const { stdout, stderr } = await execa('ffprobe', [...options, ...safeInputArguments(path)], {
    timeout: TIMEOUT_MS,
  }).catch(async (error: unknown) => {
    if (!isRefusal(error)) throw error;
    throw new UnreadableVideoError(await whyUnopenable(path, error.message), { cause: error });
  });
  if (BROKEN.test(stderr)) throw new UnreadableVideoError('damaged');
  return listingSchema.parse(JSON.parse(stdout));
}
