export interface Brightness {
  /** Sets the screen brightness to `level`, from 0 to 1. Null restores the system brightness. */
  setOverride(level: number | null): Promise<void>;
}

export type VolumeKey = 'up' | 'down';

export interface VolumeKeys {
  /** Sends key presses to `listener`, instead of changing the volume, until the returned function is called. */
  captureKeys(listener: (key: VolumeKey) => void): () => void;
}

export interface ScreenReader {
  /** Calls `listener` with the current state and with each change. Returns a function that removes it. */
  observeState(listener: (isEnabled: boolean) => void): () => void;
  announceMessage(message: string): void;
}
