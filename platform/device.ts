import type { Device } from '@/services/device';

import { archives } from './archives';
import { backButton } from './backButton';
import { filePicker } from './filePicker';
import { files } from './files';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { localization } from './localization';
import { NativePdfView } from './NativePdfView';
import { random } from './random';
import { sqlite } from './sqlite';
import { wakeLock } from './wakeLock';
import { WebView } from './WebView';

export function createPhoneDevice(): Device {
  return {
    analytics: null,
    archives,
    backButton,
    filePicker,
    files,
    haptics,
    lifecycle,
    localization,
    NativePdfView,
    random,
    sqlite,
    wakeLock,
    WebView,
  };
}
