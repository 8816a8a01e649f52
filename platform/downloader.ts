import blobUtil, { type ReactNativeBlobUtilConfig } from 'react-native-blob-util';

import { DOWNLOAD_HEADERS } from '@/constants/http';
import type { Downloader, FileRequest, FileResponse } from '@/services/device/network';
import { getParentPath } from '@/utils/paths';

import { ensureDirectory, getAbsolutePath } from './storagePaths';

const PROGRESS_INTERVAL_MS = 200;
const MAX_REDIRECT_COUNT = 10;
const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);

/** Sends exactly one GET request. A redirect is returned, not followed. */
export async function fetchToFile(
  { url, destinationPath, headers, signal, onProgress }: FileRequest,
  config?: ReactNativeBlobUtilConfig,
): Promise<FileResponse> {
  await ensureDirectory(getParentPath(destinationPath));
  if (signal.aborted) throw new Error(`Request for ${url} was aborted`);
  const task = blobUtil
    .config({ ...config, path: getAbsolutePath(destinationPath), overwrite: true, followRedirect: false })
    .fetch('GET', url, { ...DOWNLOAD_HEADERS, ...headers });
  task.progress({ interval: PROGRESS_INTERVAL_MS }, (receivedBytes, bodyBytes) =>
    onProgress(Number(receivedBytes), Number(bodyBytes) > 0 ? Number(bodyBytes) : undefined),
  );
  const cancelTask = () => task.cancel();
  signal.addEventListener('abort', cancelTask);
  try {
    const response = (await task).info();
    const headerEntries = Object.entries<string>(response.headers ?? {});
    return {
      status: response.status,
      headers: Object.fromEntries(headerEntries.map(([name, value]) => [name.toLowerCase(), value])),
    };
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
}

/** Android allows the whole app cleartext traffic, which only the local transfer may use. */
function assertHttps(url: string): void {
  if (!url.startsWith('https://')) throw new Error(`url "${url}" is not HTTPS`);
}

export const downloader: Downloader = {
  // The library would follow a redirect to any scheme, so each URL is checked here before it is requested.
  async fetchFile(request) {
    let { url } = request;
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
      assertHttps(url);
      const response = await fetchToFile({ ...request, url });
      const { location } = response.headers;
      if (!REDIRECT_STATUSES.has(response.status) || !location) return response;
      url = new URL(location, url).href;
    }
    throw new Error(`url "${request.url}" has more than ${MAX_REDIRECT_COUNT} redirects`);
  },
  async appendFile(sourcePath, destinationPath) {
    await blobUtil.fs.appendFile(getAbsolutePath(destinationPath), getAbsolutePath(sourcePath), 'uri');
  },
};
