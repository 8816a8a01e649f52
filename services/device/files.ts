export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
}

/**
 * The app's private storage. Every `path` is relative to the storage root and is not percent-encoded.
 * A method that writes creates missing parent directories and replaces an existing file.
 */
export interface FileStore {
  /** Returns the URI at which image views and WebViews read `path`. For `''` it ends with a slash. */
  getUri(path: string): string;
  hasPath(path: string): Promise<boolean>;
  /** Returns the byte size of a file, the recursive byte size of a directory, or 0 for a missing path. */
  getSize(path: string): Promise<number>;
  getFreeBytes(): Promise<number>;
  /** Returns an empty array when the directory does not exist. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  readText(path: string): Promise<string>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  writeFile(path: string, content: string | Uint8Array, options?: WriteOptions): Promise<void>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Copies `length` bytes at `offset` to a new file without passing them through JavaScript. */
  copyRange(sourcePath: string, destinationPath: string, offset: number, length: number): Promise<void>;
  /** Streams a file from outside the storage root, such as a picked file or a bundled asset. */
  copyFromUri(sourceUri: string, destinationPath: string): Promise<void>;
  /** Renames a file or a directory. A destination directory must not exist. */
  movePath(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Returns the SHA-256 digest in lower-case hexadecimal. */
  hashFile(path: string): Promise<string>;
}

export interface WriteOptions {
  /** How string content is converted to bytes. Defaults to `utf8`. */
  encoding?: 'utf8' | 'base64';
  append?: boolean;
}
