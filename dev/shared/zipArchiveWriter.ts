import { ZipWriter } from '@zip.js/zip.js';

import type { ArchiveWriter } from '@/services/device/backup';
import { listFiles } from '@/services/listFiles';

interface FileStreams {
  openReadable(path: string): Promise<ReadableStream<Uint8Array>>;
  /** Creates missing parent directories. */
  openWritable(path: string): Promise<WritableStream<Uint8Array>>;
}

export function createZipArchiveWriter(streams: FileStreams): ArchiveWriter {
  return {
    async writeArchive({ sourceDirectories, archivePath, signal, onProgress }) {
      const listSources = async (directory: string) =>
        (await listFiles(directory)).map((entryPath) => ({ directory, entryPath }));
      const sources = (await Promise.all(sourceDirectories.map(listSources))).flat();
      const writable = await streams.openWritable(archivePath);
      const writer = new ZipWriter(writable, { level: 0, zip64: true, useWebWorkers: false, signal });
      try {
        for (const [index, { directory, entryPath }] of sources.entries()) {
          await writer.add(entryPath, await streams.openReadable(`${directory}/${entryPath}`));
          onProgress((index + 1) / sources.length);
        }
        await writer.close();
      } catch (error) {
        await writable.abort().catch(() => undefined);
        throw error;
      }
    },
  };
}
