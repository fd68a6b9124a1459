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

const channelsFirst = (tensor) => tf.transpose(tensor, [0, 3, 1, 2]);

function aBlotchyImage(size) {
  const blotches = tf.randomUniform([1, 12, 12, 3], 0, 255, 'float32', 1);
  return tf.round(tf.image.resizeBilinear(blotches, [size, size]));
}

async function runPublished(model, image, node) {
  const json = JSON.parse(await readFile(publishedPath(`${model.name}.json`), 'utf8'));
  const weights = new Uint8Array(await readFile(publishedPath(`${model.name}.bin`)));
  const graph = loadGraphModelSync([json, weights.buffer]);
  return graph.execute({ [model.inputNode]: tf.mul(image, model.white / 255) }, node);
}

async function runInFloats(model, image) {
  const converted = await convertToOnnx({ ...model, isQuantised: false });
  const session = await InferenceSession.create(converted, { intraOpNumThreads: 1 });
  const planes = channelsFirst(image);
  return session.run({ [INPUT_NAME]: new Tensor(new Uint8Array(planes.dataSync()), planes.shape) });
}

const endingAt = (model, node) => ({
  ...model,
  writeOutputs: ({ valueOf }) => ({ last: valueOf(node) }),
});

// With no one in the picture a sigmoid gives all but zero, so what it is made from is compared.
test.each([
  { model: LIGHTNING, size: 192, node: 'StatefulPartitionedCall/kpt_heatmap_0/conv2d_5/BiasAdd' },
  { model: THUNDER, size: 256, node: 'StatefulPartitionedCall/kpt_heatmap_0/conv2d_5/BiasAdd' },
  {
    model: BLAZEPOSE,
    size: 256,
    node: 'StatefulPartitionedCall/model/output_segmentation/BiasAdd',
  },
])('$model.name gives the same numbers converted as on TF.js', async ({ model, size, node }) => {
  const image = aBlotchyImage(size);

  const published = channelsFirst(await runPublished(model, image, node)).dataSync();
  const { last } = await runInFloats(endingAt(model, node), image);

  const largest = (values) => tf.max(tf.abs(values)).arraySync();
  expect(largest(tf.sub(last.data, published)) / largest(published)).toBeLessThan(0.001);
});

test.each([
  { model: LIGHTNING, size: 192 },
  { model: THUNDER, size: 256 },
])(
  '$model.name finds the same joints with our decoder as with its own',
  async ({ model, size }) => {
    const image = aBlotchyImage(size);

    const [[joints]] = (await runPublished(model, image, 'Identity')).arraySync();
    const { positions, confidences } = await runInFloats(model, image);

    expect([...positions.data, ...confidences.data]).toEqual([
      ...joints.flatMap(([y, x]) => [y, x].map((share) => expect.closeTo(share * size, 0))),
      ...joints.map(([, , confidence]) => expect.closeTo(confidence, 3)),
    ]);
  },
);

test('an operation that the converter does not know is named', async () => {
  await expect(convertToOnnx(endingAt(LIGHTNING, 'Identity'))).rejects.toThrow(
    'unknown operation Identity',
  );
});
