import pLimit from 'p-limit';

import { getBookPaths } from '@/books/storageLayout';
import { getAdapter } from '@/services/device';
import type { Book } from '@/services/library/books';
import { converter } from '@/services/pages/converter';

const enqueueTask = pLimit(1);

/**
 * Returns the URI of the thumbnail of a PDF page, which is rendered on first use. Returns null when `signal`
 * aborts before rendering starts, so that pages scrolled out of view do not delay the visible ones.
 */
export async function loadPageThumbnail(
  book: Book,
  pageIndex: number,
  signal: AbortSignal,
): Promise<string | null> {
  const files = getAdapter('files');
  const path = getBookPaths(book.id).getPageThumbnail(pageIndex);
  if (await files.hasPath(path)) return files.getUri(path);
  return enqueueTask(async () => {
    if (signal.aborted) return null;
    const file = { path: book.filePath, size: book.fileSize };
    await converter.writePdfThumbnail({ bookId: book.id, file, pageIndex });
    return files.getUri(path);
  });
}
