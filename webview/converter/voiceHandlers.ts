import { parseTarGzip } from 'nanotar';

import { getBaseName } from '@/utils/paths';

import type { ConverterEnvironment } from './environment';
import { writeBinaryFile } from './output';
import { VOICE_CONFIG_FILE_NAME, VOICE_MODEL_FILE_NAME } from './protocol';

const OUTPUT_NAMES_BY_SUFFIX = { '.onnx': VOICE_MODEL_FILE_NAME, '.onnx.json': VOICE_CONFIG_FILE_NAME };

export function createVoiceHandlers({ host, readFile }: ConverterEnvironment) {
  return {
    async extractVoiceArchive({
      archivePath,
      outputDirectory,
    }: {
      archivePath: string;
      outputDirectory: string;
    }) {
      const entries = await parseTarGzip(await readFile(archivePath), {
        // macOS adds a `._` metadata entry for each file.
        filter: ({ name }) => !getBaseName(name).startsWith('.'),
      });
      for (const [suffix, outputName] of Object.entries(OUTPUT_NAMES_BY_SUFFIX)) {
        const content = entries.find(({ name }) => name.endsWith(suffix))?.data;
        if (!content) throw new Error(`archivePath "${archivePath}" has no ${suffix} entry`);
        await writeBinaryFile(host, `${outputDirectory}/${outputName}`, content);
      }
    },
  };
}
