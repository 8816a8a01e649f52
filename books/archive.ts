export interface ArchiveEntry {
  path: string;
  /** Uncompressed size in bytes. */
  size: number;
  isEncrypted: boolean;
}

/** Read access to the files of a ZIP archive. */
export interface ArchiveReader {
  entries: readonly ArchiveEntry[];
  readEntry(path: string): Promise<Uint8Array>;
}
