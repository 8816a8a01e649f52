import path from 'node:path';

import { archives } from '@/platform/archives';
import { files } from '@/platform/files';
import { random } from '@/platform/random';
import { installAdapters } from '@/services/device';
import { getRuntimeAssetPath } from '@/services/runtimeAssets';

import { convertPathToUri } from './support/sandbox';
import { assetModule } from './support/systemModules';

test('the phone adapters install the bundled runtime archive', async () => {
  installAdapters({ archives, files, random });
  assetModule.downloadAsync.mockResolvedValueOnce(
    convertPathToUri(path.resolve('assets/generated/runtime.zip')),
  );

  const scriptPath = await getRuntimeAssetPath('reader.js');

  expect(await files.readText(scriptPath)).toContain('ReactNativeWebView');
});
