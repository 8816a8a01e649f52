import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import blobUtil from 'react-native-blob-util';

import { DERIVED_DATA_ROOTS } from '@/books/storageLayout';
import { encodePath } from '@/utils/paths';

/** A subdirectory, so that the databases in the document directory are outside what an iOS WebView may read. */
const ROOT_URI = new Directory(Paths.document, 'storage').uri;

/** `Paths.join` leaves `[`, `]` and `|` unencoded, and Android's URI parser rejects them. */
export function getStorageUri(path: string): string {
  return ROOT_URI + encodePath(path);
}

/** Returns the absolute path for libraries that do not percent-decode a `file://` URI. */
export function getAbsolutePath(path: string): string {
  return decodeURIComponent(ROOT_URI.replace('file://', '')) + path;
}

/** Creates the directory `path` and its missing parents. */
export async function ensureDirectory(path: string): Promise<void> {
  const directory = new Directory(getStorageUri(path));
  if (directory.exists) return;
  directory.create({ intermediates: true, idempotent: true });
  // The exclusion is an attribute of the directory, so it is lost whenever the directory is recreated.
  const [rootName = ''] = path.split('/');
  if (Platform.OS === 'ios' && DERIVED_DATA_ROOTS.includes(rootName)) {
    // The library prepends the scheme and parses the result as a URL.
    await blobUtil.ios.excludeFromBackupKey(getStorageUri(rootName).replace('file://', ''));
  }
}
