import blobUtil, { type ReactNativeBlobUtilConfig } from 'react-native-blob-util';

import { DOWNLOAD_HEADERS } from '@/constants/http';
import type { Downloader, FileRequest } from '@/services/device/network';
import { getParentPath } from '@/utils/paths';

import { ensureDirectory, getAbsolutePath } from './storagePaths';

const PROGRESS_INTERVAL_MS = 200;

export async function fetchToFile(request: FileRequest, config?: ReactNativeBlobUtilConfig) {
  const { url, destinationPath, headers, signal, onProgress } = request;
  await ensureDirectory(getParentPath(destinationPath));
  if (signal.aborted) throw new Error(`Request for ${url} was aborted`);
  const task = blobUtil
    .config({ ...config, path: getAbsolutePath(destinationPath), overwrite: true })
    .fetch('GET', url, { ...DOWNLOAD_HEADERS, ...headers });
  task.progress({ interval: PROGRESS_INTERVAL_MS }, (receivedBytes) => onProgress(Number(receivedBytes)));
  const cancelTask = () => task.cancel();
  signal.addEventListener('abort', cancelTask);
  try {
    return (await task).info();
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
}

/** Android allows the whole app cleartext traffic, which only the local transfer may use. */
function assertHttps(url: string): void {
  if (!url.startsWith('https://')) throw new Error(`url "${url}" is not HTTPS`);
}

export const downloader: Downloader = {
  async fetchFile(request) {
    assertHttps(request.url);
    const { status, headers, redirects = [] } = await fetchToFile(request);
    redirects.forEach(assertHttps);
    const headerEntries = Object.entries<string>(headers);
    return {
      status,
      headers: Object.fromEntries(headerEntries.map(([name, value]) => [name.toLowerCase(), value])),
    };
  },
  async appendFile(sourcePath, destinationPath) {
    await blobUtil.fs.appendFile(getAbsolutePath(destinationPath), getAbsolutePath(sourcePath), 'uri');
  },
};
