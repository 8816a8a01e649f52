import { shareAsync } from 'expo-sharing';

import type { Sharing } from '@/services/device/sharing';

import { getStorageUri } from './storagePaths';

export const sharing: Sharing = {
  shareFile: (path, { mimeType, title }) => shareAsync(getStorageUri(path), { mimeType, dialogTitle: title }),
};
