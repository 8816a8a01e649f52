import { volumeKeysModule } from '@/modules/volume-keys';
import type { VolumeKeys } from '@/services/device/readerHardware';

/** Returns null on iOS, where App Review guideline 2.5.9 forbids another use of the volume keys. */
export function createVolumeKeys(): VolumeKeys | null {
  const nativeModule = volumeKeysModule;
  if (!nativeModule) return null;
  return {
    captureKeys(listener) {
      const subscription = nativeModule.addListener('onKeyPress', ({ key }) => listener(key));
      return () => subscription.remove();
    },
  };
}
