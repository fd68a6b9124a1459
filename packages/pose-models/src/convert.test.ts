import { readFile } from 'node:fs/promises';
import '@tensorflow/tfjs-backend-wasm';
import { loadGraphModelSync } from '@tensorflow/tfjs-converter';
import * as tf from '@tensorflow/tfjs-core';
import { expect, test } from 'vitest';
import { convertToOnnx } from './convert';
import { BLAZEPOSE, INPUT_NAME, LIGHTNING, THUNDER } from './index';
import { publishedPath } from './tfjs-graph';

process.env.ORT_DISABLE_TELEMETRY = '1';
const { InferenceSession, Tensor } = await import('onnxruntime-node');
await tf.setBackend('wasm');

/** With no one in the picture the mask is all but zero, so what it is made from is compared too. */
const BLAZEPOSE_BEFORE_SIGMOID = {
  ...BLAZEPOSE,
  outputNodes: {
    ...BLAZEPOSE.outputNodes,
    logits: 'StatefulPartitionedCall/model/output_segmentation/BiasAdd',
  },
};

const channelsFirst = (tensor) => tf.transpose(tensor, [0, 3, 1, 2]);

async function runPublished(model, image) {
  const json = JSON.parse(await readFile(publishedPath(`${model.name}.json`), 'utf8'));
  const weights = new Uint8Array(await readFile(publishedPath(`${model.name}.bin`)));
  const graph = loadGraphModelSync([json, weights.buffer]);
  const outputs = graph.execute({ [model.inputNode]: image }, Object.values(model.outputNodes));
  return [outputs].flat().flatMap((output) => [...channelsFirst(output).dataSync()]);
}

async function runConverted(model, image) {
  const session = await InferenceSession.create(await convertToOnnx(model), {
    intraOpNumThreads: 1,
  });
  const planes = channelsFirst(image);
  const outputs = await session.run({ [INPUT_NAME]: new Tensor(planes.dataSync(), planes.shape) });
  return Object.keys(model.outputNodes).flatMap((name) => [...outputs[name].data]);
}

const inFloats = (model) => ({ ...model, isQuantised: false });

test.each([
  { model: inFloats(LIGHTNING), size: 192 },
  { model: inFloats(THUNDER), size: 256 },
  { model: BLAZEPOSE_BEFORE_SIGMOID, size: 256 },
])('$model.name gives the same numbers converted as it does on TF.js', async ({ model, size }) => {
  const blotches = tf.randomUniform([1, 12, 12, 3], 0, model.white, 'float32', 1);
  const image = tf.image.resizeBilinear(blotches, [size, size]);

  const published = await runPublished(model, image);
  const converted = await runConverted(model, image);

  const largest = (values) => tf.max(tf.abs(values)).arraySync();
  expect(largest(tf.sub(converted, published)) / largest(published)).toBeLessThan(0.001);
});

test('an operation that the converter does not know is named', async () => {
  const withStockDecoder = { ...LIGHTNING, outputNodes: { pose: 'Identity' } };

  await expect(convertToOnnx(withStockDecoder)).rejects.toThrow('unknown operation Identity');
});
