import { createAnalyser, type AnalysisResult } from '@chalkline/analysis';
import type { Variant } from '@chalkline/shared';

// The entry point of each process in the AnalyserPool, which calls these exports by name.

const analyser = await createAnalyser();

export function isReady(): boolean {
  return true;
}

export function analyse({
  path,
  variant,
}: {
  path: string;
  variant: Variant;
}): Promise<AnalysisResult> {
  return analyser.analyse(path, { variant });
}
