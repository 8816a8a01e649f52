import type { ComponentRef } from 'react';
import type { View } from 'react-native';

export type CapturableView = ComponentRef<typeof View>;

export interface ViewCapture {
  /** Writes `view` to the FileStore `path` as a PNG. `size` is in pixels. */
  capturePng(view: CapturableView, size: { width: number; height: number }, path: string): Promise<void>;
}
