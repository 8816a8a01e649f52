export const DATA_DIRECTORY = '/usr/share/espeak-ng-data';
/** Every language uses the English dictionary for foreign words. */
export const CORE_FILE_NAMES = ['phondata', 'phonindex', 'phontab', 'intonations', 'en_dict'];

interface EspeakWorker {
  /** `identifier` is the path of a language's definition below `lang/`. */
  list_voices(): { identifier: string }[];
  /** Returns 0 on success. */
  set_voice(name: string): number;
  /** Returns the address of a null-terminated UTF-8 string, which the caller frees. */
  convert_to_phonemes(text: string, useIpa: boolean): { ptr: number };
}

export interface EspeakModule {
  eSpeakNGWorker: new () => EspeakWorker;
  FS: {
    readdir(path: string): string[];
    readFile(path: string): Uint8Array;
    writeFile(path: string, content: string | Uint8Array): void;
  };
  HEAPU8: Uint8Array;
  _free(address: number): void;
}

/** Loads the script that scripts/buildPhonemizer.ts generates. Every data file exists and is empty. */
export function createEspeakModule(): Promise<EspeakModule> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Evaluating 780 KB would delay startup.
  const { default: createModule } = require('../../assets/generated/espeak.js');
  return createModule({ getPreloadedPackage: () => new ArrayBuffer(0) });
}
