import { expose } from 'comlink';
import * as runtime from 'onnxruntime-web/wasm';

import { createWasmSession } from '@/dev/shared/wasmSession';
import type { InferenceSession, NamedTensors, SessionOptions } from '@/services/device/inference';

import { opfsFileStore } from './opfsFileStore';

let session: InferenceSession;

const inferenceApi = {
  async loadModel(wasmUrl: string, modelPath: string, options: SessionOptions) {
    runtime.env.wasm.wasmPaths = { wasm: wasmUrl };
    session = await createWasmSession(runtime, opfsFileStore, modelPath, options);
    return { inputNames: session.inputNames, outputNames: session.outputNames };
  },
  runModel: (inputs: NamedTensors) => session.runModel(inputs),
};

export type InferenceApi = typeof inferenceApi;

expose(inferenceApi);
