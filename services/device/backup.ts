import type { PickedFile } from './system';

export interface ArchiveRequest {
  /** The content of each directory becomes the root of the archive. Every directory must exist. */
  sourceDirectories: string[];
  archivePath: string;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export interface ArchiveWriter {
  /** Streams an uncompressed ZIP. Rejects when `signal` aborts, and may leave a partial file. */
  writeArchive(request: ArchiveRequest): Promise<void>;
}

/** The user's own cloud drive. The time of the last upload is the `lastCloudBackupAt` setting. */
export interface CloudBackup {
  /** Resolves true only when the drive has confirmed the save, and false when the user cancels. */
  uploadBackup(path: string): Promise<boolean>;
  /** Returns null when the user cancels or the drive has no backup. */
  downloadBackup(): Promise<PickedFile | null>;
}
