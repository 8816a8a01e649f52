import type { ArchiveEntry } from '@/books/archive';

/** Streaming ZIP operations on paths of the FileStore. */
export interface Archives {
  /** Lists file entries, without directories. Rejects when the central directory is unreadable. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  /** Extracts `entryPaths`, or every entry when omitted. Rejects paths that escape `outputDirectory`. */
  extractEntries(archivePath: string, outputDirectory: string, entryPaths?: string[]): Promise<void>;
}
