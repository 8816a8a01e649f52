import { setStringAsync } from 'expo-clipboard';

import { i18n } from '@/services/i18n';
import { showToast } from '@/services/toasts';

/** Copies `text` and confirms it with a toast. */
export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error('The clipboard rejected the text');
  showToast({ message: i18n.t('annotations.copied') });
}
