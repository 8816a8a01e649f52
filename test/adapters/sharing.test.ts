import { files } from '@/platform/files';
import { sharing } from '@/platform/sharing';

import { sharingModule } from './support/systemModules';

test('shareFile passes the encoded file URI and the options to the system', async () => {
  await sharing.shareFile('staging/My notes.md', { mimeType: 'text/markdown', title: 'Export' });

  expect(sharingModule.shareAsync).toHaveBeenCalledWith(`${files.getUri('')}staging/My%20notes.md`, {
    mimeType: 'text/markdown',
    dialogTitle: 'Export',
  });
});
