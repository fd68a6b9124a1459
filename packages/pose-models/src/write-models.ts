import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { convertToOnnx } from './convert';
import { modelPath, type PoseModel } from './index';

/** Converting takes a moment, so it is also how a file is known to be current. */
export async function writeModels(models: PoseModel[], modelsDir: string): Promise<void> {
  await mkdir(modelsDir, { recursive: true });
  for (const model of models) {
    const path = modelPath(model, modelsDir);
    const bytes = await convertToOnnx(model);
    if (existsSync(path) && (await readFile(path)).equals(bytes)) continue;

    // Renaming is atomic, so a command that runs beside this one never loads half a file.
    const draft = `${path}.${randomUUID()}`;
    await writeFile(draft, bytes);
    await rename(draft, path);
  }
}
