// Expo compiles this file alone. tsx compiles its TypeScript imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { DOCUMENT_TYPES } from './constants/documentTypes';
import { ACTIVITY_ICON_NAMES } from './constants/appIcons';
import { themeColors } from './constants/tokens';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import ig from './locales/ig.json';
import pt from './locales/pt.json';
import zh from './locales/zh.json';

const getImagePath = (name: string) => `./assets/generated/${name}.png`;

const ALTERNATE_ICONS = ACTIVITY_ICON_NAMES.map((name) => ({
  name,
  ios: getImagePath(`icon-${name}`),
  android: {
    foregroundImage: getImagePath(`adaptive-foreground-${name}`),
    backgroundImage: getImagePath(`adaptive-background-${name}`),
    monochromeImage: getImagePath(`adaptive-foreground-${name}`),
  },
}));

const CAMERA_PERMISSION = en.permissions.camera;

const NATIVE_LOCALES = Object.fromEntries(
  Object.entries({ en, es, fr, ig, pt, 'zh-Hans': zh }).map(([languageTag, { permissions }]) => [
    languageTag,
    {
      ios: {
        NSCameraUsageDescription: permissions.camera,
        NSLocalNetworkUsageDescription: permissions.localNetwork,
        NSPhotoLibraryUsageDescription: permissions.photos,
      },
    },
  ]),
);

/** Many Android providers report MOBI, AZW3 and FB2 files as `application/octet-stream`. */
const BOOK_MIME_TYPES = [...DOCUMENT_TYPES.flatMap(({ mimeTypes }) => mimeTypes), 'application/octet-stream'];

const REQUIRED_REASON_CODES = {
  // Free space is checked before an import or a download, and shown to the user.
  DiskSpace: ['E174.1', '85F4.1'],
  // Files in the app container, and files that the user picked.
  FileTimestamp: ['C617.1', '3B52.1'],
  // Elapsed time between events in the app.
  SystemBootTime: ['35F9.1'],
  // The app's own preferences.
  UserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Leafkeep',
  slug: 'leafkeep',
  scheme: 'leafkeep',
  version: '1.2.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: getImagePath('icon'),
  locales: NATIVE_LOCALES,
  ios: {
    bundleIdentifier: 'app.leafkeep.reader',
    buildNumber: '2',
    supportsTablet: true,
    infoPlist: {
      CFBundleDocumentTypes: DOCUMENT_TYPES.map(({ name, identifier }) => ({
        CFBundleTypeName: name,
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: [identifier],
      })),
      UTImportedTypeDeclarations: DOCUMENT_TYPES.filter(({ extensions }) => extensions).map((type) => ({
        UTTypeIdentifier: type.identifier,
        UTTypeDescription: type.name,
        UTTypeConformsTo: ['public.data', 'public.content'],
        UTTypeTagSpecification: {
          'public.filename-extension': type.extensions,
          'public.mime-type': type.mimeTypes,
        },
      })),
      NSLocalNetworkUsageDescription: en.permissions.localNetwork,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASON_CODES).map(([category, reasonCodes]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasonCodes,
      })),
    },
  },
  android: {
    package: 'app.leafkeep.reader',
    versionCode: 2,
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: BOOK_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
    adaptiveIcon: {
      foregroundImage: getImagePath('adaptive-foreground'),
      backgroundImage: getImagePath('adaptive-background'),
      // A themed icon uses only the alpha channel.
      monochromeImage: getImagePath('adaptive-foreground'),
    },
    // Libraries declare these for functions that the app does not call.
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    // Manifest mods run in reverse order, so this plugin sees the aliases that the next one adds.
    './plugins/withLauncherAliases.ts',
    ['expo-alternate-app-icons', ALTERNATE_ICONS],
    [
      'expo-audio',
      { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
    ],
    // Android cannot allow cleartext by address range. platform/downloader.ts enforces HTTPS instead.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    [
      'expo-camera',
      { cameraPermission: CAMERA_PERMISSION, microphonePermission: false, recordAudioAndroid: false },
    ],
    ['expo-file-system', { supportsOpeningDocumentsInPlace: false }],
    [
      'expo-image-picker',
      {
        photosPermission: en.permissions.photos,
        // `false` would remove the camera permission from the whole app.
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(NATIVE_LOCALES) }],
    [
      'expo-notifications',
      {
        icon: getImagePath('notification-icon'),
        color: themeColors.light.primary,
        enableRemoteNotifications: false,
      },
    ],
    ['expo-secure-store', { configureAndroidBackup: true, faceIDPermission: false }],
    [
      'expo-sharing',
      {
        android: {
          enabled: true,
          singleShareMimeTypes: BOOK_MIME_TYPES,
          multipleShareMimeTypes: BOOK_MIME_TYPES,
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: getImagePath('splash'),
        imageWidth: 120,
        backgroundColor: themeColors.light.background,
        dark: { backgroundColor: themeColors.dark.background },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
