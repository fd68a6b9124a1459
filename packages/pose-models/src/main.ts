import { defaultModelsDir, POSE_MODELS } from './index';
import { writeModels } from './write-models';

await writeModels(POSE_MODELS, defaultModelsDir());
