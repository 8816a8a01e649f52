import { importFile } from '@/features/import';
import { getAdapter } from '@/services/device';
import { openBook } from '@/services/reading/openBook';
import { getRuntimeAssetPath } from '@/services/runtimeAssets';

import { recordAddedBook } from './addedBooks';

export const GUIDE_ITEM_ID = 'guide';
const GUIDE_FILE_NAME = 'guide.epub';

/** Opens the bundled guide, importing it first unless the library already has it. */
export async function openGuide(): Promise<void> {
  const uri = getAdapter('files').getUri(await getRuntimeAssetPath(GUIDE_FILE_NAME));
  const { book } = await importFile({ file: { uri, name: GUIDE_FILE_NAME, size: null }, source: 'discover' });
  await recordAddedBook(GUIDE_ITEM_ID, book.id);
  openBook(book);
}
