import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from '@/services/device/sharing';

import { pickSystemDirectory } from './filePicker';
import { getStorageUri } from './storagePaths';

export const sharing: Sharing = {
  shareFile: (path, { mimeType, title }) => shareAsync(getStorageUri(path), { mimeType, dialogTitle: title }),
  async saveFile(path, mimeType) {
    const directory = await pickSystemDirectory();
    if (!directory) return false;
    const source = new File(getStorageUri(path));
    await directory.createFile(source.name, mimeType).write(await source.bytes());
    return true;
  },
};
