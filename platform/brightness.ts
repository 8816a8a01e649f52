import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import type { Brightness } from '@/services/device/readerHardware';

const enqueueTask = pLimit(1);
let savedSystemLevel: number | null = null;

/** Android overrides the brightness of the app's window only. */
function setWindowBrightness(level: number | null): Promise<void> {
  return level === null ? restoreSystemBrightnessAsync() : setBrightnessAsync(level);
}

/** iOS changes the system brightness itself, so the earlier level is saved and restored. */
async function setScreenBrightness(level: number | null): Promise<void> {
  if (level !== null) {
    savedSystemLevel ??= await getBrightnessAsync();
    await setBrightnessAsync(level);
  } else if (savedSystemLevel !== null) {
    await setBrightnessAsync(savedSystemLevel);
    savedSystemLevel = null;
  }
}

export const brightness: Brightness = {
  setOverride: (level) =>
    enqueueTask(Platform.OS === 'android' ? setWindowBrightness : setScreenBrightness, level),
};
