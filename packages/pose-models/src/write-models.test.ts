import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { LIGHTNING, modelPath } from './index';
import { writeModels } from './write-models';

async function aFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'chalkline-models-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return { folder, path: modelPath(LIGHTNING, folder) };
}

test('a file that is current is left alone', async () => {
  const { folder, path } = await aFolder();
  await writeModels([LIGHTNING], folder);
  const before = await stat(path);

  await writeModels([LIGHTNING], folder);

  expect((await stat(path)).ino).toBe(before.ino);
});

test('a file from another conversion is replaced', async () => {
  const { folder, path } = await aFolder();
  await writeModels([{ ...LIGHTNING, isQuantised: false }], folder);
  const inFloats = await stat(path);

  await writeModels([LIGHTNING], folder);

  expect((await stat(path)).size).toBeLessThan(inFloats.size / 3);
});

test('two runs at once leave no draft behind', async () => {
  const { folder } = await aFolder();

  await Promise.all([writeModels([LIGHTNING], folder), writeModels([LIGHTNING], folder)]);

  expect(await readdir(folder)).toEqual([
    'movenet-lightning.onnx',
    'movenet-lightning.onnx.source',
  ]);
});
