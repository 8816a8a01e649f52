import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Platform } from 'react-native';

import { filePicker } from '@/platform/filePicker';

import { fileSystemModule } from './support/fileSystemModule';
import {
  cacheDirectory,
  convertPathToUri,
  convertUriToPath,
  createCachedFile,
  createProviderDocument,
  documentDirectory,
} from './support/sandbox';
import { documentPickerModule } from './support/systemModules';

test('pickFiles returns the picked files, with null for an unknown size', async () => {
  const assets = [
    { uri: 'content://documents/1', name: 'Emma.epub', size: 12 },
    { uri: 'content://documents/2', name: 'Notes.pdf' },
  ];
  documentPickerModule.getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets });

  expect(await filePicker.pickFiles({ multiple: true })).toEqual([assets[0], { ...assets[1], size: null }]);
});

test('pickFiles returns no files when the user cancels', async () => {
  expect(await filePicker.pickFiles({ multiple: false })).toEqual([]);
});

test('pickFiles allows every type and requests a copy on iOS only', async () => {
  await filePicker.pickFiles({ multiple: true });

  expect(documentPickerModule.getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ type: ['*/*'], multiple: true, copyToCacheDirectory: Platform.OS === 'ios' }),
  );
});

test('releaseFile deletes a cached copy', async () => {
  const uri = createCachedFile('copy.epub', 'content');

  await filePicker.releaseFile({ uri });

  expect(existsSync(convertUriToPath(uri))).toBe(false);
});

test('releaseFile accepts a copy that is already deleted', async () => {
  const uri = createCachedFile('copy.epub', 'content');
  await filePicker.releaseFile({ uri });

  await expect(filePicker.releaseFile({ uri })).resolves.toBeUndefined();
});

test('releaseFile keeps an original document', async () => {
  const uri = createProviderDocument('Emma.epub', 'content');

  await filePicker.releaseFile({ uri });

  expect(existsSync(convertUriToPath(uri))).toBe(true);
});

test('releaseFile deletes the copy that iOS made for "Open with"', async () => {
  const copyPath = path.join(documentDirectory, 'Inbox/Emma.epub');
  mkdirSync(path.dirname(copyPath));
  writeFileSync(copyPath, 'content');

  await filePicker.releaseFile({ uri: convertPathToUri(copyPath) });

  expect(existsSync(copyPath)).toBe(false);
});

test('pickDirectory lists the files of visible subdirectories', async () => {
  for (const name of ['Novels', '.trash']) mkdirSync(path.join(cacheDirectory, name));
  const uri = createCachedFile('Novels/My Book.epub', 'content');
  createCachedFile('.trash/Old.epub', 'content');
  fileSystemModule.pickDirectoryAsync.mockResolvedValueOnce({ uri: convertPathToUri(cacheDirectory) });

  expect(await filePicker.pickDirectory()).toEqual([{ uri, name: 'My Book.epub', size: null }]);
});

test('pickDirectory returns null when the user cancels', async () => {
  const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
  fileSystemModule.pickDirectoryAsync.mockRejectedValueOnce({ code });

  expect(await filePicker.pickDirectory()).toBeNull();
});
