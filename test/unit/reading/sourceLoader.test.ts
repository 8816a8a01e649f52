import { expect, test, vi } from 'vitest';

import { SourceLoader } from '@/webview/reader/sourceLoader';

function createParams(bookId, sectionIndex = 0) {
  return { bookId, format: 'epub', file: { path: bookId, size: 1 }, position: { sectionIndex, offset: 0 } };
}

function createLoader() {
  const sources = [];
  const openSource = vi.fn(async ({ bookId }) => {
    sources.push({ bookId, disposeSource: vi.fn() });
    return sources.at(-1);
  });
  return { loader: new SourceLoader(openSource), openSource, sources };
}

test('reuses a prefetched source at another position', async () => {
  const { loader, sources } = createLoader();
  loader.prefetchSource(createParams('first', 3));

  expect([await loader.loadSource(createParams('first', 9))]).toEqual(sources);
});

test('returns a prefetched source only once', async () => {
  const { loader } = createLoader();
  loader.prefetchSource(createParams('first'));
  const prefetchedSource = await loader.loadSource(createParams('first'));

  expect(await loader.loadSource(createParams('first'))).not.toBe(prefetchedSource);
});

test('disposes a prefetched source when another book is loaded', async () => {
  const { loader, sources } = createLoader();
  loader.prefetchSource(createParams('first'));

  expect(await loader.loadSource(createParams('second'))).toMatchObject({ bookId: 'second' });
  expect(sources[0].disposeSource).toHaveBeenCalledOnce();
});

test('opens the source again after a failed prefetch', async () => {
  const { loader, openSource } = createLoader();
  openSource.mockRejectedValueOnce(new Error('The manifest is not written yet'));
  loader.prefetchSource(createParams('first'));

  expect(await loader.loadSource(createParams('first'))).toMatchObject({ bookId: 'first' });
});
