import type { ArchiveEntry } from '@/books/archive';
import type { ConvertedFormat } from '@/books/detectFormat';
import { BookError } from '@/books/errors';
import type { TextEncoding } from '@/books/formats/txt/encodings';
import { assertWithinLimit, MAX_IN_MEMORY_FILE_BYTES, MAX_TEXT_BYTES } from '@/books/limits';
import { getAdapter } from '@/services/device';
import { converter } from '@/services/pages/converter';
import { getErrorMessage, isStorageFullError } from '@/utils/codedError';
import { getParentPath } from '@/utils/paths';
import type { BookInspection } from '@/webview/converter/protocol';
import type { StoredFile } from '@/webview/shared/protocol';

interface ConversionRequest {
  readonly format: ConvertedFormat;
  readonly sourceFile: StoredFile;
  /** Null unless `sourceFile` is a ZIP. */
  readonly entries: readonly ArchiveEntry[] | null;
  /** A path in a staging directory. The cover files are written beside it. */
  readonly outputPath: string;
  /** The title of a book that declares none is derived from this. */
  readonly fileName: string;
  readonly contentHash: string;
  readonly encoding?: TextEncoding;
}

export function rethrowExtractionError(error: unknown): never {
  throw isStorageFullError(error) ? error : new BookError('damagedArchive', getErrorMessage(error));
}

/** Converts `sourceFile` to an EPUB at `outputPath`. A ZIP is extracted natively before the converter reads it. */
export async function convertFile({
  sourceFile,
  entries,
  contentHash,
  ...options
}: ConversionRequest): Promise<BookInspection> {
  const params = {
    ...options,
    coverDirectory: getParentPath(options.outputPath),
    identifier: `urn:sha256:${contentHash}`,
  };
  if (!entries) {
    const maxBytes = options.format === 'txt' ? MAX_TEXT_BYTES : MAX_IN_MEMORY_FILE_BYTES;
    assertWithinLimit('fileTooLarge', sourceFile.size, maxBytes);
    return converter.convertToEpub({ ...params, sourcePath: sourceFile.path });
  }
  const files = getAdapter('files');
  const temporaryDirectory = `${options.outputPath}.source`;
  const sourcePath = `${temporaryDirectory}/archive`;
  const entriesPath = `${temporaryDirectory}/entries.json`;
  await getAdapter('archives').extractEntries(sourceFile.path, sourcePath).catch(rethrowExtractionError);
  await files.writeFile(entriesPath, JSON.stringify(entries));
  const inspection = await converter.convertToEpub({ ...params, sourcePath, entriesPath });
  await files.deletePath(temporaryDirectory);
  return inspection;
}
