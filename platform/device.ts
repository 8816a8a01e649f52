import { PROVIDER_BASE_URLS } from '@/constants/aiProviders';
import type { Device } from '@/services/device';

import { createAppIcon } from './appIcon';
import { archives } from './archives';
import { audio } from './audio';
import { backButton } from './backButton';
import { brightness } from './brightness';
import { cipher } from './cipher';
import { downloader } from './downloader';
import { archiveWriter } from './archiveWriter';
import { cloudBackup } from './cloudBackup';
import { filePicker } from './filePicker';
import { files } from './files';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { incomingFiles } from './incomingFiles';
import { hardware } from './hardware';
import { inference } from './inference';
import { lifecycle } from './lifecycle';
import { localAddresses } from './localAddresses';
import { localTransfer } from './localTransfer';
import { localization } from './localization';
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
import { createVolumeKeys } from './volumeKeys';
import { TimePicker } from './TimePicker';
import { viewCapture } from './viewCapture';
import { wakeLock } from './wakeLock';
import { WebView } from './WebView';

export function createPhoneDevice(): Device {
  return {
    aiBaseUrls: PROVIDER_BASE_URLS,
    analytics: null,
    appIcon: createAppIcon(),
    archives,
    audio,
    backButton,
    brightness,
    cipher,
    downloader,
    archiveWriter,
    cloudBackup,
    filePicker,
    files,
    haptics,
    imagePicker,
    incomingFiles,
    hardware,
    inference,
    lifecycle,
    localAddresses,
    localTransfer,
    localization,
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
    volumeKeys: createVolumeKeys(),
    TimePicker,
    viewCapture,
    wakeLock,
    WebView,
  };
}
