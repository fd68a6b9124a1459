import { onTestFinished } from 'vitest';

import { createDeployment } from './deployment';
import { onceARun } from './once-a-run';
import { buildIn, writeBuild } from './production-build';

export const build = buildIn(await onceARun('build', writeBuild));

/** A deployment that is removed when the running test ends. */
export async function aDeployment() {
  const deployment = await createDeployment(build);
  onTestFinished(() => deployment.remove());
  return deployment;
}
