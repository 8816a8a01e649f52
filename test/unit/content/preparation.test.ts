import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { getBookPaths } from '@/books/storageLayout';
import { importFile } from '@/features/import/services/importFile';
import { waitForPreparation } from '@/services/content/preparationQueue';
import { loadManifest, loadSectionText, restoreEpubSection } from '@/services/content/preparedFiles';
import { getAdapter } from '@/services/device';
import { createEpub } from '@/test/support/books';
import { createPickedFile, setUpTemporaryLibrary } from '@/test/support/library';
import { createDeferred } from '@/utils/deferred';

setUpTemporaryLibrary();

let book;
/** Blocks the write of the second section, and with it every file that is queued later. */
let blockedWrite;

beforeEach(async () => {
  blockedWrite = createDeferred();
  const files = getAdapter('files');
  const { movePath } = files;
  const writeStart = createDeferred();
  vi.spyOn(files, 'movePath').mockImplementation(async (sourcePath, destinationPath) => {
    if (destinationPath.endsWith('section-1.json')) {
      writeStart.resolve();
      await blockedWrite.promise;
    }
    return movePath(sourcePath, destinationPath);
  });
  const file = await createPickedFile(await createEpub({ chapters: ['<p>One</p>', '<p>Two</p>'] }));
  ({ book } = await importFile({ file, source: 'import' }));
  await writeStart.promise;
});
afterEach(() => blockedWrite.resolve());

test('the manifest loads before the later sections are written', async () => {
  expect((await loadManifest(book)).sections).toHaveLength(2);
});

test('a written section is available before the later ones are', async () => {
  await restoreEpubSection(book, 0);
  expect(await getAdapter('files').readText(getBookPaths(book.id).getSection(0))).toContain('One');
});

test('text that is requested before it is written arrives afterwards', async () => {
  await loadManifest(book);
  const sectionText = loadSectionText(book, 1);
  blockedWrite.resolve();
  expect((await sectionText).text).toBe('Two');
});

test('text is rebuilt when the preparation fails after its manifest', async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  await loadManifest(book);
  blockedWrite.reject(new Error('ENOSPC'));
  await waitForPreparation();
  getAdapter('files').movePath.mockRestore();
  expect((await loadSectionText(book, 1)).text).toBe('Two');
});
