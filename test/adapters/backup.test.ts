import { archives } from '@/platform/archives';
import { archiveWriter } from '@/platform/archiveWriter';
import { cloudBackup } from '@/platform/cloudBackup';
import { files } from '@/platform/files';
import { sqlite } from '@/platform/sqlite';

import { documentSaverModule } from './support/documentSaverModule';

function createRequest(signal = new AbortController().signal) {
  return {
    sourceDirectories: ['books', 'content'],
    archivePath: 'staging/backup.zip',
    signal,
    onProgress: jest.fn(),
  };
}

test('writeArchive puts the content of each source directory at the archive root', async () => {
  await files.writeFile('books/id/book.epub', 'book');
  await files.writeFile('content/manifest.json', '{}');
  await archiveWriter.writeArchive(createRequest());
  expect((await archives.listEntries('staging/backup.zip')).map(({ path }) => path)).toEqual([
    'id/book.epub',
    'manifest.json',
  ]);
});

test('writeArchive reports its progress', async () => {
  await files.writeFile('books/id/book.epub', 'book');
  const request = { ...createRequest(), sourceDirectories: ['books'] };
  await archiveWriter.writeArchive(request);
  expect(request.onProgress).toHaveBeenCalledWith(1);
});

test('writeArchive rejects when its signal is aborted', async () => {
  const controller = new AbortController();
  controller.abort();
  await expect(archiveWriter.writeArchive(createRequest(controller.signal))).rejects.toMatchObject({
    code: 'ERR_CANCELLED',
  });
});

test('uploadBackup resolves true when the provider accepts the file', async () => {
  documentSaverModule.writeDocuments.mockResolvedValueOnce([{ uri: 'content://drive/1', error: null }]);
  await expect(cloudBackup.uploadBackup('staging/backup.zip')).resolves.toBe(true);
});

test('uploadBackup resolves false when the user cancels', async () => {
  documentSaverModule.writeDocuments.mockRejectedValueOnce(
    Object.assign(new Error('Cancelled'), { code: 'OPERATION_CANCELED' }),
  );
  await expect(cloudBackup.uploadBackup('staging/backup.zip')).resolves.toBe(false);
});

test('uploadBackup rejects when the result has an error', async () => {
  documentSaverModule.writeDocuments.mockResolvedValueOnce([
    { uri: 'content://drive/1', error: 'No data was copied' },
  ]);
  await expect(cloudBackup.uploadBackup('staging/backup.zip')).rejects.toThrow('No data was copied');
});

test('deleteDatabase removes the tables of a database', async () => {
  const firstConnection = await sqlite.openConnection('test.db');
  await firstConnection.executeScript('CREATE TABLE items (id TEXT)');
  await firstConnection.closeConnection();
  await sqlite.deleteDatabase('test.db');
  const secondConnection = await sqlite.openConnection('test.db');
  expect(await secondConnection.queryRows('SELECT name FROM sqlite_schema')).toEqual([]);
});
