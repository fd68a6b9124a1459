import { defaultModelsDir } from './index';
import { writeModels } from './write-models';

await writeModels(defaultModelsDir());
