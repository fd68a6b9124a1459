import { afterAll, onTestFinished } from 'vitest';

import { createDeployment } from './deployment';
import { buildForProduction } from './production-build';

export const build = await buildForProduction();
afterAll(() => build.remove());

/** A deployment that is removed when the running test ends. */
export async function aDeployment() {
  const deployment = await createDeployment(build);
  onTestFinished(() => deployment.remove());
  return deployment;
}
