import { expect, test, vi } from 'vitest';

import { BOOKS_ROOT, UNPACKED_ROOT } from '@/books/storageLayout';
import { importFile } from '@/features/import/services/importFile';
import { getDatabase } from '@/services/database';
import { getAdapter } from '@/services/device';
import { cleanUpStorage } from '@/services/library/bookFiles';
import { createEpub, createPdf } from '@/test/support/books';
import { createPickedFile, importBook, setUpTemporaryLibrary } from '@/test/support/library';

setUpTemporaryLibrary();

async function getStoredByteCount() {
  const sizes = await Promise.all(
    [BOOKS_ROOT, UNPACKED_ROOT, 'staging'].map((path) => getAdapter('files').getSize(path)),
  );
  return sizes.reduce((sum, size) => sum + size);
}

test('detects the format from the content, not the extension', async () => {
  expect(await importBook(createPdf({ name: 'book.epub' }))).toMatchObject({ format: 'pdf', pageCount: 4 });
});

test.each(['Untitled', 'Microsoft Word - draft3.doc', 'Document1', 'Sans titre', ''])(
  'uses the file name for a PDF titled "%s"',
  async (title) => {
    expect((await importBook(createPdf({ name: 'Field_Notes.pdf', title }))).title).toBe('Field Notes');
  },
);

test('reports identical content under another name as a duplicate', async () => {
  await importBook(createPdf({ name: 'first.pdf' }));
  const file = await createPickedFile(await createPdf({ name: 'second.pdf' }));
  expect((await importFile({ file, source: 'import' })).outcome).toBe('duplicate');
});

test('imports different content under the same name and title', async () => {
  await importBook(createPdf({ pages: ['One'] }));
  const file = await createPickedFile(await createPdf({ pages: ['Two'] }));
  expect((await importFile({ file, source: 'import' })).outcome).toBe('imported');
});

test('leaves no file after a failed database insert', async () => {
  vi.spyOn(getDatabase(), 'runStatement').mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(importBook(createEpub())).rejects.toThrow('disk is full');
  expect(await getStoredByteCount()).toBe(0);
});

test('startup deletes the files of an import that was killed before its insert', async () => {
  const runStatement = vi
    .spyOn(getDatabase(), 'runStatement')
    .mockReturnValueOnce(new Promise(() => undefined));
  void importBook(createEpub());
  await vi.waitFor(() => expect(runStatement).toHaveBeenCalled(), { timeout: 30_000 });
  await cleanUpStorage();
  expect(await getStoredByteCount()).toBe(0);
});
