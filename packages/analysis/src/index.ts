export { createAnalyser, type AnalyseOptions, type Analyser } from './analyser';
export { judgeTracks, observeSet, type AnalysisResult } from './judge-tracks';
export type { Tracks } from './tracks';
export { decideRises } from './reps/find-reps';
