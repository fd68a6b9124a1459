import { hash } from 'node:crypto';

import { drawLifterVideo, type DrawingOptions } from '../../dev/drawn-lifter';
import { onceARun } from './once-a-run';
import { scratchPath } from './videos';

/** A video of the drawn lifter, and the truth about what it shows. */
export async function aDrawnSet(options: DrawingOptions) {
  const path = scratchPath();
  // Files that start together would each draw it. Once it is drawn, a call only copies it.
  await onceARun(hash('sha256', JSON.stringify(options)), () => drawLifterVideo(path, options));
  return { path, ...(await drawLifterVideo(path, options)) };
}
