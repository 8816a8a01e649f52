import { errorCodes, isErrorWithCode, saveDocuments } from '@react-native-documents/picker';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from '@/services/device/sharing';
import { getBaseName } from '@/utils/paths';

import { getStorageUri } from './storagePaths';

export const sharing: Sharing = {
  shareFile: (path, { mimeType, title }) => shareAsync(getStorageUri(path), { mimeType, dialogTitle: title }),
  async saveFile(path, mimeType) {
    try {
      // Without `copy`, iOS moves the file.
      const [result] = await saveDocuments({
        sourceUris: [getStorageUri(path)],
        fileName: getBaseName(path),
        mimeType,
        copy: true,
      });
      if (result.error) throw new Error(`saveDocuments failed: ${result.error}`);
      return true;
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return false;
      throw error;
    }
  },
};
