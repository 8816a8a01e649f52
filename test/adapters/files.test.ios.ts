import { files } from '@/platform/files';

import { blobUtilModule } from './support/blobUtilModule';

test.each(['cache', 'runtime', 'staging'])('%s/ is excluded from iCloud backups', async (rootName) => {
  await files.writeFile(`${rootName}/nested/file`, '');

  expect(blobUtilModule.excludeFromBackupKey).toHaveBeenCalledWith(files.getUri(rootName));
});

test('a directory that a move recreates is excluded again', async () => {
  await files.writeFile('runtime/old/file', '');
  await files.writeFile('staging/new/file', '');
  await files.deletePath('runtime');
  blobUtilModule.excludeFromBackupKey.mockClear();

  await files.movePath('staging/new', 'runtime/new');

  expect(blobUtilModule.excludeFromBackupKey).toHaveBeenCalledWith(files.getUri('runtime'));
});

test('books/ stays in iCloud backups', async () => {
  await files.writeFile('books/id/book.epub', '');

  expect(blobUtilModule.excludeFromBackupKey).not.toHaveBeenCalled();
});
