import { Platform } from 'react-native';

import { files } from '@/platform/files';
import { sharing } from '@/platform/sharing';

import { documentSaverModule } from './support/documentSaverModule';
import { sharingModule } from './support/systemModules';

test('shareFile passes the encoded file URI and the options to the system', async () => {
  await sharing.shareFile('staging/My notes.md', { mimeType: 'text/markdown', title: 'Export' });

  expect(sharingModule.shareAsync).toHaveBeenCalledWith(`${files.getUri('')}staging/My%20notes.md`, {
    mimeType: 'text/markdown',
    dialogTitle: 'Export',
  });
});

test('saveFile offers a copy of the file in the system save dialog', async () => {
  const { saveDocument, writeDocuments } = documentSaverModule;
  writeDocuments.mockResolvedValueOnce([{ uri: 'content://downloads/1', error: null }]);

  await sharing.saveFile('staging/My card.png', 'image/png');

  expect(Platform.select({ ios: writeDocuments, android: saveDocument })).toHaveBeenCalledWith({
    sourceUris: [files.getUri('staging/My card.png')],
    fileName: 'My card.png',
    mimeType: 'image/png',
    copy: true,
  });
});
