import type { Brightness, ScreenReader, VolumeKey, VolumeKeys } from '@/services/device/readerHardware';

/** A phone screen is still legible at its lowest brightness. */
const MIN_FILTER_LEVEL = 0.4;
const VOLUME_KEYS_BY_NAME: Record<string, VolumeKey> = { AudioVolumeUp: 'up', AudioVolumeDown: 'down' };

export const brightness: Brightness = {
  async setOverride(level) {
    document.documentElement.style.filter =
      level === null ? '' : `brightness(${MIN_FILTER_LEVEL + level * (1 - MIN_FILTER_LEVEL)})`;
  },
};

/** A browser does not reveal whether a screen reader is running. */
export const screenReader: ScreenReader = {
  observeState(listener) {
    listener(false);
    return () => undefined;
  },
  announceMessage: () => undefined,
};

function listWindows(root: Window): Window[] {
  return [root, ...Array.from(root.frames).flatMap(listWindows)];
}

/** Listens in every frame, because a key event reaches only the focused one. */
export const volumeKeys: VolumeKeys = {
  captureKeys(listener) {
    const controller = new AbortController();
    function handleKeyDown(event: KeyboardEvent): void {
      const key = VOLUME_KEYS_BY_NAME[event.key];
      if (key && !event.repeat) listener(key);
    }
    for (const frame of listWindows(window))
      frame.addEventListener('keydown', handleKeyDown, { signal: controller.signal });
    return () => controller.abort();
  },
};
