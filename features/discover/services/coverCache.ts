import pLimit from 'p-limit';

import { CACHE_ROOT, CACHE_VERSION_NAME } from '@/books/storageLayout';
import { getAdapter } from '@/services/device';
import { hasSignature } from '@/utils/bytes';
import { createSingleFlight } from '@/utils/singleFlight';

import type { CatalogueItem } from './catalogue';

const COVER_DIRECTORY = `${CACHE_ROOT}/${CACHE_VERSION_NAME}/catalogue-covers`;
const MAX_CONCURRENT_REQUESTS = 2;
const REQUEST_TIMEOUT_MS = 20_000;
/** JPEG and PNG. */
const IMAGE_SIGNATURES = ['\xff\xd8\xff', '\x89PNG'];

const limitConcurrency = pLimit(MAX_CONCURRENT_REQUESTS);
const runSingleFlight = createSingleFlight<void>();

async function downloadCover(url: string, path: string): Promise<void> {
  const files = getAdapter('files');
  if (await files.hasPath(path)) return;
  const destinationPath = `${path}.partial`;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const request = { url, destinationPath, headers: {}, signal: controller.signal, onProgress() {} };
    if ((await getAdapter('downloader').fetchFile(request)).status !== 200) return;
    const header = await files.readBytes(destinationPath, 0, 4);
    const isImage = IMAGE_SIGNATURES.some((signature) => hasSignature(header, signature));
    if (isImage) await files.movePath(destinationPath, path);
  } finally {
    clearTimeout(timer);
    await files.deletePath(destinationPath);
  }
}

/**
 * Returns the URI of the cached cover, downloading it first if needed, or null when there is none.
 * A request that is still queued when `signal` aborts is never sent.
 */
export async function loadCoverUri({ id, coverUrl }: CatalogueItem, signal: AbortSignal) {
  const files = getAdapter('files');
  const path = `${COVER_DIRECTORY}/${id}.jpg`;
  if (await files.hasPath(path)) return files.getUri(path);
  await limitConcurrency(async () => {
    if (signal.aborted || !(await getAdapter('network').isOnline())) return;
    await runSingleFlight(path, () => downloadCover(coverUrl, path));
  });
  return (await files.hasPath(path)) ? files.getUri(path) : null;
}
