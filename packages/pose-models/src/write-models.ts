import { hash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { convertToOnnx } from './convert';
import { modelPath, type PoseModel } from './index';

/** Beside each file lies the hash of the conversion that it came from, which shows if it is current. */
export async function writeModels(models: PoseModel[], modelsDir: string): Promise<void> {
  await mkdir(modelsDir, { recursive: true });
  for (const model of models) {
    const path = modelPath(model, modelsDir);
    const converted = await convertToOnnx(model);
    const [digest, digestPath] = [hash('sha256', converted), `${path}.source`];
    const isWritten = existsSync(path) && existsSync(digestPath);
    if (isWritten && (await readFile(digestPath, 'utf8')) === digest) continue;

    // Renaming is atomic, so a command that runs beside this one never loads half a file.
    const draft = `${path}.${randomUUID()}`;
    await writeWithConstantsFolded(converted, draft);
    await rename(draft, path);
    await writeFile(digestPath, digest);
  }
}

/**
 * The runtime widens, turns and quantises the weights here, once. Doing so at every load would
 * double a model's memory. The basic level leaves the file fit for any processor.
 */
async function writeWithConstantsFolded(model: Uint8Array, path: string): Promise<void> {
  // The runtime reads this as it loads, so it is imported only now.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const { InferenceSession } = await import('onnxruntime-node');
  const session = await InferenceSession.create(model, {
    graphOptimizationLevel: 'basic',
    optimizedModelFilePath: path,
    intraOpNumThreads: 1,
  });
  await session.release();
}
