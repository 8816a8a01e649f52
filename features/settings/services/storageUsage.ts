import { BOOKS_ROOT, PREPARED_ROOT, RUNTIME_ROOT, UNPACKED_ROOT } from '@/books/storageLayout';
import { clearUnpackedCache } from '@/services/content/preparationQueue';
import { getDatabase } from '@/services/database';
import { getAdapter } from '@/services/device';
import { listContributions } from '@/services/features';
import type { StorageCategoryDefinition } from '@/services/library/extensionPoints';

export interface StorageUsage {
  /** Largest first. */
  categories: (StorageCategoryDefinition & { byteCount: number })[];
  freeByteCount: number;
}

async function getDatabaseSize(): Promise<number> {
  const [row] = await getDatabase().queryRows<{ byteCount: number }>(
    'SELECT page_count * page_size AS byteCount FROM pragma_page_count(), pragma_page_size()',
  );
  return row?.byteCount ?? 0;
}

function getDirectorySize(path: string): Promise<number> {
  return getAdapter('files').getSize(path);
}

export const coreStorageCategories: StorageCategoryDefinition[] = [
  { labelKey: 'settings.storage.books', getByteCount: () => getDirectorySize(BOOKS_ROOT) },
  { labelKey: 'settings.storage.database', getByteCount: getDatabaseSize },
  { labelKey: 'settings.storage.bookText', getByteCount: () => getDirectorySize(PREPARED_ROOT) },
  { labelKey: 'settings.storage.runtime', getByteCount: () => getDirectorySize(RUNTIME_ROOT) },
  {
    labelKey: 'settings.storage.pageCache',
    getByteCount: () => getDirectorySize(UNPACKED_ROOT),
    clearCache: clearUnpackedCache,
  },
];

export async function measureStorageUsage(): Promise<StorageUsage> {
  const categories = await Promise.all(
    listContributions('storageCategories').map(async (category) => ({
      ...category,
      byteCount: await category.getByteCount(),
    })),
  );
  categories.sort((first, second) => second.byteCount - first.byteCount);
  return { categories, freeByteCount: await getAdapter('files').getFreeBytes() };
}

export async function clearCaches(): Promise<void> {
  for (const { clearCache } of listContributions('storageCategories')) await clearCache?.();
}
