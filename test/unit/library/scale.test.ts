import { expect, test, vi } from 'vitest';

import { getBookPaths } from '@/books/storageLayout';
import { START_POSITION } from '@/books/text/positions';
import { getDatabase, insertRow } from '@/services/database';
import { getAdapter } from '@/services/device';
import { loadBooks } from '@/services/library/books';
import { saveProgress } from '@/services/reading/progress';

import { createEpub } from '../../support/books';
import { importBook, setUpTemporaryLibrary } from '../../support/library';

setUpTemporaryLibrary();

/** Inserts `copyCount` rows like `book`, each with an unpacked directory. */
async function insertCopies(book, copyCount) {
  await getDatabase().runTransaction(async (transaction) => {
    for (let index = 0; index < copyCount; index++) {
      const id = getAdapter('random').createUuid();
      await insertRow(transaction, 'books', { ...book, id });
      await insertRow(transaction, 'unpackedBooks', { bookId: id, byteCount: 0 });
      await getAdapter('files').writeFile(getBookPaths(id).archiveEntries, '');
    }
  });
  await loadBooks();
}

/** Imports a book and saves its progress. Returns the number of reads plus the rows and entries read. */
async function countStorageReads(title) {
  const spies = [
    vi.spyOn(getDatabase(), 'queryRows'),
    vi.spyOn(getAdapter('files'), 'listDirectory'),
    vi.spyOn(getAdapter('files'), 'getSize'),
  ];
  const book = await importBook(createEpub({ title }));
  await saveProgress({ book, position: START_POSITION, progress: 0.1 });
  const results = spies.flatMap((spy) => spy.mock.settledResults);
  vi.restoreAllMocks();
  return results.reduce((sum, { value }) => sum + 1 + (value.length ?? 0), 0);
}

test('importing and saving progress read as much storage with 3,000 books as with 10', async () => {
  const book = await importBook(createEpub());
  await insertCopies(book, 9);
  const expectedCount = await countStorageReads('First');
  await insertCopies(book, 2989);
  expect(expectedCount).toBeGreaterThan(0);
  expect(await countStorageReads('Other')).toBe(expectedCount);
});
