import { createWasmSession } from '@/dev/shared/wasmSession';
import type { FileStore } from '@/services/device/files';
import type { Inference } from '@/services/device/inference';

/** Uses the WebAssembly runtime, because the install script of onnxruntime-node downloads CUDA libraries. */
export function createNodeInference(files: FileStore): Inference {
  return {
    createSession: async (modelPath, options) =>
      createWasmSession(await import('onnxruntime-web'), files, modelPath, options),
  };
}
