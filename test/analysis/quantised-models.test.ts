import { probeVideo } from '@chalkline/analysis/video';
import { defaultModelsDir, POSE_MODELS } from '@chalkline/pose-models';
import { median } from 'es-toolkit';
import { expect, test } from 'vitest';
import { drawLifterVideo } from '../../dev/drawn-lifter';
import { distance } from '../../packages/analysis/src/geometry';
import { loadModels } from '../../packages/analysis/src/pose/models';
import { FrameStore } from '../../packages/analysis/src/video/frame-store';
import { writeModels } from '../../packages/pose-models/src/write-models';
import { scratchPath } from '../support/videos';

async function modelsInFloats() {
  const folder = scratchPath('models');
  await writeModels(
    POSE_MODELS.map((model) => ({ ...model, isQuantised: false })),
    folder,
  );
  return loadModels(folder);
}

async function aFrameOfALifter() {
  const path = scratchPath();
  await drawLifterVideo(path, { reps: 1 });
  const frames = await FrameStore.open(path, await probeVideo(path));
  return frames.frameAt(0).finally(() => frames.close());
}

const [exact, quantised] = [await modelsInFloats(), await loadModels(defaultModelsDir())];
const frame = await aFrameOfALifter();
const centre = { x: frame.width / 2, y: frame.height / 2 };
const crop = { width: 192, height: 256, centre, scale: frame.height / 256, turn: 0 };

test.each(['coarsePose', 'finePose'])(
  'in bytes, %s moves a joint by under 1%% of the picture',
  async (look) => {
    const [before, after] = [await exact[look](frame, crop), await quantised[look](frame, crop)];

    const moves = Object.keys(before).map((joint) => distance(before[joint], after[joint]));
    expect(median(moves) / frame.height).toBeLessThan(0.01);
  },
);
