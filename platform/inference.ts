import type { Inference } from '@/services/device/inference';
import { createOnnxSession } from '@/services/inference/onnxSession';

import { getAbsolutePath } from './storagePaths';

export const inference: Inference = {
  async createSession(modelPath, { threadCount }) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loading the native library would delay startup.
    const runtime: typeof import('onnxruntime-react-native') = require('onnxruntime-react-native');
    // Given a path, the runtime reads the model and its external data without copying them into JavaScript.
    return createOnnxSession(runtime, getAbsolutePath(modelPath), { intraOpNumThreads: threadCount });
  },
};
