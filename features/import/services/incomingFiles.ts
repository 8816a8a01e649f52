import { getAdapter } from '@/services/device';
import type { PickedFile } from '@/services/device/system';
import { findBook } from '@/services/library/books';
import { openBook } from '@/services/reading/openBook';
import { showErrorToast } from '@/services/toasts';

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

export function receiveIncomingFiles(): void {
  getAdapter('incomingFiles').addListener({
    onOpen: (file) => void openIncomingFile(file).catch(showErrorToast),
    onShare: (files) => void importFiles(files).catch(showErrorToast),
  });
}
