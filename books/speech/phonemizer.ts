import { CodedError } from '@/utils/codedError';

import { CORE_FILE_NAMES, createEspeakModule, DATA_DIRECTORY } from './espeak';

/** The only interface to eSpeak NG, which is licensed under GPL-3.0. */
export interface Phonemizer {
  /** Returns IPA with the clause punctuation of `text`. `espeakVoice` is a name such as `en-us`. */
  convertToPhonemes(text: string, espeakVoice: string): Promise<string>;
}

export interface EspeakLanguage {
  name: string;
  path: string;
  definition: string;
  dictionaryName: string;
}

export const UNSUPPORTED_LANGUAGE_CODE = 'unsupportedLanguage';

const CLAUSE_PATTERN = /(.+?)(?:([,;:.!?])[,;:.!?"'’”»)\]]*(?:\s+|$)|$)/gs;
/** Phoneme separators and language switches such as `(en)`. */
const ANNOTATION_PATTERN = /_|\([a-z-]+\)/g;

/** `readDataFile` reads an entry of the archive that scripts/buildPhonemizer.ts generates. */
export async function createPhonemizer(
  readDataFile: (name: string) => Promise<Uint8Array>,
): Promise<Phonemizer> {
  const espeak = await createEspeakModule();
  const decoder = new TextDecoder();
  const loadedFileNames = new Set<string>();

  async function loadDataFile(name: string): Promise<void> {
    if (loadedFileNames.has(name)) return;
    espeak.FS.writeFile(`${DATA_DIRECTORY}/${name}`, await readDataFile(name));
    loadedFileNames.add(name);
  }

  const languages: EspeakLanguage[] = JSON.parse(decoder.decode(await readDataFile('languages.json')));
  for (const { path, definition } of languages) espeak.FS.writeFile(`${DATA_DIRECTORY}/${path}`, definition);
  await Promise.all(CORE_FILE_NAMES.map(loadDataFile));
  const worker = new espeak.eSpeakNGWorker();
  let activeLanguage: EspeakLanguage | undefined;

  function convertClause(clause: string): string {
    const { ptr: address } = worker.convert_to_phonemes(clause, true);
    const phonemes = decoder.decode(espeak.HEAPU8.subarray(address, espeak.HEAPU8.indexOf(0, address)));
    espeak._free(address);
    return phonemes
      .replace(ANNOTATION_PATTERN, '')
      .replace(/[\s|]+/g, ' ')
      .trim();
  }

  return {
    async convertToPhonemes(text, espeakVoice) {
      const language = languages.find(({ name }) => name === espeakVoice.toLowerCase());
      if (!language)
        throw new CodedError(UNSUPPORTED_LANGUAGE_CODE, `espeakVoice "${espeakVoice}" is not bundled`);
      await loadDataFile(language.dictionaryName);
      if (language !== activeLanguage && worker.set_voice(language.name) !== 0) {
        throw new Error(`eSpeak NG rejected espeakVoice "${espeakVoice}"`);
      }
      activeLanguage = language;
      // eSpeak NG drops punctuation, from which a voice derives its pauses and intonation.
      return Array.from(
        text.matchAll(CLAUSE_PATTERN),
        ([, clause = '', punctuation = '']) => convertClause(clause) + punctuation,
      ).join(' ');
    },
  };
}
