import { createMemoryAnalytics } from '@/dev/shared/memoryAnalytics';
import { audio } from '@/platform/audio';
import { cipher } from '@/platform/cipher';
import { haptics } from '@/platform/haptics';
import { imagePicker } from '@/platform/imagePicker';
import { hardware } from '@/platform/hardware';
import { lifecycle } from '@/platform/lifecycle';
import { localization } from '@/platform/localization';
import { network } from '@/platform/network';
import { random } from '@/platform/random';
import { viewCapture } from '@/platform/viewCapture';
import { wakeLock } from '@/platform/wakeLock';
import type { Device } from '@/services/device';

import { appIcon } from './appIcon';
import { getProviderBaseUrls, secureStore } from './assistant';
import { createBackButton } from './backButton';
import { archiveWriter } from './archiveWriter';
import { cloudBackup } from './cloudBackup';
import { filePicker } from './filePicker';
import { downloader, localAddresses, localTransfer, sockets } from './helperAdapters';
import { IframeWebView } from './IframeWebView';
import { incomingFiles } from './incomingFiles';
import { inference } from './inference';
import { qrScanner } from './qrScanner';
import { brightness, screenReader, volumeKeys } from './readerHardware';
import { sharing } from './sharing';
import { createBrowserSpeech } from './speech';
import { createNotifications } from './notifications';
import { createStorageAdapters } from './storage';
import { TimePicker } from './TimePicker';

export function createBrowserDevice(): Device {
  return {
    ...createStorageAdapters(),
    aiBaseUrls: getProviderBaseUrls(),
    analytics: createMemoryAnalytics(),
    audio,
    appIcon,
    backButton: createBackButton(),
    brightness,
    archiveWriter,
    cloudBackup,
    cipher,
    downloader,
    filePicker,
    haptics,
    imagePicker,
    incomingFiles,
    hardware,
    inference,
    lifecycle,
    localAddresses,
    localTransfer,
    localization,
    NativePdfView: null,
    network,
    notifications: createNotifications(),
    qrScanner,
    random,
    screenReader,
    volumeKeys,
    secureStore,
    sharing,
    sockets,
    speech: createBrowserSpeech(),
    TimePicker,
    viewCapture,
    wakeLock,
    WebView: IframeWebView,
  };
}
