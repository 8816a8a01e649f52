import { create } from 'zustand';

import { MODELS_ROOT } from '@/books/storageLayout';
import { getAdapter } from '@/services/device';
import { DownloadError, startDownload } from '@/services/downloads';
import { sumBy } from '@/utils/arrays';
import { getErrorMessage, isStorageFullError } from '@/utils/codedError';

import type { ModelPack, Route } from './catalog';

export const PACKS_ROOT = `${MODELS_ROOT}/translation`;
/** The runtime repacks the weights, and a batch needs memory for its cache. */
const MEMORY_PER_MODEL_BYTE = 2;
/** An estimate of the share of its memory that a phone grants to the models of one app. */
const USABLE_MEMORY_FRACTION = 0.28;

/** The size on disk of each installed pack, by pack ID. */
export const useInstalledPacks = create<Record<string, number | undefined>>(() => ({}));

export function getPackDirectory(packId: string): string {
  return `${PACKS_ROOT}/${packId}`;
}

export function getPackDownloadId(packId: string): string {
  return `translation-${packId}`;
}

export async function loadInstalledPacks(): Promise<void> {
  const files = getAdapter('files');
  const sizes: Record<string, number> = {};
  for (const { name } of await files.listDirectory(PACKS_ROOT)) {
    sizes[name] = await files.getSize(getPackDirectory(name));
  }
  useInstalledPacks.setState(sizes, true);
}

async function installPack({ id, pairs }: ModelPack, downloadDirectory: string): Promise<void> {
  const { convertArchive } = await import('../engine/convertArchive');
  const outputDirectory = `${downloadDirectory}/model`;
  try {
    await convertArchive(
      `${downloadDirectory}/model.zip`,
      outputDirectory,
      pairs.flatMap(({ targetToken }) => targetToken ?? []),
    );
  } catch (error) {
    throw isStorageFullError(error) ? error : new DownloadError('corrupt', getErrorMessage(error));
  }
  await getAdapter('files').movePath(outputDirectory, getPackDirectory(id));
  await loadInstalledPacks();
}

/** Resolves with whether `pack` was installed. */
export function downloadPack(pack: ModelPack): Promise<boolean> {
  return startDownload({
    id: getPackDownloadId(pack.id),
    files: [{ url: pack.url, name: 'model.zip' }],
    sizeBytes: pack.maxSizeBytes,
    installFiles: (directory) => installPack(pack, directory),
  });
}

export function isMemoryLow(route: Route): boolean {
  const totalBytes = getAdapter('hardware').getTotalMemoryBytes();
  const requiredBytes = sumBy(route, ({ pack }) => pack.maxSizeBytes) * MEMORY_PER_MODEL_BYTE;
  return totalBytes !== null && totalBytes * USABLE_MEMORY_FRACTION < requiredBytes;
}
