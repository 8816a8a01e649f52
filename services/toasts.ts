import { create } from 'zustand';

import { i18n } from '@/services/i18n';
import { isStorageFullError } from '@/utils/codedError';
import { logError } from '@/utils/logging';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

/** Reports a failed user action that has no error state of its own. */
export function showErrorToast(error: unknown): void {
  logError('User action', error);
  showToast({ message: i18n.t(isStorageFullError(error) ? 'common.storageFull' : 'common.actionFailed') });
}
