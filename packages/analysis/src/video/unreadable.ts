import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { VIDEO_TOO_LONG_MESSAGE } from '@chalkline/shared';

const MESSAGES = {
  empty: 'The file is empty. Choose the video again.',
  damaged: 'The video is cut short or damaged. Save it again, then retry.',
  playlist: 'The file is a playlist, not a video. Choose the video itself.',
  notVideo: 'The file is not a video we can read. Use MP4, MOV or WebM.',
  noPicture: 'The file has sound but no picture. Choose a video of the set.',
  stillPicture: 'The file is a single picture. Choose a video of the set.',
  hugeFrame: 'The picture is larger than 4K. Export the video at a lower resolution.',
  tooManyPixels:
    'The video has more detail than 4K at 60 frames a second. Export it at a lower resolution or frame rate.',
  tooLong: VIDEO_TOO_LONG_MESSAGE,
};
type Problem = keyof typeof MESSAGES;

/** The file is at fault, so trying again cannot help. The message is written for the lifter. */
export class UnreadableVideoError extends Error {
  override readonly name = 'UnreadableVideoError';

  constructor(problem: Problem, options?: ErrorOptions) {
    super(MESSAGES[problem], options);
  }
}

const MATROSKA_SIGNATURE = '\x1a\x45\xdf\xa3';

/** ffprobe logs much the same of most files that it cannot open, so their first bytes decide. */
export async function whyUnopenable(path: string, log: string): Promise<Problem> {
  if (log.includes('max pixel count')) return 'hugeFrame';
  const start = (await bytesAt(path, 0)).toString('latin1');
  if (start === '') return 'empty';
  if (/#EXTM3U|ffconcat/.test(start)) return 'playlist';
  return start.includes('ftyp') || start.startsWith(MATROSKA_SIGNATURE) ? 'damaged' : 'notVideo';
}

const FRAMES_SAMPLED = 16;

/** A copy that was broken off can keep its index and have zeros for frames. No frame begins with those. */
export async function hasZeroedFrames(path: string, frames: { pos: number }[]): Promise<boolean> {
  const step = Math.ceil(frames.length / FRAMES_SAMPLED);
  const sampled = frames.filter((_, index) => index % step === 0);
  const starts = await Promise.all(sampled.map(({ pos }) => bytesAt(path, pos)));
  return starts.some((bytes) => bytes.every((byte) => byte === 0));
}

function bytesAt(path: string, start: number): Promise<Buffer> {
  return buffer(createReadStream(path, { start, end: start + 15 }));
}
