import { onnx } from 'onnx-proto';

import type { NpyHeader } from './modelFiles';

export const { FLOAT, INT64 } = onnx.TensorProto.DataType;
const { AttributeType } = onnx.AttributeProto;
const IR_VERSION = 8;
const OPSET_VERSION = 17;

/** An integer is an INT attribute, and any other number is a FLOAT attribute. */
type Attributes = Record<string, number | number[]>;

function createAttribute([name, value]: [string, number | number[]]): onnx.IAttributeProto {
  if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value };
  if (Number.isInteger(value)) return { name, type: AttributeType.INT, i: value };
  return { name, type: AttributeType.FLOAT, f: value };
}

/** Builds an ONNX graph whose weights stay in `.npy` files. Each `add` method returns the name of a value. */
export class GraphBuilder {
  readonly graph = onnx.GraphProto.create({
    name: 'marian',
    node: [],
    initializer: [],
    input: [],
    output: [],
  });
  /** The files that the graph references as external data. */
  readonly weightFileNames: string[] = [];
  private valueCount = 0;

  constructor(private readonly headersByFileName: ReadonlyMap<string, NpyHeader>) {}

  addInput(name: string, elemType: onnx.TensorProto.DataType, dimensions: (string | number)[]): string {
    const dim = dimensions.map((size) =>
      typeof size === 'string' ? { dimParam: size } : { dimValue: size },
    );
    this.graph.input.push({ name, type: { tensorType: { elemType, shape: { dim } } } });
    return name;
  }

  addOutput(name: string, elemType: onnx.TensorProto.DataType, value: string): string {
    this.graph.node.push({ opType: 'Identity', input: [value], output: [name] });
    this.graph.output.push({ name, type: { tensorType: { elemType } } });
    return name;
  }

  addNode(opType: string, input: string[], attributes: Attributes = {}): string {
    const name = `${opType}_${this.valueCount++}`;
    const attribute = Object.entries(attributes).map(createAttribute);
    this.graph.node.push({ opType, input, output: [name], attribute });
    return name;
  }

  addFloats(floatData: number[], dims = [floatData.length]): string {
    return this.addConstant({ dataType: FLOAT, dims, floatData });
  }

  addIntegers(int64Data: number[], dims = [int64Data.length]): string {
    return this.addConstant({ dataType: INT64, dims, int64Data });
  }

  addWeight(name: string): string {
    const location = `${name}.npy`;
    if (this.weightFileNames.includes(location)) return name;
    const header = this.headersByFileName.get(location);
    if (header?.dataType !== '<f4') {
      throw new TypeError(`Weight "${name}" has type ${header?.dataType}, expected <f4`);
    }
    const { shape, dataOffset: offset } = header;
    const length = shape.reduce((byteCount, size) => byteCount * size, Float32Array.BYTES_PER_ELEMENT);
    this.weightFileNames.push(location);
    this.graph.initializer.push({
      name,
      dataType: FLOAT,
      // Marian stores a vector as a matrix with one row.
      dims: shape[0] === 1 ? shape.slice(1) : shape,
      dataLocation: onnx.TensorProto.DataLocation.EXTERNAL,
      externalData: Object.entries({ location, offset, length }).map(([key, value]) => ({
        key,
        value: String(value),
      })),
    });
    return name;
  }

  encodeModel(): Uint8Array {
    const model = { irVersion: IR_VERSION, opsetImport: [{ version: OPSET_VERSION }], graph: this.graph };
    return onnx.ModelProto.encode(model).finish();
  }

  private addConstant(tensor: onnx.ITensorProto): string {
    const name = `Constant_${this.valueCount++}`;
    this.graph.initializer.push({ ...tensor, name });
    return name;
  }
}
