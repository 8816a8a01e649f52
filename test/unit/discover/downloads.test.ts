import { expect, onTestFinished, test, vi } from 'vitest';

import { listBundledItems } from '@/features/discover/services/bundledIndex';
import { bundledSource } from '@/features/discover/services/bundledSource';
import { getDownloadId } from '@/features/discover/services/catalogue';
import { loadCoverUri } from '@/features/discover/services/coverCache';
import { getAdapter } from '@/services/device';
import { useDownloads } from '@/services/downloads';
import { useBookStore } from '@/services/library/books';

import { createEpub, createPng } from '../../support/books';
import { startFileMirror } from '../../support/fileMirror';
import { setUpTemporaryLibrary } from '../../support/library';

// The feature's index also exports components, which Node cannot load.
vi.mock('@/features/import', () => import('@/features/import/services/importFile'));

setUpTemporaryLibrary();

const ERROR_PAGE = '<html><body>Sign in to use this network.</body></html>';
const { signal } = new AbortController();

/** Returns the first item, with URLs that all respond with `body`. */
async function serveItem(body) {
  const handleRequest = vi.fn((_request, response) => response.end(body));
  const { url, stopServer } = await startFileMirror(handleRequest);
  onTestFinished(stopServer);
  return { item: { ...listBundledItems()[0], fileUrl: url, coverUrl: url }, handleRequest };
}

test('a downloaded item is imported with the source discover', async () => {
  const { item } = await serveItem((await createEpub()).buffer);
  await bundledSource.downloadItem(item);
  expect(useBookStore.getState().books).toMatchObject([{ title: item.title, source: 'discover' }]);
});

test('an error page with status 200 is not imported', async () => {
  const { item } = await serveItem(ERROR_PAGE);
  await bundledSource.downloadItem(item);
  expect(useDownloads.getState()[getDownloadId(item)]).toEqual({ status: 'failed', reason: 'corrupt' });
  expect(useBookStore.getState().books).toEqual([]);
});

test('a cover is requested once and then read from the cache', async () => {
  const { item, handleRequest } = await serveItem(createPng());
  await loadCoverUri(item, signal);
  expect(await loadCoverUri(item, signal)).toMatch(/^file:/);
  expect(handleRequest).toHaveBeenCalledOnce();
});

test('an error page is not cached as a cover', async () => {
  const { item } = await serveItem(ERROR_PAGE);
  expect(await loadCoverUri(item, signal)).toBeNull();
});

test('a cover whose signal has aborted is not requested', async () => {
  const { item, handleRequest } = await serveItem(createPng());
  await loadCoverUri(item, AbortSignal.abort());
  expect(handleRequest).not.toHaveBeenCalled();
});

test('a cover is not requested offline', async () => {
  const { item, handleRequest } = await serveItem(createPng());
  vi.spyOn(getAdapter('network'), 'isOnline').mockResolvedValue(false);
  await loadCoverUri(item, signal);
  expect(handleRequest).not.toHaveBeenCalled();
});
