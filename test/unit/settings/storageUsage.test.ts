import { expect, test } from 'vitest';

import { getBookPaths } from '@/books/storageLayout';
import {
  clearCaches,
  coreStorageCategories,
  measureStorageUsage,
} from '@/features/settings/services/storageUsage';
import { restoreEpubSection } from '@/services/content/preparedFiles';
import { getAdapter } from '@/services/device';
import { registerFeatures } from '@/services/features';

import { createEpub } from '../../support/books';
import { importBook, setUpTemporaryLibrary } from '../../support/library';

setUpTemporaryLibrary();
registerFeatures([{ storageCategories: coreStorageCategories }]);

async function measureByteCounts() {
  const { categories } = await measureStorageUsage();
  return Object.fromEntries(categories.map(({ labelKey, byteCount }) => [labelKey, byteCount]));
}

test('clearing caches empties the page cache and no other category', async () => {
  await importBook(createEpub());
  const previousCounts = await measureByteCounts();
  await clearCaches();
  expect(previousCounts['settings.storage.pageCache']).toBeGreaterThan(0);
  expect(await measureByteCounts()).toEqual({ ...previousCounts, 'settings.storage.pageCache': 0 });
});

test('a section is rebuilt identically after the caches are cleared', async () => {
  const book = await importBook(createEpub());
  const readSection = () => getAdapter('files').readText(getBookPaths(book.id).getSection(0));
  const expectedSection = await readSection();
  await clearCaches();
  await restoreEpubSection(book, 0);
  expect(await readSection()).toBe(expectedSection);
});
