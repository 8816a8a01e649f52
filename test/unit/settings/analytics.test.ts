import { expect, test } from 'vitest';

import { createMemoryAnalytics } from '@/dev/shared/memoryAnalytics';
import { installAdapters } from '@/services/device';
import { saveCollection } from '@/services/library/collections';
import { saveSetting } from '@/services/settings';

import { setUpTemporaryLibrary } from '../../support/library';

setUpTemporaryLibrary();

async function recordCollectionEvents() {
  const analytics = createMemoryAnalytics();
  installAdapters({ analytics });
  await saveCollection({ kind: 'collection', name: 'Private name' });
  return [...analytics.eventCounts];
}

test('an event records only its name and count', async () => {
  expect(await recordCollectionEvents()).toEqual([['collection_created', 1]]);
});

test('opting out records nothing', async () => {
  await saveSetting('analyticsEnabled', false);
  expect(await recordCollectionEvents()).toEqual([]);
});
