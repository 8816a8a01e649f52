import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileStore } from '@/services/device/files';
import { sumBy } from '@/utils/arrays';

const HASH_BUFFER_BYTES = 1024 * 1024;

export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (relativePath: string) => path.join(rootDirectory, '/', relativePath);
  const readRange = (relativePath: string, offset: number, length: number) =>
    createReadStream(resolvePath(relativePath), { start: offset, end: offset + length - 1 });

  async function prepareDestination(relativePath: string): Promise<string> {
    await fs.mkdir(path.dirname(resolvePath(relativePath)), { recursive: true });
    return resolvePath(relativePath);
  }

  const fileStore: FileStore = {
    getUri: (relativePath) => pathToFileURL(resolvePath(relativePath)).href,
    hasPath: async (relativePath) => existsSync(resolvePath(relativePath)),
    async getSize(relativePath) {
      const stats = await fs.stat(resolvePath(relativePath)).catch(() => null);
      if (stats?.isFile()) return stats.size;
      const entries = await fileStore.listDirectory(relativePath);
      return sumBy(
        await Promise.all(entries.map(({ name }) => fileStore.getSize(`${relativePath}/${name}`))),
        (size) => size,
      );
    },
    async getFreeBytes() {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
    async listDirectory(relativePath) {
      if (!existsSync(resolvePath(relativePath))) return [];
      const entries = await fs.readdir(resolvePath(relativePath), { withFileTypes: true });
      return entries.map((entry) => ({ name: entry.name, isDirectory: entry.isDirectory() }));
    },
    readText: (relativePath) => fs.readFile(resolvePath(relativePath), 'utf8'),
    async readBytes(relativePath, offset, length) {
      const handle = await fs.open(resolvePath(relativePath));
      try {
        const { size } = await handle.stat();
        const bytes = new Uint8Array(Math.max(Math.min(length, size - offset), 0));
        await handle.read(bytes, 0, bytes.length, offset);
        return bytes;
      } finally {
        await handle.close();
      }
    },
    writeFile: async (relativePath, content, { encoding, append } = {}) =>
      fs.writeFile(await prepareDestination(relativePath), content, { encoding, flag: append ? 'a' : 'w' }),
    copyFile: async (sourcePath, destinationPath) =>
      fs.copyFile(resolvePath(sourcePath), await prepareDestination(destinationPath)),
    async copyRange(sourcePath, destinationPath, offset, length) {
      const destination = createWriteStream(await prepareDestination(destinationPath));
      await pipeline(readRange(sourcePath, offset, length), destination);
    },
    copyFromUri: async (sourceUri, destinationPath) =>
      fs.copyFile(fileURLToPath(sourceUri), await prepareDestination(destinationPath)),
    movePath: async (sourcePath, destinationPath) =>
      fs.rename(resolvePath(sourcePath), await prepareDestination(destinationPath)),
    deletePath: (relativePath) => fs.rm(resolvePath(relativePath), { recursive: true, force: true }),
    async hashFile(relativePath) {
      const hash = createHash('sha256');
      await pipeline(createReadStream(resolvePath(relativePath), { highWaterMark: HASH_BUFFER_BYTES }), hash);
      return hash.digest('hex');
    },
  };
  return fileStore;
}
