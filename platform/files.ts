import { Directory, File, FileMode, Paths } from 'expo-file-system';
import blobUtil from 'react-native-blob-util';

import type { FileStore } from '@/services/device/files';
import { getParentPath } from '@/utils/paths';

import { ensureDirectory, getAbsolutePath, getStorageUri } from './storagePaths';

function getFile(path: string): File {
  return new File(getStorageUri(path));
}

function getDirectory(path: string): Directory {
  return new Directory(getStorageUri(path));
}

function findEntry(path: string): File | Directory | null {
  const { exists, isDirectory } = Paths.info(getStorageUri(path));
  if (!exists) return null;
  return isDirectory ? getDirectory(path) : getFile(path);
}

async function copyFromUri(sourceUri: string, destinationPath: string): Promise<void> {
  await ensureDirectory(getParentPath(destinationPath));
  await new File(sourceUri).copy(getFile(destinationPath), { overwrite: true });
}

export const files: FileStore = {
  getUri: getStorageUri,
  hasPath: async (path) => Paths.info(getStorageUri(path)).exists,
  getSize: async (path) => findEntry(path)?.size ?? 0,
  getFreeBytes: async () => Paths.availableDiskSpace,
  async listDirectory(path) {
    const directory = getDirectory(path);
    if (!directory.exists) return [];
    return directory.list().map((entry) => ({ name: entry.name, isDirectory: entry instanceof Directory }));
  },
  readText: async (path) => getFile(path).text(),
  async readBytes(path, offset, length) {
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return await handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  async writeFile(path, content, { encoding = 'utf8', append = false } = {}) {
    await ensureDirectory(getParentPath(path));
    await getFile(path).write(content, { encoding, append });
  },
  copyFile: (sourcePath, destinationPath) => copyFromUri(getStorageUri(sourcePath), destinationPath),
  async copyRange(sourcePath, destinationPath, offset, length) {
    await ensureDirectory(getParentPath(destinationPath));
    const endOffset = offset + length;
    await blobUtil.fs.slice(getAbsolutePath(sourcePath), getAbsolutePath(destinationPath), offset, endOffset);
  },
  copyFromUri,
  async movePath(sourcePath, destinationPath) {
    const source = findEntry(sourcePath);
    if (!source) throw new Error(`sourcePath "${sourcePath}" does not exist`);
    await ensureDirectory(getParentPath(destinationPath));
    if (source instanceof File) return source.move(getFile(destinationPath), { overwrite: true });
    // The library would move the source into an existing directory instead of rejecting.
    if (findEntry(destinationPath)) throw new Error(`destinationPath "${destinationPath}" already exists`);
    await source.move(getDirectory(destinationPath));
  },
  deletePath: async (path) => findEntry(path)?.delete(),
  // On iOS, `File.digest` reads without an autorelease pool, so the whole file accumulates in memory.
  hashFile: (path) => blobUtil.fs.hash(getAbsolutePath(path), 'sha256'),
};
