// A thread that runs the models. It is JavaScript so that Node can start it as it stands, from the
// source, the server's bundle and the tests alike.
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { Tinypool } from 'tinypool';

// Each model would otherwise keep working memory of its own, for each size of crop.
const OPTIONS = { intraOpNumThreads: 1, enableMemPattern: false, enableCpuMemArena: false };

const sessions = new Map();
for (const path of Tinypool.workerData.paths) {
  sessions.set(path, await InferenceSession.create(path, OPTIONS));
}

/** Can be called only once the models above have loaded. */
export const isReady = () => true;

// The runtime cannot read shared memory, so each crop is copied into one of these.
const spareInputs = [];

/** Gives the numbers of each output by its name. */
export default async function run({ path, planes, width, height }) {
  const session = sessions.get(path);
  const input = spareInputs.pop() ?? new Uint8Array(planes.buffer.byteLength);
  input.set(planes);
  const image = new Tensor(input.subarray(0, planes.length), [1, 3, height, width]);
  const outputs = await session.run({ [session.inputNames[0]]: image });
  spareInputs.push(input);
  return Object.fromEntries(Object.entries(outputs).map(([name, { data }]) => [name, data]));
}
