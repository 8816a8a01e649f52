import blobUtil from 'react-native-blob-util';

import type { Downloader } from '@/services/device/network';
import { getParentPath } from '@/utils/paths';

import { ensureDirectory, getAbsolutePath } from './storagePaths';

const PROGRESS_INTERVAL_MS = 200;
/** Byte ranges refer to the encoded body, so transparent compression would corrupt a resumed file. */
const DEFAULT_HEADERS = { 'Accept-Encoding': 'identity', 'User-Agent': 'Leafkeep (ebook reader)' };

export const downloader: Downloader = {
  async fetchFile({ url, destinationPath, headers, signal, onProgress }) {
    await ensureDirectory(getParentPath(destinationPath));
    if (signal.aborted) throw new Error(`Request for ${url} was aborted`);
    const task = blobUtil
      .config({ path: getAbsolutePath(destinationPath), overwrite: true })
      .fetch('GET', url, { ...DEFAULT_HEADERS, ...headers });
    task.progress({ interval: PROGRESS_INTERVAL_MS }, (receivedBytes) => onProgress(Number(receivedBytes)));
    const cancelTask = () => task.cancel();
    signal.addEventListener('abort', cancelTask);
    try {
      const response = (await task).info();
      const headerEntries = Object.entries<string>(response.headers);
      return {
        status: response.status,
        headers: Object.fromEntries(headerEntries.map(([name, value]) => [name.toLowerCase(), value])),
      };
    } finally {
      signal.removeEventListener('abort', cancelTask);
    }
  },
  async appendFile(sourcePath, destinationPath) {
    await blobUtil.fs.appendFile(getAbsolutePath(destinationPath), getAbsolutePath(sourcePath), 'uri');
  },
};
