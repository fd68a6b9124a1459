import { defaultModelsDir } from '@chalkline/pose-models';
import { failedReport, isVideoTooLong, type Report, type Track } from '@chalkline/shared';
import { buildTrack } from './build-track';
import { observeSet } from './observe';
import { loadModels, type Models } from './pose/models';
import { buildReport } from './report/build-report';
import { probeVideo, UnreadableVideoError } from './video';
import { FrameStore } from './video/frame-store';

export interface AnalysisResult {
  report: Report;
  /** Null where the analysis failed. */
  track: Track | null;
}

export interface AnalyseOptions {
  signal?: AbortSignal;
  /** Called with a share that rises from 0 to 1. */
  onProgress?: (share: number) => void;
}

export interface Analyser {
  /** Rejects with `UnreadableVideoError` for a file that is no usable video. */
  analyse(path: string, options?: AnalyseOptions): Promise<AnalysisResult>;
}

/** Loads the models once. They run on this thread, so a server calls this in a child process. */
export async function createAnalyser({
  modelsDir = defaultModelsDir(),
}: { modelsDir?: string } = {}): Promise<Analyser> {
  const models = await loadModels(modelsDir);
  return { analyse: (path, options = {}) => analyse(models, path, options) };
}

async function analyse(
  models: Models,
  path: string,
  { signal, onProgress }: AnalyseOptions,
): Promise<AnalysisResult> {
  const video = await probeVideo(path);
  if (isVideoTooLong(video.durationSeconds)) throw new UnreadableVideoError('tooLong');

  const frames = await FrameStore.open(path, video, signal);
  const set = await observeSet(frames, models, onProgress).finally(() => frames.close());
  onProgress?.(1);
  if (typeof set === 'string') return { report: failedReport(set), track: null };

  const report = buildReport(set);
  return { report, track: buildTrack(set, report.view) };
}
