export interface ShareOptions {
  mimeType: string;
  /** The title of the share sheet, where the system shows one. */
  title: string;
}

export interface Sharing {
  /**
   * Offers the file at the FileStore `path` to other apps under its own name. It resolves whether the
   * user shares or cancels, because the system does not tell the two apart.
   */
  shareFile(path: string, options: ShareOptions): Promise<void>;
  /** Copies the file at `path` to a location that the user picks. Returns false when the user cancels. */
  saveFile(path: string, mimeType: string): Promise<boolean>;
}
