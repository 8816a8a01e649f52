import { describe, expect, test } from 'vitest';

import { importFile } from '@/features/import/services/importFile';
import { isBookFileDamaged } from '@/features/import/services/repairBook';
import { getAdapter } from '@/services/device';
import { updateBook, useBookStore } from '@/services/library/books';
import { createEpub, createPdf } from '@/test/support/books';
import { createPickedFile, importBook, setUpTemporaryLibrary } from '@/test/support/library';

setUpTemporaryLibrary();

const FILE_FACTORIES = {
  PDF: createPdf,
  EPUB: createEpub,
  TXT: () => ({ name: 'notes.txt', buffer: Buffer.from('The ferry was late.') }),
};

describe.each(Object.keys(FILE_FACTORIES))('importing a %s again', (format) => {
  test('reports a duplicate when the stored file is intact', async () => {
    const source = await FILE_FACTORIES[format]();
    await importBook(source);

    const { outcome } = await importFile({ file: await createPickedFile(source), source: 'import' });

    expect(outcome).toBe('duplicate');
  });

  test('replaces a damaged file', async () => {
    const source = await FILE_FACTORIES[format]();
    const book = await importBook(source);
    await getAdapter('files').writeFile(book.filePath, 'damaged');

    await importBook(source);

    expect(await isBookFileDamaged(book)).toBe(false);
  });
});

test('replacing a missing file keeps the book and its location', async () => {
  const source = await createPdf();
  const { id, filePath } = await importBook(source);
  await updateBook(id, { location: '3' });
  await getAdapter('files').deletePath(filePath);

  await importBook(source);

  expect(await getAdapter('files').getSize(filePath)).toBe(source.buffer.length);
  expect(useBookStore.getState().books).toMatchObject([{ id, location: '3' }]);
});
