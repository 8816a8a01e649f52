import pLimit from 'p-limit';

import { createPhonemizer, type Phonemizer } from '@/books/speech/phonemizer';
import { piperConfigSchema, type PiperConfig } from '@/books/speech/piperConfig';
import { getAdapter } from '@/services/device';
import { synthesizeWav, type PiperModel, type SynthesisRequest } from '@/services/inference/piper';
import { scheduleTask } from '@/services/scheduler';
import { VOICE_CONFIG_FILE_NAME, VOICE_MODEL_FILE_NAME } from '@/webview/converter/protocol';

import { readPhonemizerFile } from './phonemizerData';

const FOREGROUND_THREAD_COUNT = 2;
/** iOS terminates a background app that averages more than about 80% of one core. */
const BACKGROUND_THREAD_COUNT = 1;

const runExclusively = pLimit(1);
let phonemizer: Phonemizer | undefined;
let loadedModel: (PiperModel & { directory: string; threadCount: number }) | undefined;

export async function readVoiceConfig(directory: string): Promise<PiperConfig> {
  const json = await getAdapter('files').readText(`${directory}/${VOICE_CONFIG_FILE_NAME}`);
  return piperConfigSchema.parse(JSON.parse(json));
}

async function unloadModel(): Promise<void> {
  const session = loadedModel?.session;
  loadedModel = undefined;
  await session?.releaseModel();
}

/** One model is in memory at a time. A session's thread count is fixed, so a change reloads it. */
async function loadModel(directory: string): Promise<PiperModel> {
  const threadCount = getAdapter('lifecycle').isForeground()
    ? FOREGROUND_THREAD_COUNT
    : BACKGROUND_THREAD_COUNT;
  if (loadedModel?.directory === directory && loadedModel.threadCount === threadCount) return loadedModel;
  await unloadModel();
  phonemizer ??= await createPhonemizer(readPhonemizerFile);
  const config = await readVoiceConfig(directory);
  const session = await getAdapter('inference').createSession(`${directory}/${VOICE_MODEL_FILE_NAME}`, {
    threadCount,
  });
  loadedModel = { directory, threadCount, config, phonemizer, session };
  return loadedModel;
}

/** Speaks `request` with the voice in `directory`. `synthesisSeconds` excludes loading the model. */
export function synthesizeSpeech(directory: string, request: SynthesisRequest, signal?: AbortSignal) {
  return runExclusively(() =>
    scheduleTask('speech', async () => {
      if (signal?.aborted) throw new Error('Synthesis was aborted before it started');
      const model = await loadModel(directory);
      const startTime = performance.now();
      const result = await synthesizeWav(model, request);
      return { ...result, synthesisSeconds: (performance.now() - startTime) / 1000 };
    }),
  );
}

export function releaseSynthesizer(): Promise<void> {
  return runExclusively(unloadModel);
}
