import { create } from 'zustand';

import { hasBookExtension } from '@/books/detectFormat';
import { trackActiveWork } from '@/services/activeWork';
import { getAdapter } from '@/services/device';
import type { PickedFile } from '@/services/device/system';
import { i18n } from '@/services/i18n';
import { converterConnection } from '@/services/pages/converter';
import { showErrorToast, showToast } from '@/services/toasts';

import { clearFinishedBatch, enqueueImports, type ImportJobState } from './importQueue';

export const useImportSheet = create(() => ({ isOpen: false }));

export function openImportSheet(): void {
  useImportSheet.setState({ isOpen: true });
}

/** Running imports continue after the sheet closes. */
export function closeImportSheet(): void {
  useImportSheet.setState({ isOpen: false });
  clearFinishedBatch();
}

/** Imports `files` and shows their progress in the import sheet. */
export async function importFiles(files: readonly PickedFile[]): Promise<ImportJobState[]> {
  if (files.length === 0) return [];
  openImportSheet();
  const states = await enqueueImports(files.map((file) => ({ file, source: 'import' })));
  if (states.some(({ status }) => status === 'failed')) getAdapter('haptics').playEffect('error');
  else if (states.some(({ status }) => status === 'done')) getAdapter('haptics').playEffect('success');
  return states;
}

async function pickAndImport(pickFiles: () => Promise<PickedFile[]>): Promise<void> {
  // The converter page loads while the user is choosing.
  converterConnection.requestPage();
  await trackActiveWork(pickFiles()).then(importFiles).catch(showErrorToast);
}

export function pickAndImportFiles(): Promise<void> {
  return pickAndImport(() => getAdapter('filePicker').pickFiles({ multiple: true }));
}

export function pickAndImportDirectory(): Promise<void> {
  return pickAndImport(async () => {
    const files = await getAdapter('filePicker').pickDirectory();
    const bookFiles = (files ?? []).filter(({ name }) => !name.startsWith('.') && hasBookExtension(name));
    if (files && bookFiles.length === 0) showToast({ message: i18n.t('import.noBooksInDirectory') });
    return bookFiles;
  });
}
