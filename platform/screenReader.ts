import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '@/services/device/readerHardware';
import { logError } from '@/utils/logging';

export const screenReader: ScreenReader = {
  observeState(listener) {
    AccessibilityInfo.isScreenReaderEnabled().then(listener, (error: unknown) =>
      logError('isScreenReaderEnabled', error),
    );
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    return () => subscription.remove();
  },
  announceMessage: (message) => AccessibilityInfo.announceForAccessibility(message),
};
