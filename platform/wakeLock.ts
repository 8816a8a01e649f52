import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '@/services/device/system';

let nextLockId = 0;

export const wakeLock: WakeLock = {
  acquireLock(tag) {
    // A unique tag prevents a late release from cancelling the next lock of the same feature.
    const uniqueTag = `${tag}-${nextLockId++}`;
    // Both calls reject when the app has no visible window, in which case no lock is needed.
    const activation = activateKeepAwakeAsync(uniqueTag).catch(() => undefined);
    return () => void activation.then(() => deactivateKeepAwake(uniqueTag)).catch(() => undefined);
  },
};
