import { INPUT_NAME, type PoseModel } from './index';
import { OnnxWriter } from './onnx-writer';
import { OPERATIONS, type Step } from './operations';
import { blockEndingAt, writeInBytes } from './quantise';
import { readTfjsGraph, type Weight } from './tfjs-graph';

/** Walks back from the model's outputs to its input, writing each node once. */
export async function convertToOnnx(model: PoseModel): Promise<Uint8Array> {
  const { nodes, weights } = await readTfjsGraph(model.name);
  const onnx = new OnnxWriter();
  const image = onnx.input(INPUT_NAME, [1, 3, 'height', 'width']);
  const gain = onnx.scalar(model.white / 255);
  const written = new Map([
    [model.inputNode, onnx.node('Mul', [onnx.cast(image, 'float32'), gain])],
  ]);

  function valueOf(name: string): string {
    const value = written.get(name) ?? write(name);
    written.set(name, value);
    return value;
  }

  function write(name: string): string {
    const step = stepAt(name);
    const { op } = step.node;
    if (op === 'Const') return onnx.weight(weightCalled(name));
    const block = model.isQuantised ? blockEndingAt(step) : null;
    return block ? writeInBytes(block) : required(OPERATIONS[op], `operation ${op}`)(step);
  }

  function stepAt(name: string): Step {
    const node = required(nodes.get(name), `node ${name}`);
    const inputName = (index: number): string => required(node.input?.[index], `input of ${name}`);
    return {
      node,
      onnx,
      input: (index) => valueOf(inputName(index)),
      weight: (index) => weightCalled(inputName(index)),
      previous: () => stepAt(inputName(0)),
    };
  }

  function weightCalled(name: string): Weight {
    return required(weights.get(name), `weight ${name}`);
  }

  const outputs = model.writeOutputs({
    onnx,
    valueOf,
    replace: (name, value) => written.set(name, value),
  });
  for (const [name, value] of Object.entries(outputs)) onnx.output(name, value);
  return onnx.encode(model.name);
}

function required<Value>(value: Value | undefined, what: string): Value {
  if (value === undefined) throw new Error(`The model cannot be converted: unknown ${what}.`);
  return value;
}
