export {
  createAnalyser,
  type AnalyseOptions,
  type Analyser,
  type AnalysisResult,
} from './analyser';
