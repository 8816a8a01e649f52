import type * as OnnxRuntime from 'onnxruntime-common';
import pLimit from 'p-limit';

import type { InferenceSession, NamedTensors } from '@/services/device/inference';

/** Creates an InferenceSession on any ONNX Runtime package. `model` is an absolute path or the model's bytes. */
export async function createOnnxSession(
  runtime: Pick<typeof OnnxRuntime, 'InferenceSession' | 'Tensor'>,
  model: string | Uint8Array,
  options: OnnxRuntime.InferenceSession.SessionOptions,
): Promise<InferenceSession> {
  // `create` has one overload for each model type and none for their union.
  const session = await (typeof model === 'string'
    ? runtime.InferenceSession.create(model, options)
    : runtime.InferenceSession.create(model, options));
  const runExclusively = pLimit(1);

  async function runModel(inputs: NamedTensors): Promise<NamedTensors> {
    const feeds = Object.entries(inputs).map(([name, { type, data, dims }]) => [
      name,
      // The native runtime ignores `byteOffset` and reads from the start of the buffer.
      new runtime.Tensor(type, data.byteOffset === 0 ? data : data.slice(), dims),
    ]);
    const outputs = await session.run(Object.fromEntries(feeds));
    return Object.fromEntries(
      Object.entries(outputs).map(([name, { type, data, dims }]) => [name, { type, data, dims }]),
    ) as NamedTensors;
  }

  return {
    inputNames: session.inputNames,
    outputNames: session.outputNames,
    runModel: (inputs) => runExclusively(runModel, inputs),
    releaseModel: () => runExclusively(() => session.release()),
  };
}
