import type { OnnxWriter } from './onnx-writer';

/** A published graph, as it is being written in ONNX. */
export interface Conversion {
  onnx: OnnxWriter;
  /** Writes a published node and all that it depends on, each once. */
  valueOf: (node: string) => string;
  /** The nodes that are written from now on take this value in place of the node's own. */
  replace: (node: string, value: string) => void;
}
