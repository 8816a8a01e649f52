import { toUint8Array } from 'js-base64';

import type { ArchiveEntry } from '@/books/archive';
import type { RpcHandlers } from '@/utils/rpc';

import { encodeJpeg, scaleImage, writeCoverImage } from './covers';
import { readJsonFile, type ConverterEnvironment } from './environment';
import type { converterMethods } from './protocol';

type ConversionHandlers = Pick<RpcHandlers<typeof converterMethods>, 'convertToEpub' | 'previewEncodings'>;

/** The largest canvas that iOS allocates is 4096 by 4096 pixels. */
const MAX_TRANSCODED_LENGTH = 4096;

export function createConversionHandlers(environment: ConverterEnvironment): ConversionHandlers {
  const { host, readFile, decodeImage, runConversion } = environment;

  async function transcodeImage(bytes: Uint8Array): Promise<Uint8Array | null> {
    const image = await decodeImage(bytes, '').catch(() => null);
    return image && toUint8Array(encodeJpeg(scaleImage(environment, image, MAX_TRANSCODED_LENGTH)));
  }

  return {
    async convertToEpub({ entriesPath, coverDirectory, ...params }) {
      const entries = entriesPath ? await readJsonFile<ArchiveEntry[]>(environment, entriesPath) : [];
      const writeCover = (bytes: Uint8Array) => writeCoverImage(environment, bytes, '', coverDirectory);
      return runConversion(
        { ...params, entries },
        { readFile, transcodeImage, writeCover, appendOutput: host.appendOutput },
      );
    },
    async previewEncodings(path) {
      const { createEncodingPreviews, detectEncoding } = await import('@/books/formats/txt/decodeText');
      const bytes = await readFile(path);
      return { detectedEncoding: detectEncoding(bytes), previews: createEncodingPreviews(bytes) };
    },
  };
}
