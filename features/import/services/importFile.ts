import { detectFormat, type SourceFormat } from '@/books/detectFormat';
import { BookError } from '@/books/errors';
import { resolveTitle } from '@/books/metadata';
import { getBookPaths } from '@/books/storageLayout';
import { enqueuePreparation } from '@/services/content/preparationQueue';
import { ensureArchiveExtracted } from '@/services/content/unpackedBooks';
import { getAdapter } from '@/services/device';
import type { PickedFile } from '@/services/device/system';
import { runJournaled } from '@/services/library/bookFiles';
import { findBookByContent, insertBook, type Book } from '@/services/library/books';
import { converter } from '@/services/pages/converter';
import { CodedError, getErrorMessage, isStorageFullError } from '@/utils/codedError';
import { getParentPath } from '@/utils/paths';
import { COVER_FILE_NAME, THUMBNAIL_FILE_NAME, type BookInspection } from '@/webview/converter/protocol';
import type { StoredFile } from '@/webview/shared/protocol';

export interface ImportRequest {
  readonly file: PickedFile;
  readonly source: Book['source'];
  readonly allowDuplicate?: boolean;
}

/** For `duplicate`, `book` is the book with the same content that is already in the library. */
export type ImportResult = { outcome: 'imported' | 'duplicate'; book: Book };

async function inspectBookFile(
  bookId: string,
  format: SourceFormat,
  file: StoredFile,
): Promise<BookInspection> {
  const coverDirectory = getParentPath(file.path);
  if (format === 'pdf') return converter.inspectPdf({ file, coverDirectory });
  await ensureArchiveExtracted(bookId, file.path).catch((error: unknown) => {
    throw isStorageFullError(error) ? error : new BookError('damagedArchive', getErrorMessage(error));
  });
  return converter.inspectEpub({ bookId, coverDirectory });
}

/** Stages the files, renames their directory, and inserts the row last. A failure leaves no file behind. */
function storeBook({ file, source, allowDuplicate }: ImportRequest): Promise<ImportResult> {
  const files = getAdapter('files');
  const id = getAdapter('random').createUuid();
  return runJournaled(id, async (stagingDirectory) => {
    const sourcePath = `${stagingDirectory}/source`;
    await files.copyFromUri(file.uri, sourcePath).catch((error: unknown) => {
      throw isStorageFullError(error) ? error : new CodedError('unreadableFile', getErrorMessage(error));
    });
    const [fileSize, contentHash] = await Promise.all([
      files.getSize(sourcePath),
      files.hashFile(sourcePath),
    ]);
    const existingBook = findBookByContent(fileSize, contentHash);
    if (existingBook && !allowDuplicate) return { outcome: 'duplicate', book: existingBook };

    const format = await detectFormat({
      readBytes: (offset, length) => files.readBytes(sourcePath, offset, length),
      listEntries: () => getAdapter('archives').listEntries(sourcePath),
    });
    const fileName = `book.${format}`;
    await files.movePath(sourcePath, `${stagingDirectory}/${fileName}`);
    const inspection = await inspectBookFile(id, format, {
      path: `${stagingDirectory}/${fileName}`,
      size: fileSize,
    });

    const { bookDirectory } = getBookPaths(id);
    const now = Date.now();
    const book: Book = {
      id,
      title: resolveTitle(inspection.title, file.name),
      author: inspection.author ?? '',
      language: inspection.language,
      format,
      originalFormat: format,
      filePath: `${bookDirectory}/${fileName}`,
      coverPath: inspection.hasCover ? `${bookDirectory}/${COVER_FILE_NAME}` : null,
      thumbnailPath: inspection.hasCover ? `${bookDirectory}/${THUMBNAIL_FILE_NAME}` : null,
      fileSize,
      contentHash,
      addedAt: now,
      updatedAt: now,
      lastOpenedAt: null,
      progress: 0,
      location: '',
      locationUpdatedAt: null,
      pageCount: inspection.pageCount,
      hasTextLayer: inspection.hasTextLayer,
      isDrmFree: true,
      source,
    };
    await files.movePath(stagingDirectory, bookDirectory);
    await insertBook(book);
    return { outcome: 'imported', book };
  });
}

/** Adds one file to the library. The book is usable on return, and is prepared in the background. */
export async function importFile(request: ImportRequest): Promise<ImportResult> {
  const result = await storeBook(request);
  if (result.outcome === 'imported') enqueuePreparation(result.book.id);
  return result;
}
