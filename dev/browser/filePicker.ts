import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker, PickedFile } from '@/services/device/system';

export function describeBrowserFile(file: File): PickedFile {
  return { uri: URL.createObjectURL(file), name: file.name, size: file.size };
}

export const filePicker: FilePicker = {
  async pickFiles({ multiple }) {
    const { assets } = await getDocumentAsync({ multiple, base64: false });
    return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, size: size ?? null }));
  },
  async pickDirectory() {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      webkitdirectory: true,
      hidden: true,
    });
    document.body.append(input);
    const event = await new Promise<Event>((resolve) => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    input.remove();
    if (event.type === 'cancel') return null;
    return [...(input.files ?? [])]
      .filter((file) => !file.webkitRelativePath.includes('/.'))
      .map(describeBrowserFile);
  },
  releaseFile: async ({ uri }) => URL.revokeObjectURL(uri),
};
