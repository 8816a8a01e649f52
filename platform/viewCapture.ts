import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { getAdapter } from '@/services/device';
import type { ViewCapture } from '@/services/device/viewCapture';

export const viewCapture: ViewCapture = {
  async capturePng(view, { width, height }, path) {
    // The library takes the size in points on iOS, and in pixels elsewhere.
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const content = await captureRef(view, {
      format: 'png',
      result: 'base64',
      width: width / scale,
      height: height / scale,
    });
    await getAdapter('files').writeFile(path, content, { encoding: 'base64' });
  },
};
