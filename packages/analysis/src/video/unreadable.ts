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
  const start = (await buffer(createReadStream(path, { end: 15 }))).toString('latin1');
  if (start === '') return 'empty';
  if (/#EXTM3U|ffconcat/.test(start)) return 'playlist';
  return start.includes('ftyp') || start.startsWith(MATROSKA_SIGNATURE) ? 'damaged' : 'notVideo';
}
