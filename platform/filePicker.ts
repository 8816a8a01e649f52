import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePicker } from '@/services/device/system';

export const filePicker: FilePicker = {
  async pickFiles({ multiple }) {
    const { assets } = await getDocumentAsync({
      // Several book formats have no dependable MIME type, so the format is detected from the content.
      type: '*/*',
      multiple,
      // Android would copy on its main thread, and one unreadable file would reject the whole selection.
      copyToCacheDirectory: Platform.OS === 'ios',
    });
    return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, size: size ?? null }));
  },
  async releaseFile({ uri }) {
    // Any other URI, such as `content://`, is the user's original.
    if (!uri.startsWith(Paths.cache.uri)) return;
    const cachedCopy = new File(uri);
    if (cachedCopy.exists) cachedCopy.delete();
  },
};
