export interface PickedFile {
  /** Accepted by `FileStore.copyFromUri`. */
  uri: string;
  name: string;
  size: number | null;
}

export interface FilePicker {
  /** Returns an empty array when the user cancels. */
  pickFiles(options: { multiple: boolean }): Promise<PickedFile[]>;
  /** Returns the files of a directory and of its subdirectories that are not hidden, or null when the user cancels. */
  pickDirectory(): Promise<PickedFile[] | null>;
  /** Frees the temporary copy or handle that the picker created for `file`. */
  releaseFile(file: PickedFile): Promise<void>;
}

export interface AppLifecycle {
  isForeground(): boolean;
  /** Returns a function that removes `listener`. */
  addListener(listener: (isForeground: boolean) => void): () => void;
}

export type HapticEffect = 'selection' | 'light' | 'medium' | 'success' | 'error';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. Use one `tag` per feature. */
  acquireLock(tag: string): () => void;
}

export interface Localization {
  /** Returns BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  /** Returns the current zone as an IANA name or a UTC offset such as `+05:30`. `Date` can lag behind it. */
  getTimeZone(): string;
}

export interface Random {
  createUuid(): string;
}

export interface BackButton {
  /** Only the most recently added handler is called. Returns a function that removes `handler`. */
  addHandler(handler: () => void): () => void;
}
