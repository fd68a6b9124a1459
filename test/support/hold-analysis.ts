import { vi } from 'vitest';

import { fixedAnalysis } from '../stand-ins/fixed-analysis';
import type { TestServer } from './test-server';
import { waitFor } from './wait-for';

/** Keeps the server's next analysis running until `release` is called. */
export function holdNextAnalysis(server: TestServer) {
  let finish: (() => void) | undefined;
  vi.spyOn(server.analyser, 'analyse').mockImplementationOnce(
    () => new Promise((resolve) => (finish = () => resolve(fixedAnalysis(5)))),
  );
  const started = () => waitFor('the analysis to start', () => finish);
  return { started, release: async () => (await started())() };
}
