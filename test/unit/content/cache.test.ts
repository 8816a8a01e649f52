import { expect, test } from 'vitest';

import { CACHE_ROOT, getBookPaths, UNPACKED_ROOT } from '@/books/storageLayout';
import { loadSectionText, restoreEpubSection } from '@/services/content/preparedFiles';
import { evictUnpackedBooks } from '@/services/content/unpackedBooks';
import { getAdapter } from '@/services/device';
import { updateBook } from '@/services/library/books';
import { createEpub } from '@/test/support/books';
import { importBook, setUpTemporaryLibrary } from '@/test/support/library';

setUpTemporaryLibrary();

test('text is rebuilt after the cache is deleted', async () => {
  const book = await importBook(createEpub({ chapters: ['<p>Text</p>'] }));
  await getAdapter('files').deletePath(CACHE_ROOT);
  expect((await loadSectionText(book, 0)).text).toBe('Text');
});

test('eviction keeps the most recently read book', async () => {
  const recentBook = await importBook(createEpub({ title: 'Recent' }));
  await importBook(createEpub({ title: 'Unread' }));
  await updateBook(recentBook.id, { lastOpenedAt: Date.now() });
  await evictUnpackedBooks(1);
  expect(await getAdapter('files').listDirectory(UNPACKED_ROOT)).toEqual([
    { name: recentBook.id, isDirectory: true },
  ]);
});

test('an evicted section is restored with identical content', async () => {
  const files = getAdapter('files');
  const book = await importBook(createEpub());
  const paths = getBookPaths(book.id);
  const expectedContent = await files.readText(paths.getSection(2));
  await files.deletePath(paths.unpackedDirectory);
  await restoreEpubSection(book, 2);
  expect(await files.readText(paths.getSection(2))).toBe(expectedContent);
});
