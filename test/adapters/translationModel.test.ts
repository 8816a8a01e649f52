import { createUppercaseModel } from '@/dev/shared/uppercaseModel';
import { convertArchive } from '@/features/translate/engine/convertArchive';
import { getModelPaths } from '@/features/translate/engine/loadModel';
import { archives } from '@/platform/archives';
import { files } from '@/platform/files';
import { installAdapters } from '@/services/device';

test('convertArchive installs a model through the phone adapters', async () => {
  installAdapters({ archives, files });
  await files.writeFile('model.zip', new Uint8Array(await createUppercaseModel()));
  await convertArchive('model.zip', 'model', []);
  const description = JSON.parse(await files.readText(getModelPaths('model').description));
  expect(description).toMatchObject({ embeddingSize: 128, pieces: expect.arrayContaining([['▁', -1]]) });
}, 30_000);
