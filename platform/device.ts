import { PROVIDER_BASE_URLS } from '@/constants/aiProviders';
import type { Device } from '@/services/device';

import { createAppIcon } from './appIcon';
import { archives } from './archives';
import { archiveWriter } from './archiveWriter';
import { audio } from './audio';
import { backButton } from './backButton';
import { brightness } from './brightness';
import { cipher } from './cipher';
import { cloudBackup } from './cloudBackup';
import { downloader } from './downloader';
import { filePicker } from './filePicker';
import { files } from './files';
import { haptics } from './haptics';
import { hardware } from './hardware';
import { imagePicker } from './imagePicker';
import { incomingFiles } from './incomingFiles';
import { inference } from './inference';
import { lifecycle } from './lifecycle';
import { localAddresses } from './localAddresses';
import { localization } from './localization';
import { localTransfer } from './localTransfer';
import { NativePdfView } from './NativePdfView';
import { network } from './network';
import { notifications } from './notifications';
import { qrScanner } from './qrScanner';
import { random } from './random';
import { screenReader } from './screenReader';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { sockets } from './sockets';
import { speech } from './speech';
import { sqlite } from './sqlite';
import { TimePicker } from './TimePicker';
import { viewCapture } from './viewCapture';
import { createVolumeKeys } from './volumeKeys';
import { wakeLock } from './wakeLock';
import { WebView } from './WebView';

export function createPhoneDevice(): Device {
  return {
    aiBaseUrls: PROVIDER_BASE_URLS,
    analytics: null,
    appIcon: createAppIcon(),
    archives,
    archiveWriter,
    audio,
    backButton,
    brightness,
    cipher,
    cloudBackup,
    downloader,
    filePicker,
    files,
    haptics,
    hardware,
    imagePicker,
    incomingFiles,
    inference,
    lifecycle,
    localAddresses,
    localization,
    localTransfer,
    NativePdfView,
    network,
    notifications,
    qrScanner,
    random,
    screenReader,
    secureStore,
    sharing,
    sockets,
    speech,
    sqlite,
    TimePicker,
    viewCapture,
    volumeKeys: createVolumeKeys(),
    wakeLock,
    WebView,
  };
}
