import { defaultModelsDir } from '@chalkline/pose-models';
import { judgeTracks, type AnalysisResult, type JudgeOptions } from './judge-tracks';
import { loadModels } from './pose/models';
import { trackVideo, type TrackOptions } from './tracking/track-video';
import type { Tracks } from './tracks';

export type AnalyseOptions = TrackOptions & JudgeOptions;

/** Both methods reject with `UnreadableVideoError` for a file that is no usable video. */
export interface Analyser {
  /** The pixel work alone. `judgeTracks` does the rest. */
  trackVideo(path: string, options?: TrackOptions): Promise<Tracks>;
  analyse(path: string, options?: AnalyseOptions): Promise<AnalysisResult>;
}

/** Loads the models once. Tracking keeps this thread busy, so a server calls this in a child process. */
export async function createAnalyser({
  modelsDir = defaultModelsDir(),
}: { modelsDir?: string } = {}): Promise<Analyser> {
  const models = await loadModels(modelsDir);
  return {
    trackVideo: (path, options) => trackVideo(models, path, options),
    analyse: async (path, options) => judgeTracks(await trackVideo(models, path, options), options),
  };
}
