import type { AnalysisResult } from '../src';
import { writeDrawnClip } from '../src/clip';
import { probeVideo, turned } from '../src/video';

/** Writes a copy of the whole video with the replay's drawing on top. */
export async function drawOnVideo(
  source: string,
  result: AnalysisResult,
  target: string,
): Promise<void> {
  const { report, track, uprightTurnDegrees = 0 } = result;
  if (!track) throw new Error('Nothing was drawn, since no set was found.');
  const video = turned(await probeVideo(source), uprightTurnDegrees);
  const whole = { source, video, fromSeconds: 0, toSeconds: video.durationSeconds };
  await writeDrawnClip(target, whole, { track, reps: report.reps });
}
