import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePicker, PickedFile } from '@/services/device/system';

import { describeExternalFile } from './externalFiles';

/** The codes on Android and on iOS. */
const CANCELLATION_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** Returns null when the user cancels. */
function pickSystemDirectory(): Promise<Directory | null> {
  return Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (CANCELLATION_CODES.includes(error.code)) return null;
    throw error;
  });
}

async function listFilesRecursively(directory: Directory): Promise<PickedFile[]> {
  const files: PickedFile[][] = [];
  for (const entry of directory.list()) {
    if (entry instanceof File) files.push([await describeExternalFile(entry.uri)]);
    else if (!entry.name.startsWith('.')) files.push(await listFilesRecursively(entry));
  }
  return files.flat();
}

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
  async pickDirectory() {
    const directory = await pickSystemDirectory();
    return directory && listFilesRecursively(directory);
  },
  async releaseFile({ uri }) {
    // iOS copies a file that is opened with the app to Inbox. Any other URI is the user's original.
    const copyDirectories = [Paths.cache, new Directory(Paths.document, 'Inbox')];
    // iOS reports its container both with and without the `/private` prefix.
    const removePrivatePrefix = (fileUri: string) => fileUri.replace('file:///private/', 'file:///');
    const isCopy = copyDirectories.some((directory) =>
      removePrivatePrefix(uri).startsWith(removePrivatePrefix(directory.uri)),
    );
    if (!isCopy || decodeURIComponent(uri).includes('/../')) return;
    const copy = new File(uri);
    if (copy.exists) copy.delete();
  },
};
