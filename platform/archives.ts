import { listContents, unzip } from 'react-native-zip-archive';

import type { ArchiveEntry } from '@/books/archive';
import type { Archives } from '@/services/device/archives';

import { ensureDirectory, getAbsolutePath } from './storagePaths';

async function listEntries(archivePath: string): Promise<ArchiveEntry[]> {
  const entries = await listContents(getAbsolutePath(archivePath));
  return entries
    .filter(({ isDirectory }) => !isDirectory)
    .map(({ path, size, isEncrypted }) => ({ path, size, isEncrypted }));
}

async function hasAnyEntry(archivePath: string, entryPaths: string[]): Promise<boolean> {
  const requestedPaths = new Set(entryPaths);
  return (await listEntries(archivePath)).some(({ path }) => requestedPaths.has(path));
}

export const archives: Archives = {
  listEntries,
  async extractEntries(archivePath, outputDirectory, entryPaths) {
    // The library rejects a selection that matches no entry.
    if (entryPaths && !(await hasAnyEntry(archivePath, entryPaths))) return;
    await ensureDirectory(outputDirectory);
    await unzip(getAbsolutePath(archivePath), getAbsolutePath(outputDirectory), { entries: entryPaths });
  },
};
