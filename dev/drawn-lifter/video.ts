import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { copyFile, mkdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { memoize, once, range } from 'es-toolkit';
import type { DrawnPull } from './deadlift';
import { encodeVideo } from './encode';
import { drawPicture } from './picture';
import { sceneAt, secondsOf, type Scene } from './script';
import { planSet, type DrawingOptions, type PlannedSet } from './set';

export interface Drawing {
  seconds: number;
  reps: DrawnPull[];
}

const CACHE = join(import.meta.dirname, '../../.data/drawn-videos');

const drawingCode = once(() =>
  readdirSync(import.meta.dirname).map((name) =>
    readFileSync(join(import.meta.dirname, name), 'utf8'),
  ),
);

/** Named by the options and by this folder's code, so that a change to either draws it again. */
function cachePathOf(options: DrawingOptions): string {
  const hash = createHash('sha256').update(JSON.stringify([drawingCode(), options]));
  return join(CACHE, `${hash.digest('hex')}.mp4`);
}

async function film({ camera, load, moves }: PlannedSet, fps: number, path: string): Promise<void> {
  // Pauses and later reps repeat earlier scenes.
  const draw = memoize((scene: Scene) => drawPicture(scene, load, camera), {
    getCacheKey: (scene) => JSON.stringify(scene),
  });
  const pictures = range(Math.ceil(secondsOf(moves) * fps)).map((frame) =>
    draw(sceneAt(moves, frame / fps)),
  );
  // Test files run side by side, and none may find half a video.
  const unfinished = `${path}.${randomUUID()}`;
  await mkdir(CACHE, { recursive: true });
  await encodeVideo(unfinished, pictures, camera.size, fps);
  await rename(unfinished, path);
}

/** Writes a video of a cartoon lifter, and returns the truth about what it shows. */
export async function drawLifterVideo(path: string, options: DrawingOptions): Promise<Drawing> {
  const set = planSet(options);
  const cached = cachePathOf(options);
  if (!existsSync(cached)) await film(set, options.fps ?? 30, cached);
  await copyFile(cached, path);
  return { seconds: secondsOf(set.moves), reps: set.pulls.filter((pull) => pull.completed) };
}
