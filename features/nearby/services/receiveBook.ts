import { normalizeLanguageTag } from '@/books/metadata';
import { getBookPaths, STAGING_ROOT } from '@/books/storageLayout';
import { importFile, type ImportResult } from '@/features/import';
import { getAdapter } from '@/services/device';
import { updateBook, type Book } from '@/services/library/books';

import type { Offer } from './protocol';
import { downloadFiles, type ReceiveOptions, type Sender } from './receiver';

/** Replaces the details and the cover that the import read from the file with the sender's. */
async function applyOffer(book: Book, offer: Offer, directory: string): Promise<void> {
  const { title, author, language, fileSizes } = offer;
  await updateBook(book.id, {
    title,
    author,
    language: normalizeLanguageTag(language) ?? book.language,
    updatedAt: Date.now(),
  });
  if (fileSizes.cover === 0 || fileSizes.thumbnail === 0) return;

  const files = getAdapter('files');
  const { bookDirectory } = getBookPaths(book.id);
  // Image views cache by URI, so the names differ from those of the imported cover.
  const coverPath = `${bookDirectory}/cover-nearby.jpg`;
  const thumbnailPath = `${bookDirectory}/thumbnail-nearby.jpg`;
  await files.movePath(`${directory}/cover`, coverPath);
  await files.movePath(`${directory}/thumbnail`, thumbnailPath);
  await updateBook(book.id, { coverPath, thumbnailPath });
  for (const path of [book.coverPath, book.thumbnailPath]) if (path) await files.deletePath(path);
}

/** Downloads and imports the offered book. A book that the library already has keeps its own details. */
export async function receiveBook(sender: Sender, options: ReceiveOptions): Promise<ImportResult> {
  const files = getAdapter('files');
  const { format, fileSizes } = sender.offer;
  const directory = `${STAGING_ROOT}/nearby/${getAdapter('random').createUuid()}`;
  const localCopyPath = `${directory}/book`;
  try {
    await downloadFiles(sender, directory, options);
    const file = { uri: files.getUri(localCopyPath), name: `book.${format}`, size: fileSizes.book };
    const result = await importFile(
      { file, source: 'nearby' },
      { localCopyPath, signal: options.signal, contentHash: sender.route.code.sha256 },
    );
    if (result.outcome === 'imported') await applyOffer(result.book, sender.offer, directory);
    return result;
  } finally {
    await files.deletePath(directory);
  }
}
