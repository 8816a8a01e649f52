import type { Sharing } from '@/services/device/sharing';
import { getBaseName } from '@/utils/paths';

import { getFileUrl } from './fileUrls';

/** Downloads the file. A download request bypasses the service worker, so it goes through a blob URL. */
export const sharing: Sharing = {
  async shareFile(path) {
    const response = await fetch(getFileUrl(path));
    if (!response.ok) throw new Error(`Cannot read ${path}: status ${response.status}`);
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), { href, download: getBaseName(path) }).click();
    URL.revokeObjectURL(href);
  },
  async saveFile(path, mimeType) {
    await sharing.shareFile(path, { mimeType, title: '' });
    return true;
  },
};
