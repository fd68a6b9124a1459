import { median, type FailureReason } from '@chalkline/shared';
import { figureOf } from './lifter/figure';
import { followLifter } from './lifter/follow';
import { findPlatform, platformUnder } from './lifter/platform';
import { surveyClip } from './lifter/survey';
import type { ObservedPull, ObservedSet } from './observation';
import type { Models } from './pose/models';
import { lookClosely } from './pulls/close-look';
import { movementOf } from './pulls/movement';
import { findRises } from './pulls/rises';
import { during, withoutSpikes } from './series';
import type { FrameStore } from './video/frame-store';

export async function observeSet(
  frames: FrameStore,
  models: Models,
): Promise<ObservedSet | FailureReason> {
  const survey = await surveyClip(frames, models);
  const platform = findPlatform(survey.figures);
  if (!platform) return survey.isDark ? 'video too dark' : 'no lifter detected';
  const poses = await followLifter(frames, models, platform);
  const figures = poses.map(figureOf);
  const { bodyLength } = platformUnder(figures);
  const heights = withoutSpikes(figures.map((f) => -f.shoulder.y));
  const rises = findRises(
    figures.map(({ seconds }, i) => ({ seconds, height: heights[i] ?? 0 })),
    0.12 * bodyLength,
  ).filter((rise) => movementOf(rise, figures, bodyLength) === 'pull');
  if (rises.length === 0) return survey.isDark ? 'video too dark' : 'not a deadlift';
  const bent = rises.flatMap((rise) => during(figures, rise.startSeconds, rise.secondsAt(0.5)));
  const facing = median(bent.map(({ shoulder, hip }) => shoulder.x - hip.x)) >= 0 ? 1 : -1;
  const pulls: ObservedPull[] = [];
  for (const rise of rises) {
    const platform = platformUnder(during(figures, rise.startSeconds, rise.leaveSeconds));
    pulls.push({
      completed: true,
      startSeconds: rise.startSeconds,
      lockoutSeconds: rise.topSeconds,
      endSeconds: rise.endSeconds,
      plate: [],
      frames: await lookClosely(frames, models, rise, { platform, facing }),
    });
  }
  return { picture: frames.size, facing, frames: poses, pulls };
}
