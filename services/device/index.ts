import type { ComponentType } from 'react';

import type { ProviderBaseUrls } from '@/constants/aiProviders';

import type { Analytics } from './analytics';
import type { AppIcon } from './appIcon';
import type { Archives } from './archives';
import type { AudioOutput, SystemSpeech } from './audio';
import type { ArchiveWriter, CloudBackup } from './backup';
import type { FileStore } from './files';
import type { ImagePicker } from './imagePicker';
import type { IncomingFiles } from './incomingFiles';
import type { Hardware } from './hardware';
import type { Inference } from './inference';
import type { Cipher, LocalAddresses, LocalTransfer, QrScanner, Sockets } from './nearby';
import type { Downloader, Network } from './network';
import type { Brightness, ScreenReader, VolumeKeys } from './readerHardware';
import type { SecureStore } from './secureStore';
import type { Sharing } from './sharing';
import type { Notifications } from './notifications';
import type { Sqlite } from './sqlite';
import type { AppLifecycle, BackButton, FilePicker, Haptics, Localization, Random, WakeLock } from './system';
import type { TimePickerProps } from './timePicker';
import type { ViewCapture } from './viewCapture';
import type { NativePdfViewProps, WebViewProps } from './views';

/** Every capability that touches hardware or the outside world. An entry point supplies all of them. */
export interface Device {
  aiBaseUrls: ProviderBaseUrls;
  /** Null when no vendor is configured, so that nothing is recorded or sent. */
  analytics: Analytics | null;
  appIcon: AppIcon;
  archives: Archives;
  audio: AudioOutput;
  archiveWriter: ArchiveWriter;
  backButton: BackButton;
  brightness: Brightness;
  cloudBackup: CloudBackup;
  cipher: Cipher;
  downloader: Downloader;
  filePicker: FilePicker;
  files: FileStore;
  haptics: Haptics;
  imagePicker: ImagePicker;
  incomingFiles: IncomingFiles;
  hardware: Hardware;
  inference: Inference;
  lifecycle: AppLifecycle;
  localAddresses: LocalAddresses;
  localTransfer: LocalTransfer;
  localization: Localization;
  /** Null on a device without a native PDF renderer, where pdf.js renders every PDF. */
  NativePdfView: ComponentType<NativePdfViewProps> | null;
  network: Network;
  notifications: Notifications;
  qrScanner: QrScanner;
  random: Random;
  screenReader: ScreenReader;
  secureStore: SecureStore;
  sharing: Sharing;
  sockets: Sockets;
  speech: SystemSpeech;
  sqlite: Sqlite;
  /** Null on iOS, which forbids another use of the volume keys. */
  volumeKeys: VolumeKeys | null;
  TimePicker: ComponentType<TimePickerProps>;
  viewCapture: ViewCapture;
  wakeLock: WakeLock;
  WebView: ComponentType<WebViewProps>;
}

let installedAdapters: Partial<Device> = {};

/** Adds or replaces adapters. Command-line tools and unit tests install only the ones that they use. */
export function installAdapters(adapters: Partial<Device>): void {
  installedAdapters = { ...installedAdapters, ...adapters };
}

export function getAdapter<Name extends keyof Device>(name: Name): Device[Name] {
  const adapter = installedAdapters[name];
  if (adapter === undefined) throw new Error(`Adapter "${name}" is not installed`);
  return adapter as Device[Name];
}
