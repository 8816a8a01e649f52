import { errorCodes, isErrorWithCode, saveDocuments } from '@react-native-documents/picker';

import type { CloudBackup } from '@/services/device/backup';
import { getBaseName } from '@/utils/paths';

import { filePicker } from './filePicker';
import { getStorageUri } from './storagePaths';

/** Reaches the user's drive through the system file sheet. */
export const cloudBackup: CloudBackup = {
  async uploadBackup(path) {
    try {
      // Without `copy`, iOS moves the file.
      const [result] = await saveDocuments({
        sourceUris: [getStorageUri(path)],
        fileName: getBaseName(path),
        mimeType: 'application/zip',
        copy: true,
      });
      if (result.error) throw new Error(`saveDocuments failed: ${result.error}`);
      return true;
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return false;
      throw error;
    }
  },
  downloadBackup: async () => (await filePicker.pickFiles({ multiple: false }))[0] ?? null,
};
