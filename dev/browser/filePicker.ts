import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '@/services/device/system';

export const filePicker: FilePicker = {
  async pickFiles({ multiple }) {
    const { assets } = await getDocumentAsync({ multiple, base64: false });
    return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, size: size ?? null }));
  },
  releaseFile: async ({ uri }) => URL.revokeObjectURL(uri),
};
