import { rm } from 'node:fs/promises';

import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { INBOX_ROOT } from '@/books/storageLayout';
import {
  cancelImports,
  clearFinishedBatch,
  enqueueImports,
  resumeImports,
} from '@/features/import/services/importQueue';
import {
  insertPendingImports,
  listPendingImports,
  startLocalCopy,
  waitForLocalCopy,
} from '@/features/import/services/pendingImports';
import { getAdapter, installAdapters } from '@/services/device';
import { useBookStore } from '@/services/library/books';
import { converter } from '@/services/pages/converter';
import { createTxt } from '@/test/support/formats/documents';
import { createPickedFile, setUpTemporaryLibrary } from '@/test/support/library';

setUpTemporaryLibrary();

beforeEach(() => {
  installAdapters({ wakeLock: { acquireLock: () => vi.fn() }, filePicker: { releaseFile: vi.fn() } });
});
afterEach(clearFinishedBatch);

async function createRequest(title) {
  return { file: await createPickedFile(createTxt(`Text of ${title}`, `${title}.txt`)), source: 'import' };
}

function listTitles() {
  return useBookStore.getState().books.map(({ title }) => title);
}

/** Imports three files and cancels while the second is converting. */
async function importAndCancel() {
  const { convertToEpub } = converter;
  vi.spyOn(converter, 'convertToEpub').mockImplementation(async (params) => {
    const inspection = await convertToEpub(params);
    if (params.fileName === 'Two.txt') cancelImports();
    return inspection;
  });
  await enqueueImports(await Promise.all(['One', 'Two', 'Three'].map(createRequest)));
}

test('canceling keeps only the books that were already imported', async () => {
  await importAndCancel();
  expect(listTitles()).toEqual(['One']);
});

test('canceling stops a conversion at its next write', async () => {
  const { convertToEpub } = converter;
  const conversionSpy = vi.spyOn(converter, 'convertToEpub').mockImplementation((params) => {
    cancelImports();
    return convertToEpub(params);
  });
  await enqueueImports([await createRequest('One')]);
  await expect(conversionSpy.mock.results[0].value).rejects.toMatchObject({ code: 'canceled' });
});

test('canceled imports are not resumed', async () => {
  await importAndCancel();
  expect(await listPendingImports()).toEqual([]);
});

test('canceling deletes the local copies', async () => {
  await importAndCancel();
  await expect.poll(() => getAdapter('files').listDirectory(INBOX_ROOT)).toEqual([]);
});

test('an import is stored as soon as it is enqueued', async () => {
  const request = await createRequest('One');
  const result = enqueueImports([request]);
  expect(await listPendingImports()).toMatchObject([{ request }]);
  await result;
});

test('resumes a stored import whose picked file is no longer readable', async () => {
  const pendingImport = { id: 'interrupted', request: await createRequest('One') };
  await insertPendingImports([pendingImport]);
  startLocalCopy(pendingImport);
  await waitForLocalCopy(pendingImport.id);
  await rm(new URL(pendingImport.request.file.uri));
  await resumeImports();
  expect(listTitles()).toEqual(['One']);
});
