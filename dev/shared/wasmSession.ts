import type * as OnnxRuntime from 'onnxruntime-common';

import type { FileStore } from '@/services/device/files';
import type { InferenceSession, SessionOptions } from '@/services/device/inference';
import { createOnnxSession } from '@/services/inference/onnxSession';
import { getParentPath } from '@/utils/paths';

/** Creates a session on the WebAssembly runtime, which takes bytes instead of paths. */
export async function createWasmSession(
  runtime: Pick<typeof OnnxRuntime, 'env' | 'InferenceSession' | 'Tensor'>,
  files: FileStore,
  modelPath: string,
  { externalDataNames = [] }: SessionOptions,
): Promise<InferenceSession> {
  // WebAssembly threads need cross-origin isolation, which the dev page does not have.
  runtime.env.wasm.numThreads = 1;
  const readFile = async (path: string) => files.readBytes(path, 0, await files.getSize(path));
  const externalData = await Promise.all(
    externalDataNames.map(async (name) => ({
      path: name,
      data: await readFile(`${getParentPath(modelPath)}/${name}`),
    })),
  );
  return createOnnxSession(runtime, await readFile(modelPath), { externalData });
}
