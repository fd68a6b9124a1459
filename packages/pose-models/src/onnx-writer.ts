import proto from 'onnx-proto';
import type { onnx as Onnx } from 'onnx-proto';
import type { Weight } from './tfjs-graph';

const { AttributeProto, ModelProto, TensorProto } = proto.onnx;
const { FLOAT, FLOAT16, INT8, INT32, INT64, UINT8 } = TensorProto.DataType;
const DATA_TYPES = { float16: FLOAT16, float32: FLOAT, int8: INT8, int32: INT32, uint8: UINT8 };

/** The operators that ONNX Runtime adds to the standard's. */
const RUNTIME_DOMAIN = 'com.microsoft';

/** Operator set 13 and the file format that was released with it. */
const VERSIONS = {
  irVersion: 7,
  opsetImport: [{ version: 13 }, { domain: RUNTIME_DOMAIN, version: 1 }],
};

/** The names of a tensor of bytes and of the two numbers that say what each byte stands for. */
export type Quantised = [bytes: string, scale: string, zero: string];

export type Attributes = Record<string, number | number[] | string>;

/** Collects an ONNX graph. Each method that adds a value returns that value's name. */
export class OnnxWriter {
  private readonly nodes: Onnx.INodeProto[] = [];
  private readonly constants: Onnx.ITensorProto[] = [];
  private readonly inputs: Onnx.IValueInfoProto[] = [];
  private readonly outputs: Onnx.IValueInfoProto[] = [];

  /** A tensor of bytes. A size that is given as a name is left open. */
  input(name: string, sizes: (number | string)[]): string {
    const dim = sizes.map((size) =>
      typeof size === 'string' ? { dimParam: size } : { dimValue: size },
    );
    this.inputs.push({ name, type: { tensorType: { elemType: UINT8, shape: { dim } } } });
    return name;
  }

  output(name: string, value: string): void {
    this.nodes.push({ opType: 'Identity', input: [value], output: [name] });
    this.outputs.push({ name, type: { tensorType: { elemType: FLOAT } } });
  }

  node(opType: string, input: string[], attributes: Attributes = {}, domain = ''): string {
    const name = `${opType}_${this.nodes.length}`;
    const attribute = Object.entries(attributes).map(([key, value]) => toAttribute(key, value));
    this.nodes.push({ opType, input, output: [name], attribute, domain });
    return name;
  }

  runtimeNode(opType: string, input: string[], attributes: Attributes = {}): string {
    return this.node(opType, input, attributes, RUNTIME_DOMAIN);
  }

  /** Spreads a tensor's range, as it is in each run, over a byte. */
  quantise(value: string): Quantised {
    const output: Quantised = [`${value}_bytes`, `${value}_scale`, `${value}_zero`];
    this.nodes.push({ opType: 'DynamicQuantizeLinear', input: [value], output });
    return output;
  }

  cast(value: string, type: keyof typeof DATA_TYPES): string {
    return this.node('Cast', [value], { to: DATA_TYPES[type] });
  }

  /** A size of 0 stays as it is, and one of -1 takes what is left. */
  reshape(value: string, sizes: number[]): string {
    return this.node('Reshape', [value, this.integers(sizes)]);
  }

  /** Takes the bytes as published, and leaves it to the runtime to widen them. */
  weight({ shape, type, bytes }: Weight): string {
    const stored = this.constant({ dims: shape, dataType: DATA_TYPES[type], rawData: bytes });
    return this.cast(stored, 'float32');
  }

  integers(values: number[]): string {
    return this.constant({ dims: [values.length], dataType: INT64, int64Data: values });
  }

  floats(values: number[]): string {
    return this.constant({ dims: [values.length], dataType: FLOAT, floatData: values });
  }

  scalar(value: number): string {
    return this.constant({ dims: [], dataType: FLOAT, floatData: [value] });
  }

  encode(name: string): Uint8Array {
    const { nodes, constants, inputs, outputs } = this;
    const graph = { name, node: nodes, initializer: constants, input: inputs, output: outputs };
    return ModelProto.encode({ ...VERSIONS, graph }).finish();
  }

  private constant(tensor: Onnx.ITensorProto): string {
    const name = `constant_${this.constants.length}`;
    this.constants.push({ ...tensor, name });
    return name;
  }
}

function toAttribute(name: string, value: Attributes[string]): Onnx.IAttributeProto {
  const { INT, INTS, STRING } = AttributeProto.AttributeType;
  if (typeof value === 'string') return { name, type: STRING, s: Buffer.from(value) };
  if (typeof value === 'number') return { name, type: INT, i: value };
  return { name, type: INTS, ints: value };
}
