import { PixelRatio, Platform } from 'react-native';

import { files } from '@/platform/files';
import { secureStore } from '@/platform/secureStore';
import { sqlite } from '@/platform/sqlite';
import { viewCapture } from '@/platform/viewCapture';
import { installAdapters } from '@/services/device';

import { secureStoreModule, viewShotModule } from './support/studyModules';

const VIEW_TAG = 7;
const IMAGE_SIZE = { width: 1080, height: 1350 };

beforeEach(() => installAdapters({ files }));

test('setSecret binds the value to this device', async () => {
  await secureStore.setSecret('aiKey.openai', 'secret');

  expect(secureStoreModule.setValueWithKeyAsync).toHaveBeenCalledWith('secret', 'aiKey.openai', {
    keychainAccessible: secureStoreModule.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});

test('getSecret returns a value until it is deleted', async () => {
  await secureStore.setSecret('aiKey.openai', 'secret');
  expect(await secureStore.getSecret('aiKey.openai')).toBe('secret');

  await secureStore.deleteSecret('aiKey.openai');

  expect(await secureStore.getSecret('aiKey.openai')).toBeNull();
});

test('capturePng requests the size in the unit of the platform', async () => {
  await viewCapture.capturePng(VIEW_TAG, IMAGE_SIZE, 'staging/card.png');

  const [, { width, height }] = viewShotModule.captureRef.mock.calls[0];
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  expect({ width: width * scale, height: height * scale }).toEqual(IMAGE_SIZE);
});

test('capturePng writes the decoded image', async () => {
  await viewCapture.capturePng(VIEW_TAG, IMAGE_SIZE, 'staging/card.png');

  expect(await files.readText('staging/card.png')).toBe('image');
});

test('installDatabase replaces a derived database', async () => {
  const source = await sqlite.openConnection('source.db', { isDerived: true });
  await source.executeScript('PRAGMA user_version = 42');
  await source.closeConnection();
  await (await sqlite.openConnection('words.db', { isDerived: true })).closeConnection();

  await sqlite.installDatabase('databases/source.db', 'words.db');

  const connection = await sqlite.openConnection('words.db', { isDerived: true });
  expect(await connection.queryRows('PRAGMA user_version')).toEqual([{ user_version: 42 }]);
});
