import { getAdapter } from '@/services/device';
import type { PickedFile } from '@/services/device/system';
import { i18n } from '@/services/i18n';
import { findBook } from '@/services/library/books';
import { openBook } from '@/services/reading/openBook';
import { showErrorToast, showToast } from '@/services/toasts';

import { resolveDuplicate, useImportQueue } from './importQueue';
import { closeImportSheet, importFiles, useImportSheet } from './importSheet';

/** Opens the book with the content of `file`, importing it first unless the library has it. */
async function openIncomingFile(file: PickedFile): Promise<void> {
  await importFiles([file]);
  const { jobs } = useImportQueue.getState();
  const job = jobs.find(({ request }) => request.file === file);
  const book = job && 'bookId' in job.state ? findBook(job.state.bookId) : undefined;
  if (!job || !book) return;
  if (job.state.status === 'duplicate') resolveDuplicate(job, 'skip');
  // The results of other files stay available from the library's banner.
  if (jobs.length === 1) closeImportSheet();
  else useImportSheet.setState({ isOpen: false });
  openBook(book);
}

/** An app that accepts TXT files is also offered shared links and messages, which have the same MIME type. */
async function importSharedFiles(files: readonly PickedFile[]): Promise<void> {
  if (files.length === 0) showToast({ message: i18n.t('import.noFileShared') });
  else await importFiles(files);
}

/** Returns a function that stops receiving. */
export function receiveIncomingFiles(): () => void {
  return getAdapter('incomingFiles').addListener({
    onOpen: (file) => void openIncomingFile(file).catch(showErrorToast),
    onShare: (files) => void importSharedFiles(files).catch(showErrorToast),
  });
}
