import { createMemoryAnalytics } from '@/dev/shared/memoryAnalytics';
import { haptics } from '@/platform/haptics';
import { lifecycle } from '@/platform/lifecycle';
import { localization } from '@/platform/localization';
import { random } from '@/platform/random';
import { wakeLock } from '@/platform/wakeLock';
import type { Device } from '@/services/device';

import { createBackButton } from './backButton';
import { filePicker } from './filePicker';
import { IframeWebView } from './IframeWebView';
import { createStorageAdapters } from './storage';

export function createBrowserDevice(): Device {
  return {
    ...createStorageAdapters(),
    analytics: createMemoryAnalytics(),
    backButton: createBackButton(),
    filePicker,
    haptics,
    lifecycle,
    localization,
    NativePdfView: null,
    random,
    wakeLock,
    WebView: IframeWebView,
  };
}
