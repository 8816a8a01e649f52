import { getBookPaths, UNPACKED_ROOT } from '@/books/storageLayout';
import { getAdapter } from '@/services/device';
import { useBookStore, type Book } from '@/services/library/books';
import { createSingleFlight } from '@/utils/singleFlight';

const MAX_UNPACKED_BYTES = 512 * 1024 * 1024;

const runSingleFlight = createSingleFlight<void>();
const directorySizesByBookId = new Map<string, number>();

/** Extracts the EPUB at `archivePath` into the cache of `bookId`, unless it is already there. */
export function ensureArchiveExtracted(bookId: string, archivePath: string): Promise<void> {
  return runSingleFlight(bookId, async () => {
    const files = getAdapter('files');
    const archives = getAdapter('archives');
    const { archiveDirectory, archiveEntries } = getBookPaths(bookId);
    if (await files.hasPath(archiveEntries)) return;
    await files.deletePath(archiveDirectory);
    await archives.extractEntries(archivePath, archiveDirectory);
    await files.writeFile(`${archiveEntries}.part`, JSON.stringify(await archives.listEntries(archivePath)));
    await files.movePath(`${archiveEntries}.part`, archiveEntries);
  });
}

function getLastUseTime(book: Book): number {
  return book.lastOpenedAt ?? 0;
}

/**
 * Deletes unpacked books, least recently read first, until the rest fit in `maxBytes`. The most recently
 * read book always stays, because it may be open.
 */
export async function evictUnpackedBooks(maxBytes = MAX_UNPACKED_BYTES): Promise<void> {
  const files = getAdapter('files');
  const unpackedIds = new Set((await files.listDirectory(UNPACKED_ROOT)).map(({ name }) => name));
  const books = useBookStore.getState().books.filter(({ id }) => unpackedIds.has(id));
  books.sort(
    (first, second) => getLastUseTime(second) - getLastUseTime(first) || second.addedAt - first.addedAt,
  );

  let totalBytes = 0;
  for (const [index, { id }] of books.entries()) {
    const { unpackedDirectory, archiveEntries } = getBookPaths(id);
    const size = directorySizesByBookId.get(id) ?? (await files.getSize(unpackedDirectory));
    directorySizesByBookId.set(id, size);
    totalBytes += size;
    if (index === 0 || totalBytes <= maxBytes) continue;
    // The entry list marks a complete extraction, so it is deleted first.
    await files.deletePath(archiveEntries);
    await files.deletePath(unpackedDirectory);
    directorySizesByBookId.delete(id);
  }
}
