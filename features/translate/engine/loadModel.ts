import { END_TOKEN, Tokenizer, type TokenizerData } from '@/books/translation/tokenizer';
import { getAdapter } from '@/services/device';

import type { TranslationModel } from './translateSentences';

/** Leaves cores for the interface and for speech. */
export const THREAD_COUNT = 2;

export interface ModelDescription extends TokenizerData {
  embeddingSize: number;
  encoderWeightNames: string[];
  decoderWeightNames: string[];
}

export function getModelPaths(directory: string) {
  return {
    description: `${directory}/model.json`,
    encoder: `${directory}/encoder.onnx`,
    decoder: `${directory}/decoder.onnx`,
  };
}

function createSession(path: string, externalDataNames: string[]) {
  return getAdapter('inference').createSession(path, { threadCount: THREAD_COUNT, externalDataNames });
}

/** Loads a directory that `convertArchive` wrote. */
export async function loadModel(directory: string): Promise<TranslationModel> {
  const paths = getModelPaths(directory);
  const description: ModelDescription = JSON.parse(await getAdapter('files').readText(paths.description));
  const tokenizer = new Tokenizer(description);
  const endTokenId = tokenizer.getTokenId(END_TOKEN);
  const encoder = await createSession(paths.encoder, description.encoderWeightNames);
  try {
    const decoder = await createSession(paths.decoder, description.decoderWeightNames);
    return { encoder, decoder, tokenizer, endTokenId, embeddingSize: description.embeddingSize };
  } catch (error) {
    await encoder.releaseModel();
    throw error;
  }
}

export async function releaseModel({ encoder, decoder }: TranslationModel): Promise<void> {
  await Promise.all([encoder.releaseModel(), decoder.releaseModel()]);
}
