import { replaceEpub } from '@/services/content/preparedFiles';
import { getAdapter } from '@/services/device';
import type { Book } from '@/services/library/books';

import { convertFile } from './convertFile';
import type { StagingRequest } from './stageBook';
import { loadChosenEncoding } from './textEncoding';

/** The digest of a converted book is that of its source, so only its ZIP directory can be checked. */
export async function isBookFileDamaged({
  format,
  originalFormat,
  filePath,
  contentHash,
}: Book): Promise<boolean> {
  try {
    if (format === originalFormat) return (await getAdapter('files').hashFile(filePath)) !== contentHash;
    return (await getAdapter('archives').listEntries(filePath)).length === 0;
  } catch {
    return true;
  }
}

/** Replaces the file of `book` from a source with the same digest. Its row and its annotations are kept. */
export async function repairBookFile(book: Book, request: StagingRequest): Promise<void> {
  const { stagingDirectory, sourceFile, fileName, contentHash } = request;
  const { format, entries } = request.detectedFormat;
  if (format === 'pdf') return getAdapter('files').movePath(sourceFile.path, book.filePath);
  if (format === 'epub') return replaceEpub(book, sourceFile.path);
  const outputPath = `${stagingDirectory}/book.epub`;
  const encoding = await loadChosenEncoding(book);
  await convertFile({ format, entries, sourceFile, fileName, contentHash, outputPath, encoding });
  await replaceEpub(book, outputPath);
}
