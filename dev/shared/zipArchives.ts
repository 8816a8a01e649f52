import {
  BlobReader,
  configure,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  type FileEntry,
} from '@zip.js/zip.js';
import pLimit from 'p-limit';

import type { Archives } from '@/services/device/archives';
import type { FileStore } from '@/services/device/files';

configure({ useWebWorkers: false });

const EXTRACTION_CONCURRENCY = 8;
/** Each read of a Blob is a call to another process, so an archive up to this size is read whole. */
const MAX_BUFFERED_BYTES = 32 * 1024 * 1024;

/** Implements Archives with zip.js. `openBlob` returns a lazily read Blob for a storage path. */
export function createZipArchives(files: FileStore, openBlob: (path: string) => Promise<Blob>): Archives {
  async function readEntries(archivePath: string): Promise<FileEntry[]> {
    const blob = await openBlob(archivePath);
    const reader =
      blob.size <= MAX_BUFFERED_BYTES
        ? new Uint8ArrayReader(new Uint8Array(await blob.arrayBuffer()))
        : new BlobReader(blob);
    // Like the native library, this lists an unsafe path and refuses only to extract it.
    const entries = await new ZipReader<unknown>(reader).getEntries({
      filenameValidation: 'tolerant',
    });
    return entries.filter((entry) => !entry.directory);
  }

  return {
    async listEntries(archivePath) {
      const entries = await readEntries(archivePath);
      return entries.map((entry) => ({
        path: entry.filename,
        size: entry.uncompressedSize,
        isEncrypted: entry.encrypted,
      }));
    },
    async extractEntries(archivePath, outputDirectory, entryPaths) {
      const entriesByPath = new Map((await readEntries(archivePath)).map((entry) => [entry.filename, entry]));
      const enqueueTask = pLimit(EXTRACTION_CONCURRENCY);
      const extractEntry = async (path: string) => {
        if (path.split(/[/\\]/).includes('..'))
          throw new Error(`Entry path "${path}" escapes the output directory`);
        const bytes = await entriesByPath
          .get(path)
          ?.getData(new Uint8ArrayWriter(), { checkSignature: true });
        if (bytes) await files.writeFile(`${outputDirectory}/${path}`, bytes);
      };
      // Every write must settle before a rejection, or the caller's cleanup would race with it.
      const results = await Promise.allSettled(
        (entryPaths ?? [...entriesByPath.keys()]).map((path) => enqueueTask(extractEntry, path)),
      );
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) throw failure.reason;
    },
  };
}
