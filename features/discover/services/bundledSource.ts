import { importFile } from '@/features/import';
import { trackEvent } from '@/services/analytics';
import { getAdapter } from '@/services/device';
import { DownloadError, startDownload } from '@/services/downloads';
import { updateBook } from '@/services/library/books';
import { hasSignature } from '@/utils/bytes';

import { recordAddedBook } from './addedBooks';
import { listBundledItems } from './bundledIndex';
import { getDownloadId, type CatalogueItem, type CatalogueSource } from './catalogue';

const FILE_NAME = 'book';
const FILE_SIGNATURES = { epub: 'PK\x03\x04', pdf: '%PDF' };

async function importItem({ id, title, author, format }: CatalogueItem, path: string): Promise<void> {
  const files = getAdapter('files');
  const signature = FILE_SIGNATURES[format];
  // A server can send an error page with status 200.
  if (!hasSignature(await files.readBytes(path, 0, signature.length), signature)) {
    throw new DownloadError('corrupt', `The file of item "${id}" lacks the ${format} signature`);
  }
  const file = { uri: files.getUri(path), name: `${id}.${format}`, size: null };
  const { outcome, book } = await importFile({ file, source: 'discover' }, { localCopyPath: path });
  if (outcome === 'imported') await updateBook(book.id, { title, author });
  await recordAddedBook(id, book.id);
  trackEvent('book_downloaded');
}

export const bundledSource: CatalogueSource = {
  listItems: async () => listBundledItems(),
  downloadItem: (item) =>
    startDownload({
      id: getDownloadId(item),
      files: [{ url: item.fileUrl, name: FILE_NAME }],
      installFiles: (directory) => importItem(item, `${directory}/${FILE_NAME}`),
    }),
};
