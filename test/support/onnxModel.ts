import { onnx } from 'onnx-proto';

const { FLOAT, INT64, BOOL } = onnx.TensorProto.DataType;
export const DATA_TYPES = { float32: FLOAT, int64: INT64, bool: BOOL };

function declareValues(typesByName) {
  return Object.entries(typesByName).map(([name, type]) => ({
    name,
    type: { tensorType: { elemType: DATA_TYPES[type] } },
  }));
}

/** Encodes an ONNX model. Each node is `[operator, inputNames, outputName, integerAttributes]`. */
export function encodeModel({ inputs, outputs, nodes, initializers = [] }) {
  const graph = {
    name: 'test',
    input: declareValues(inputs),
    output: declareValues(outputs),
    initializer: initializers,
    node: nodes.map(([opType, input, outputName, attributes = {}]) => ({
      opType,
      input,
      output: [outputName],
      attribute: Object.entries(attributes).map(([name, i]) => ({
        name,
        i,
        type: onnx.AttributeProto.AttributeType.INT,
      })),
    })),
  };
  return Buffer.from(
    onnx.ModelProto.encode({ irVersion: 8, opsetImport: [{ version: 15 }], graph }).finish(),
  );
}
