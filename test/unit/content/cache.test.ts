import { expect, test, vi } from 'vitest';

import { PAGES_PER_CHUNK } from '@/books/pdf/pdfText';
import { CACHE_ROOT, getBookPaths, UNPACKED_ROOT } from '@/books/storageLayout';
import { enqueuePreparation, waitForPreparation } from '@/services/content/preparationQueue';
import { clearParsedFiles, loadSectionText, restoreEpubSection } from '@/services/content/preparedFiles';
import { evictUnpackedBooks } from '@/services/content/unpackedBooks';
import { getAdapter } from '@/services/device';
import { unloadBooks, updateBook } from '@/services/library/books';
import { converter } from '@/services/pages/converter';
import { createEpub, createPdf } from '@/test/support/books';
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

test('the preparation of a PDF stops once the book has left the library', async () => {
  const book = await importBook(createPdf({ pages: Array(PAGES_PER_CHUNK + 1).fill('Text') }));
  await getAdapter('files').deletePath(CACHE_ROOT);
  clearParsedFiles();
  const writeChunk = vi.spyOn(converter, 'writePdfTextChunk').mockImplementationOnce(async () => {
    unloadBooks();
    await getAdapter('files').writeFile(getBookPaths(book.id).getTextChunk(0), '[]');
  });

  enqueuePreparation(book.id);
  await waitForPreparation();

  expect(writeChunk).toHaveBeenCalledOnce();
});
