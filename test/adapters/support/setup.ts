// Each library's JavaScript runs unchanged. Only its native module is replaced.
import { blobUtilModule } from './blobUtilModule';
import { contentMetadataModule } from './contentMetadataModule';
import { documentSaverModule } from './documentSaverModule';
import { fileSystemModule } from './fileSystemModule';
import { imageManipulatorModule, imagePickerModule } from './imageModules';
import * as mediaModules from './mediaModules';
import * as habitModules from './habitModules';
import { installExpoModules, installTurboModules } from './nativeModules';
import * as nearbyModules from './nearbyModules';
import { brightnessModule, volumeKeysModule } from './readerHardwareModules';
import { deleteSandbox, resetSandbox } from './sandbox';
import { shareIntentModule } from './shareIntentModule';
import { sqliteModule } from './sqliteModule';
import { secureStoreModule, viewShotModule } from './studyModules';
import * as systemModules from './systemModules';
import { zipArchiveModule } from './zipArchiveModule';

// The test renderer has no native views to receive commands. See viewCommands.ts.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  dispatchCommand: jest.fn(),
}));

installExpoModules({
  ContentMetadata: contentMetadataModule,
  ...habitModules.notificationModules,
  ExpoAlternateAppIcons: habitModules.appIconModule,
  ExpoAsset: systemModules.assetModule,
  ExpoBrightness: brightnessModule,
  ExpoAudio: mediaModules.audioModule,
  ExpoCamera: nearbyModules.cameraModule,
  ExpoCryptoAES: nearbyModules.aesModule,
  ExpoCrypto: systemModules.cryptoModule,
  ExpoDevice: systemModules.deviceModule,
  ExpoDocumentPicker: systemModules.documentPickerModule,
  ExpoHaptics: systemModules.hapticsModule,
  ExpoImageManipulator: imageManipulatorModule,
  ExponentImagePicker: imagePickerModule,
  ExpoKeepAwake: systemModules.keepAwakeModule,
  ExpoLocalization: systemModules.localizationModule,
  ExpoSecureStore: secureStoreModule,
  ExpoSharing: systemModules.sharingModule,
  ExpoNetwork: mediaModules.networkModule,
  ExpoSpeech: mediaModules.speechModule,
  ExpoSQLite: sqliteModule,
  FileSystem: fileSystemModule,
  NetworkInterfaces: nearbyModules.networkInterfacesModule,
  ShareIntent: shareIntentModule,
  VolumeKeys: volumeKeysModule,
});

installTurboModules({
  Onnxruntime: mediaModules.onnxRuntimeModule,
  ...habitModules.pickerModules,
  ReactNativeBlobUtil: blobUtilModule,
  RNCWebViewModule: systemModules.webViewModule,
  RNDocumentPicker: documentSaverModule,
  RNViewShot: viewShotModule,
  RNZipArchive: zipArchiveModule,
  TcpSockets: nearbyModules.tcpSocketsModule,
});

beforeEach(resetSandbox);
afterAll(deleteSandbox);
