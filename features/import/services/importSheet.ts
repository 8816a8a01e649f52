import { create } from 'zustand';

import { getAdapter } from '@/services/device';
import { showErrorToast } from '@/services/toasts';

import { clearFinishedBatch, enqueueImports } from './importQueue';

export const useImportSheet = create(() => ({ isOpen: false }));

export function openImportSheet(): void {
  useImportSheet.setState({ isOpen: true });
}

/** Running imports continue after the sheet closes. */
export function closeImportSheet(): void {
  useImportSheet.setState({ isOpen: false });
  clearFinishedBatch();
}

export async function pickAndImportFiles(): Promise<void> {
  try {
    const files = await getAdapter('filePicker').pickFiles({ multiple: true });
    if (files.length === 0) return;
    openImportSheet();
    const states = await enqueueImports(files.map((file) => ({ file, source: 'import' })));
    getAdapter('haptics').playEffect(states.some(({ status }) => status === 'failed') ? 'error' : 'success');
  } catch (error) {
    showErrorToast(error);
  }
}
