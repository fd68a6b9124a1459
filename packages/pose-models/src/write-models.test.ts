import { mkdtemp, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { convertToOnnx } from './convert';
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

test('a stale file is replaced', async () => {
  const { folder, path } = await aFolder();
  await writeFile(path, 'stale');

  await writeModels([LIGHTNING], folder);

  expect((await stat(path)).size).toBe((await convertToOnnx(LIGHTNING)).length);
});

test('two runs at once leave one file', async () => {
  const { folder } = await aFolder();

  await Promise.all([writeModels([LIGHTNING], folder), writeModels([LIGHTNING], folder)]);

  expect(await readdir(folder)).toEqual(['movenet-lightning.onnx']);
});
