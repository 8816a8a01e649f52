import { bytesToHex } from '@noble/hashes/utils.js';
import { createSHA256 } from 'hash-wasm';
import { toUint8Array } from 'js-base64';

import type { FileStore } from '@/services/device/files';
import { sumBy } from '@/utils/arrays';
import { getBaseName, getParentPath } from '@/utils/paths';

import { getFileUrl } from '../fileUrls';
import { findHandle, getDirectoryHandle, getFileHandle, openFile } from './opfs';

/** Web Crypto hashes at the speed of a phone's native call, but cannot stream. */
const MAX_NATIVE_DIGEST_BYTES = 32 * 1024 * 1024;

/** Unless its file handle stays referenced, `createSyncAccessHandle` can stay pending forever in Chromium. */
const pendingFileHandles = new Set<FileSystemFileHandle>();

async function openAccessHandle(path: string) {
  const fileHandle = await getFileHandle(path, true);
  pendingFileHandles.add(fileHandle);
  return fileHandle.createSyncAccessHandle().finally(() => pendingFileHandles.delete(fileHandle));
}

async function writeChunks(
  path: string,
  chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
  append = false,
): Promise<void> {
  const handle = await openAccessHandle(path);
  try {
    let offset = handle.getSize();
    if (!append && offset > 0) {
      handle.truncate(0);
      offset = 0;
    }
    for await (const chunk of chunks) offset += handle.write(chunk, { at: offset });
  } finally {
    handle.close();
  }
}

export const opfsFileStore: FileStore = {
  getUri: getFileUrl,
  hasPath: async (path) => (await findHandle(path)) !== null,
  async getSize(path) {
    const handle = await findHandle(path);
    if (handle?.kind === 'file') return (await handle.getFile()).size;
    const entries = await opfsFileStore.listDirectory(path);
    return sumBy(
      await Promise.all(entries.map(({ name }) => opfsFileStore.getSize(`${path}/${name}`))),
      (size) => size,
    );
  },
  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  async listDirectory(path) {
    const directory = await getDirectoryHandle(path).catch(() => null);
    return Array.fromAsync(directory?.values() ?? [], ({ name, kind }) => ({
      name,
      isDirectory: kind === 'directory',
    }));
  },
  readText: async (path) => (await openFile(path)).text(),
  readBytes: async (path, offset, length) =>
    new Uint8Array(await (await openFile(path)).slice(offset, offset + length).arrayBuffer()),
  writeFile(path, content, { encoding, append } = {}) {
    if (typeof content !== 'string') return writeChunks(path, [content], append);
    return writeChunks(
      path,
      [encoding === 'base64' ? toUint8Array(content) : new TextEncoder().encode(content)],
      append,
    );
  },
  copyFile: async (sourcePath, destinationPath) =>
    writeChunks(destinationPath, (await openFile(sourcePath)).stream()),
  copyRange: async (sourcePath, destinationPath, offset, length) =>
    writeChunks(destinationPath, (await openFile(sourcePath)).slice(offset, offset + length).stream()),
  async copyFromUri(sourceUri, destinationPath) {
    const response = await fetch(sourceUri);
    if (!response.ok) throw new Error(`Reading ${sourceUri} returned status ${response.status}`);
    await writeChunks(destinationPath, response.body ?? []);
  },
  async movePath(sourcePath, destinationPath) {
    const handle = await findHandle(sourcePath);
    if (!handle) throw new Error(`sourcePath "${sourcePath}" does not exist`);
    if (handle.kind === 'file') {
      return handle.move(
        await getDirectoryHandle(getParentPath(destinationPath), true),
        getBaseName(destinationPath),
      );
    }
    // Chromium cannot move a directory, so its entries are moved individually.
    const destination = await getDirectoryHandle(destinationPath, true);
    const entries = await Array.fromAsync(handle.values());
    await Promise.all(
      entries.map((entry) =>
        entry.kind === 'file'
          ? entry.move(destination, entry.name)
          : opfsFileStore.movePath(`${sourcePath}/${entry.name}`, `${destinationPath}/${entry.name}`),
      ),
    );
    await opfsFileStore.deletePath(sourcePath);
  },
  async deletePath(path) {
    try {
      await (
        await getDirectoryHandle(getParentPath(path))
      ).removeEntry(getBaseName(path), { recursive: true });
    } catch (error) {
      if (!(error instanceof DOMException && error.name === 'NotFoundError')) throw error;
    }
  },
  async hashFile(path) {
    const file = await openFile(path);
    if (file.size <= MAX_NATIVE_DIGEST_BYTES)
      return bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', await file.arrayBuffer())));
    const hasher = await createSHA256();
    for await (const chunk of file.stream()) hasher.update(chunk);
    return hasher.digest('hex');
  },
};
