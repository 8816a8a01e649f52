import { normalizeText } from '@/books/speech/normalizeText';
import type { Phonemizer } from '@/books/speech/phonemizer';
import { encodePhonemes, getConfigLanguage, type PiperConfig } from '@/books/speech/piperConfig';
import { encodeWav } from '@/books/speech/wav';
import type { InferenceSession } from '@/services/device/inference';
import { parseLanguageTag } from '@/utils/languageTags';

import { createFloat32Tensor, createInt64Tensor, getTensor } from './tensors';

export interface PiperModel {
  config: PiperConfig;
  phonemizer: Phonemizer;
  session: InferenceSession;
}

export interface SynthesisRequest {
  text: string;
  speed: number;
  /** The silence that follows the speech. */
  pauseSeconds: number;
}

export async function synthesizeWav(
  { config, phonemizer, session }: PiperModel,
  { text, speed, pauseSeconds }: SynthesisRequest,
): Promise<{ wav: Uint8Array; durationSeconds: number }> {
  const { languageCode } = parseLanguageTag(getConfigLanguage(config));
  const phonemes = await phonemizer.convertToPhonemes(normalizeText(text, languageCode), config.espeak.voice);
  const phonemeIds = encodePhonemes(phonemes, config);
  const { audio, inference } = config;
  const outputs = await session.runModel({
    input: createInt64Tensor(phonemeIds, [1, phonemeIds.length]),
    input_lengths: createInt64Tensor([phonemeIds.length]),
    scales: createFloat32Tensor([inference.noise_scale, inference.length_scale / speed, inference.noise_w]),
    // A model with several speakers takes a speaker ID.
    ...(session.inputNames.includes('sid') && { sid: createInt64Tensor([0]) }),
  });
  const samples = getTensor(outputs, 'output', 'float32').data;
  return {
    wav: encodeWav(samples, audio.sample_rate, pauseSeconds),
    durationSeconds: samples.length / audio.sample_rate + pauseSeconds,
  };
}
