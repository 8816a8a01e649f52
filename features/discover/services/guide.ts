import { importFile } from '@/features/import';
import { getAdapter } from '@/services/device';
import { i18n } from '@/services/i18n';
import { openBook } from '@/services/reading/openBook';
import { getRuntimeAssetPath } from '@/services/runtimeAssets';

import { recordAddedBook } from './addedBooks';

export const GUIDE_ITEM_ID = 'guide';

/** Opens the guide in the interface language, importing it first unless the library already has it. */
export async function openGuide(): Promise<void> {
  const name = `guide-${i18n.language}.epub`;
  const uri = getAdapter('files').getUri(await getRuntimeAssetPath(name));
  const { book } = await importFile({ file: { uri, name, size: null }, source: 'discover' });
  await recordAddedBook(GUIDE_ITEM_ID, book.id);
  openBook(book);
}
