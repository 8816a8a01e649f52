import type { Inference } from '@/services/device/inference';
import { createOnnxSession } from '@/services/inference/onnxSession';

import { getAbsolutePath } from './storagePaths';

export const inference: Inference = {
  async createSession(model, { threadCount }) {
    // Importing the package loads its native library, which would delay startup.
    const runtime = await import('onnxruntime-react-native');
    // Given a path, the runtime reads the model and its external data without copying them into JavaScript.
    const source = typeof model === 'string' ? getAbsolutePath(model) : model;
    return createOnnxSession(runtime, source, { intraOpNumThreads: threadCount });
  },
};
