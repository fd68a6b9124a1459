import type { Facing, FineFrame, Phase } from '../../observation';
import type { Models } from '../../pose/models';
import type { Rise } from '../../reps/rises';
import { nearest } from '../../series';
import type { Candidate } from '../candidate';
import type { Footage } from '../footage';
import { fineCrop } from './fine-crop';
import { momentsOf } from './moments';
import { traceBack } from './trace-back';

/** The back is most loaded until the bar passes the knees. */
const TRACED_PHASES: Phase[] = ['lift-off', 'mid-pull'];

/** Exact poses, and the back's outline, at the moments of a pull that the checks need. */
export async function trackFine(
  { frames, drift }: Footage,
  models: Models,
  { rise, platform }: Candidate,
  { facing, rises }: { facing: Facing; rises: Rise[] },
): Promise<FineFrame[]> {
  const kept = (await frames.timesBetween(0, rise.endSeconds)).map((seconds) => ({ seconds }));
  const moments = momentsOf(rise, rises).map(({ phase, seconds }, index) => ({
    phase,
    ...nearest(kept, seconds),
    crop: fineCrop(platform, facing, phase, index),
  }));

  return frames.mapAt(
    moments.map(({ seconds }) => seconds),
    async (frame) => {
      const { seconds } = frame;
      // A frame that two moments share goes to the later, so a clip may open on its lift-off.
      const { phase, crop } = nearest(moments.toReversed(), seconds);
      const pose = await models.finePose(frame, crop);
      const back = TRACED_PHASES.includes(phase)
        ? traceBack(await models.bodyMask(frame, pose, crop.mirrored), pose, facing)
        : null;
      return { seconds, phase, pose, back, cameraDrift: drift(seconds) };
    },
  );
}
