// The native module of expo-file-system. As on a phone, no write creates a missing parent directory.
import fs from 'node:fs';
import path from 'node:path';

import { cacheDirectory, convertPathToUri, convertUriToPath, documentDirectory } from './sandbox';

const readStats = (absolutePath) => fs.statSync(absolutePath, { throwIfNoEntry: false });

class FileSystemPath {
  constructor(uri) {
    this.uri = uri;
  }

  get absolutePath() {
    return path.resolve(convertUriToPath(this.uri));
  }

  validatePath() {}

  delete() {
    fs.rmSync(this.absolutePath, { recursive: true });
  }

  async copy(destination, options) {
    fs.copyFileSync(this.absolutePath, this.resolveTarget(destination, options));
  }

  async move(destination, options) {
    fs.renameSync(this.absolutePath, this.resolveTarget(destination, options));
  }

  resolveTarget({ absolutePath }, { overwrite = false } = {}) {
    const targetPath = readStats(absolutePath)?.isDirectory()
      ? path.join(absolutePath, path.basename(this.absolutePath))
      : absolutePath;
    if (!overwrite && fs.existsSync(targetPath)) throw new Error('Destination already exists');
    return targetPath;
  }
}

class FileSystemFile extends FileSystemPath {
  get exists() {
    return readStats(this.absolutePath)?.isFile() ?? false;
  }

  get size() {
    return readStats(this.absolutePath)?.size ?? null;
  }

  async text() {
    return fs.readFileSync(this.absolutePath, 'utf8');
  }

  async write(content, { encoding, append } = {}) {
    fs.writeFileSync(this.absolutePath, content, { encoding, flag: append ? 'a' : 'w' });
  }

  open(mode) {
    const descriptor = fs.openSync(this.absolutePath, mode);
    return {
      offset: 0,
      async readBytes(length) {
        const bytes = new Uint8Array(length);
        const byteCount = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += byteCount;
        return bytes.slice(0, byteCount);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

class FileSystemDirectory extends FileSystemPath {
  constructor(uri) {
    super(uri.endsWith('/') ? uri : `${uri}/`);
  }

  get exists() {
    return readStats(this.absolutePath)?.isDirectory() ?? false;
  }

  get size() {
    return fs
      .readdirSync(this.absolutePath, { recursive: true })
      .map((relativePath) => readStats(path.join(this.absolutePath, relativePath)))
      .reduce((totalSize, stats) => totalSize + (stats.isFile() ? stats.size : 0), 0);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('Directory already exists');
    if (!this.exists) fs.mkdirSync(this.absolutePath, { recursive: intermediates });
  }

  listAsRecords() {
    return fs.readdirSync(this.absolutePath, { withFileTypes: true }).map((entry) => ({
      uri: convertPathToUri(path.join(this.absolutePath, entry.name)),
      isDirectory: entry.isDirectory(),
    }));
  }
}

export const fileSystemModule = {
  FileSystemFile,
  FileSystemDirectory,
  documentDirectory: convertPathToUri(documentDirectory),
  cacheDirectory: convertPathToUri(cacheDirectory),
  availableDiskSpace: 8_000_000_000,
  pickDirectoryAsync: jest.fn(),
  info(uri) {
    const stats = readStats(convertUriToPath(uri));
    return { exists: stats !== undefined, isDirectory: stats?.isDirectory() ?? null };
  },
};
