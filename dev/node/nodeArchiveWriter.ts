import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { Readable, Writable } from 'node:stream';

import { createZipArchiveWriter } from '@/dev/shared/zipArchiveWriter';
import type { ArchiveWriter } from '@/services/device/backup';

const CHUNK_BYTES = 1024 * 1024;

export function createNodeArchiveWriter(rootDirectory: string): ArchiveWriter {
  // `toWeb` counts a high-water mark in chunks, so the default values would buffer gigabytes.
  return createZipArchiveWriter({
    async openReadable(storagePath) {
      const stream = createReadStream(path.join(rootDirectory, storagePath), { highWaterMark: CHUNK_BYTES });
      return Readable.toWeb(stream, { strategy: { highWaterMark: 2 } }) as ReadableStream<Uint8Array>;
    },
    async openWritable(storagePath) {
      const filePath = path.join(rootDirectory, storagePath);
      await mkdir(path.dirname(filePath), { recursive: true });
      return Writable.toWeb(createWriteStream(filePath, { highWaterMark: 8 }));
    },
  });
}
