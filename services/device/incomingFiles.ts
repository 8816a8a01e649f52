import type { PickedFile } from './system';

export interface IncomingFileListener {
  /** The user chose "Open with" on `file`. */
  onOpen(file: PickedFile): void;
  onShare(files: PickedFile[]): void;
}

/** Files that other apps hand over. `FilePicker.releaseFile` frees them. */
export interface IncomingFiles {
  /** Also reports the files that launched the app. Returns a function that removes `listener`. */
  addListener(listener: IncomingFileListener): () => void;
}
