import { CodedError } from '@/utils/codedError';

export interface RemoteFile {
  url: string;
  /** The file's path inside the download's directory. */
  name: string;
  /** The exact size and the lower-case SHA-256 digest. Each is verified when given. */
  sizeBytes?: number;
  sha256?: string;
}

export interface DownloadRequest {
  /** Names a directory, so it contains only letters, digits, `_`, `.` and `-`. Prefix it with the feature. */
  id: string;
  files: readonly RemoteFile[];
  /** The total size, which may be an estimate. Without it, the size that the server reports is used. */
  sizeBytes?: number;
  /**
   * Moves or imports the verified files out of `directory`, which is deleted afterwards.
   * Throws a DownloadError with the code `corrupt` to reject their content.
   */
  installFiles(directory: string): Promise<void>;
}

export type DownloadFailure =
  'offline' | 'interrupted' | 'refused' | 'corrupt' | 'lowStorage' | 'installFailed';

export class DownloadError extends CodedError<DownloadFailure> {}

/** A download that has not started, has been installed or has been canceled has no state. */
export type DownloadState =
  | { status: 'downloading'; fraction: number }
  | { status: 'installing' }
  | { status: 'failed'; reason: DownloadFailure };
