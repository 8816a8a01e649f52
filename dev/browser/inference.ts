import { wrap } from 'comlink';
import pLimit from 'p-limit';

import type { Inference } from '@/services/device/inference';

import type { InferenceApi } from './workers/inference';

/** On a phone the runtime is part of the app, so its files are cached to be available offline here too. */
async function loadRuntimeFile(url: string): Promise<string> {
  const cache = await caches.open('inference');
  if (navigator.onLine) await cache.add(url);
  const response = (await cache.match(url)) ?? (await fetch(url));
  return URL.createObjectURL(await response.blob());
}

let runtimeUrls: [workerUrl: string, wasmUrl: string] | undefined;

/** Runs each session in its own worker, because WebAssembly memory is freed only when its worker ends. */
export const inference: Inference = {
  async createSession(modelPath, options) {
    runtimeUrls ??= await Promise.all([
      loadRuntimeFile('/generated/inference.js'),
      loadRuntimeFile('/generated/onnxruntime.wasm'),
    ]);
    const [workerUrl, wasmUrl] = runtimeUrls;
    const worker = new Worker(workerUrl, { type: 'module' });
    const api = wrap<InferenceApi>(worker);
    const runExclusively = pLimit(1);
    try {
      return {
        ...(await api.loadModel(wasmUrl, modelPath, options)),
        runModel: (inputs) => runExclusively(() => api.runModel(inputs)),
        releaseModel: () => runExclusively(() => worker.terminate()),
      };
    } catch (error) {
      worker.terminate();
      throw error;
    }
  },
};
