import { assertWithinLimit, MAX_FILE_BYTES } from '@/books/limits';
import { resolveTitle } from '@/books/metadata';
import { getBookPaths } from '@/books/storageLayout';
import { enqueuePreparation } from '@/services/content/preparationQueue';
import { getAdapter } from '@/services/device';
import type { PickedFile } from '@/services/device/system';
import { runJournaled } from '@/services/library/bookFiles';
import { findBookByContent, insertBook, type Book } from '@/services/library/books';
import { CodedError, getErrorMessage, isStorageFullError } from '@/utils/codedError';
import { COVER_FILE_NAME, THUMBNAIL_FILE_NAME } from '@/webview/converter/protocol';

import { isBookFileDamaged, repairBookFile } from './repairBook';
import { detectStoredFormat, stageBook } from './stageBook';

export interface ImportRequest {
  readonly file: PickedFile;
  readonly source: Book['source'];
  readonly allowDuplicate?: boolean;
}

interface ImportOptions {
  /** A copy of the file in the app's storage. A successful import can move it. */
  readonly localCopyPath?: string | Promise<string | undefined>;
  /** Keeps the book out of the library when it aborts before the book is stored. */
  readonly signal?: AbortSignal;
  /** The SHA-256 digest of the file, when the caller has already computed it. */
  readonly contentHash?: string;
  /** Called as soon as the book is in the library, before the temporary files are deleted. */
  onStored?(book: Book): void;
}

/** For `duplicate` and `repaired`, `book` is the book with the same content that was already in the library. */
export type ImportResult = { outcome: 'imported' | 'duplicate' | 'repaired'; book: Book };

export async function copyPickedFile(file: PickedFile, destinationPath: string): Promise<void> {
  assertWithinLimit('fileTooLarge', file.size ?? 0, MAX_FILE_BYTES);
  await getAdapter('files')
    .copyFromUri(file.uri, destinationPath)
    .catch((error: unknown) => {
      throw isStorageFullError(error) ? error : new CodedError('unreadableFile', getErrorMessage(error));
    });
}

async function getValidSize(path: string): Promise<number> {
  const size = await getAdapter('files').getSize(path);
  assertWithinLimit('fileTooLarge', size, MAX_FILE_BYTES);
  return size;
}

function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CodedError('canceled', 'The import was aborted');
}

/** Stages the files, renames their directory, and inserts the row last. A failure leaves no file behind. */
function storeBook(
  { file, source, allowDuplicate }: ImportRequest,
  options: ImportOptions,
): Promise<ImportResult> {
  const { signal, onStored } = options;
  const files = getAdapter('files');
  const id = getAdapter('random').createUuid();
  return runJournaled(id, async (stagingDirectory) => {
    const localCopyPath = await options.localCopyPath;
    const sourcePath = localCopyPath ?? `${stagingDirectory}/source`;
    if (!localCopyPath) await copyPickedFile(file, sourcePath);
    // A file that is too large or unsupported is refused without waiting for its digest.
    const [fileSize, contentHash, detectedFormat] = await Promise.all([
      getValidSize(sourcePath),
      options.contentHash ?? files.hashFile(sourcePath),
      detectStoredFormat(sourcePath, file.name),
    ]);
    const stagingRequest = {
      bookId: id,
      stagingDirectory,
      sourceFile: { path: sourcePath, size: fileSize },
      fileName: file.name,
      contentHash,
      detectedFormat,
      signal,
    };
    const existingBook = findBookByContent(fileSize, contentHash);
    if (existingBook && !allowDuplicate) {
      if (!(await isBookFileDamaged(existingBook))) return { outcome: 'duplicate', book: existingBook };
      await repairBookFile(existingBook, stagingRequest);
      onStored?.(existingBook);
      return { outcome: 'repaired', book: existingBook };
    }

    assertNotAborted(signal);
    const staged = await stageBook(stagingRequest);
    assertNotAborted(signal);

    const { bookDirectory } = getBookPaths(id);
    const format = staged.originalFormat === 'pdf' ? 'pdf' : 'epub';
    const now = Date.now();
    const book: Book = {
      id,
      title: resolveTitle(staged.title, file.name),
      author: staged.author ?? '',
      language: staged.language,
      format,
      originalFormat: staged.originalFormat,
      filePath: `${bookDirectory}/book.${format}`,
      coverPath: staged.hasCover ? `${bookDirectory}/${COVER_FILE_NAME}` : null,
      thumbnailPath: staged.hasCover ? `${bookDirectory}/${THUMBNAIL_FILE_NAME}` : null,
      fileSize,
      contentHash,
      addedAt: now,
      updatedAt: now,
      lastOpenedAt: null,
      progress: 0,
      location: '',
      locationUpdatedAt: null,
      pageCount: staged.pageCount,
      hasTextLayer: staged.hasTextLayer,
      isDrmFree: true,
      source,
    };
    if (staged.keptSourceName)
      await files.movePath(sourcePath, `${stagingDirectory}/${staged.keptSourceName}`);
    else if (!localCopyPath) await files.deletePath(sourcePath);
    await files.movePath(stagingDirectory, bookDirectory);
    await insertBook(book);
    onStored?.(book);
    return { outcome: 'imported', book };
  });
}

/** Adds one file to the library. The book is usable on return, and is prepared in the background. */
export async function importFile(request: ImportRequest, options: ImportOptions = {}): Promise<ImportResult> {
  const result = await storeBook(request, options);
  if (result.outcome !== 'duplicate') enqueuePreparation(result.book.id);
  return result;
}
