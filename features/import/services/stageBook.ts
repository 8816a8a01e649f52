import { detectFormat, type DetectedFormat, type SourceFormat } from '@/books/detectFormat';
import { TEXT_SOURCE_FILE_NAME } from '@/books/storageLayout';
import { ensureArchiveExtracted } from '@/services/content/unpackedBooks';
import { getAdapter } from '@/services/device';
import { converter, runCancelable } from '@/services/pages/converter';
import { sumBy } from '@/utils/arrays';
import type { BookInspection } from '@/webview/converter/protocol';
import type { StoredFile } from '@/webview/shared/protocol';

import { convertFile, rethrowExtractionError } from './convertFile';

export interface StagingRequest {
  readonly bookId: string;
  readonly stagingDirectory: string;
  readonly sourceFile: StoredFile;
  readonly fileName: string;
  readonly contentHash: string;
  readonly detectedFormat: DetectedFormat;
  readonly signal: AbortSignal | undefined;
}

export interface StagedBook extends BookInspection {
  readonly originalFormat: SourceFormat;
  /** The name under which the source file belongs in the book directory. Null when it is not kept. */
  readonly keptSourceName: string | null;
}

export function detectStoredFormat(path: string, fileName: string): Promise<DetectedFormat> {
  return detectFormat({
    fileName,
    readBytes: (offset, length) => getAdapter('files').readBytes(path, offset, length),
    listEntries: () => getAdapter('archives').listEntries(path),
  });
}

/** Refuses an archive that cannot fit, instead of filling the disk first. */
async function assertSpaceForExtraction({ entries }: DetectedFormat): Promise<void> {
  if (!entries) return;
  const requiredBytes = sumBy(entries, ({ size }) => size);
  const freeBytes = await getAdapter('files').getFreeBytes();
  if (requiredBytes > freeBytes)
    throw new Error(`Not enough space: ${requiredBytes} bytes exceed ${freeBytes}`);
}

/** Writes the cover and, for a format that is converted, `book.epub` to `stagingDirectory`. */
export async function stageBook({
  bookId,
  stagingDirectory,
  detectedFormat,
  signal,
  ...source
}: StagingRequest): Promise<StagedBook> {
  const { sourceFile } = source;
  await assertSpaceForExtraction(detectedFormat);
  const { format, entries } = detectedFormat;
  if (format === 'pdf') {
    const inspection = await converter.inspectPdf({ file: sourceFile, coverDirectory: stagingDirectory });
    return { ...inspection, originalFormat: format, keptSourceName: 'book.pdf' };
  }
  if (format === 'epub') {
    await ensureArchiveExtracted(bookId, sourceFile.path).catch(rethrowExtractionError);
    await converter.checkEpubLimits({ bookId });
    const inspection = await converter.inspectEpub({ bookId, coverDirectory: stagingDirectory });
    return { ...inspection, originalFormat: format, keptSourceName: 'book.epub' };
  }
  const outputPath = `${stagingDirectory}/book.epub`;
  const inspection = await runCancelable(outputPath, signal, () =>
    convertFile({ ...source, format, entries, outputPath }),
  );
  return {
    ...inspection,
    originalFormat: format,
    keptSourceName: format === 'txt' ? TEXT_SOURCE_FILE_NAME : null,
  };
}
