import * as z from 'zod';

/** The `.onnx.json` file of a Piper voice. */
export const piperConfigSchema = z.object({
  audio: z.object({ sample_rate: z.int().min(8000).max(48000) }),
  espeak: z.object({ voice: z.string() }),
  inference: z.object({ noise_scale: z.number(), length_scale: z.number().positive(), noise_w: z.number() }),
  language: z.object({ code: z.string() }).optional(),
  phoneme_type: z.literal('espeak').optional(),
  phoneme_map: z.record(z.string(), z.array(z.string())).default({}),
  phoneme_id_map: z.record(z.string(), z.array(z.int())),
});

export type PiperConfig = z.infer<typeof piperConfigSchema>;

const START_SYMBOL = '^';
const PADDING_SYMBOL = '_';
const END_SYMBOL = '$';

export function getConfigLanguage({ language, espeak }: PiperConfig): string {
  return language?.code ?? espeak.voice.replace(/^cmn.*/, 'zh');
}

/** Returns the model input for `phonemes`. A phoneme that the voice does not have is omitted. */
export function encodePhonemes(phonemes: string, config: PiperConfig): number[] {
  const symbols = Array.from(phonemes.normalize('NFD'))
    .flatMap((phoneme) => config.phoneme_map[phoneme] ?? phoneme)
    .filter((phoneme) => phoneme in config.phoneme_id_map);
  const paddedSymbols = [START_SYMBOL, ...symbols].flatMap((symbol) => [symbol, PADDING_SYMBOL]);
  return [...paddedSymbols, END_SYMBOL].flatMap((symbol) => config.phoneme_id_map[symbol] ?? []);
}
