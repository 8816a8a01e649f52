import { createMemoryAnalytics } from '@/dev/shared/memoryAnalytics';
import { fetchDownloader } from '@/dev/shared/fetchDownloader';
import { audio } from '@/platform/audio';
import { haptics } from '@/platform/haptics';
import { imagePicker } from '@/platform/imagePicker';
import { lifecycle } from '@/platform/lifecycle';
import { localization } from '@/platform/localization';
import { network } from '@/platform/network';
import { random } from '@/platform/random';
import { wakeLock } from '@/platform/wakeLock';
import type { Device } from '@/services/device';

import { createBackButton } from './backButton';
import { filePicker } from './filePicker';
import { IframeWebView } from './IframeWebView';
import { incomingFiles } from './incomingFiles';
import { inference } from './inference';
import { brightness, screenReader, volumeKeys } from './readerHardware';
import { sharing } from './sharing';
import { createBrowserSpeech } from './speech';
import { createStorageAdapters } from './storage';

export function createBrowserDevice(): Device {
  return {
    ...createStorageAdapters(),
    analytics: createMemoryAnalytics(),
    audio,
    backButton: createBackButton(),
    brightness,
    downloader: fetchDownloader,
    filePicker,
    haptics,
    imagePicker,
    incomingFiles,
    inference,
    lifecycle,
    localization,
    NativePdfView: null,
    network,
    random,
    screenReader,
    volumeKeys,
    sharing,
    speech: createBrowserSpeech(),
    wakeLock,
    WebView: IframeWebView,
  };
}
