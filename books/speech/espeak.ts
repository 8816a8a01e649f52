interface EspeakWorker {
  /** Returns 0 on success. */
  set_voice(name: string): number;
  /** Returns the address of a null-terminated UTF-8 string, which the caller frees. */
  convert_to_phonemes(text: string, useIpa: boolean): { ptr: number };
}

interface EspeakModule {
  eSpeakNGWorker: new () => EspeakWorker;
  FS: { writeFile(path: string, content: string | Uint8Array): void };
  HEAPU8: Uint8Array;
  _webidl_free(address: number): void;
}

/** Loads the script that scripts/buildPhonemizer.ts generates. Every data file exists and is empty. */
export function createEspeakModule(): Promise<EspeakModule> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Evaluating 780 KB would delay startup.
  const { default: createModule } = require('../../assets/generated/espeak.js');
  return createModule({ getPreloadedPackage: () => new ArrayBuffer(0) });
}
