import { mkdir, rm } from 'node:fs/promises';

import { createBuildFolder } from './production-build';

/** Gives one run of Vitest a folder for what its test files share. */
export default async function setUp(project) {
  const folder = await createBuildFolder();
  const remove = () => rm(folder, { recursive: true });
  project.provide('runFolder', folder);
  project.onTestsRerun(() => remove().then(() => mkdir(folder)));
  return remove;
}
