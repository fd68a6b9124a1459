import { drawLifterVideo, type DrawingOptions } from '../../dev/drawn-lifter';
import { scratchPath } from './videos';

/** A video of the drawn lifter, and the truth about what it shows. */
export async function aDrawnSet(options: DrawingOptions) {
  const path = scratchPath();
  return { path, ...(await drawLifterVideo(path, options)) };
}
