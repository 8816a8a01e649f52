import type { LocalTransfer } from '@/services/device/nearby';

import { fetchToFile } from './downloader';

export const localTransfer: LocalTransfer = {
  fetchFile: ({ isWifiOnly, ...request }) =>
    fetchToFile({ ...request, headers: {}, onProgress() {} }, { wifiOnly: isWifiOnly }),
};
