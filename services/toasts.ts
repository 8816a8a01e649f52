import { create } from 'zustand';

import { i18n } from '@/services/i18n';
import { isStorageFullError } from '@/utils/codedError';
import { logError } from '@/utils/logging';

interface Toast {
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

/** Logs a failed user action and returns the message to show for it. */
export function describeActionError(error: unknown): string {
  logError('User action', error);
  return i18n.t(isStorageFullError(error) ? 'common.storageFull' : 'common.actionFailed');
}

/** Reports a failed user action that has no error state of its own. */
export function showErrorToast(error: unknown): void {
  showToast({ message: describeActionError(error) });
}
