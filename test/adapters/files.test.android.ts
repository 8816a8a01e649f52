import { files } from '@/platform/files';

import { blobUtilModule } from './support/blobUtilModule';
import { createProviderDocument } from './support/sandbox';

test('copyFromUri passes a content:// URI to its provider unchanged', async () => {
  const uri = createProviderDocument('primary:Download/My book.epub', 'content');

  await files.copyFromUri(uri, 'staging/source');

  expect(await files.readText('staging/source')).toBe('content');
});

test('writeFile does not call the iOS backup API', async () => {
  await files.writeFile('cache/file', '');

  expect(blobUtilModule.excludeFromBackupKey).not.toHaveBeenCalled();
});
