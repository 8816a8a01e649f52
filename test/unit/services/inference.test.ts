import { expect, test } from 'vitest';

import { getAdapter } from '@/services/device';
import { createFloat32Tensor, createInt64Tensor } from '@/services/inference/tensors';

import { setUpTemporaryLibrary } from '../../support/library';
import { DATA_TYPES, encodeModel } from '../../support/onnxModel';

setUpTemporaryLibrary();

test.each([createFloat32Tensor([1.5, -2]), createInt64Tensor([3, 2 ** 40], [1, 2])])(
  'passes a $type tensor through a model',
  async (tensor) => {
    const model = encodeModel({
      inputs: { input: tensor.type },
      outputs: { output: tensor.type },
      nodes: [['Identity', ['input'], 'output']],
    });
    await getAdapter('files').writeFile('models/model.onnx', model);
    const session = await getAdapter('inference').createSession('models/model.onnx', { threadCount: 1 });
    expect(await session.runModel({ input: tensor })).toEqual({ output: tensor });
  },
);

test('loads external data from the directory of the model', async () => {
  const externalData = [{ key: 'location', value: 'weights.bin' }];
  const model = encodeModel({
    inputs: { input: 'float32' },
    outputs: { output: 'float32' },
    nodes: [['Mul', ['input', 'weights'], 'output']],
    initializers: [
      { name: 'weights', dataType: DATA_TYPES.float32, dims: [2], dataLocation: 1, externalData },
    ],
  });
  await getAdapter('files').writeFile('models/model.onnx', model);
  await getAdapter('files').writeFile('models/weights.bin', new Uint8Array(Float32Array.of(2, 3).buffer));
  const session = await getAdapter('inference').createSession('models/model.onnx', {
    threadCount: 1,
    externalDataNames: ['weights.bin'],
  });
  expect(await session.runModel({ input: createFloat32Tensor([5, 7]) })).toEqual({
    output: createFloat32Tensor([10, 21]),
  });
});
