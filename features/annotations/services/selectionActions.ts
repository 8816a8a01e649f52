import { setStringAsync } from 'expo-clipboard';

import { i18n } from '@/services/i18n';
import type { SelectedPassage, SelectionAction } from '@/services/reading/selection';
import { showToast } from '@/services/toasts';

import { editPassageNote } from './highlights';

async function copyPassage({ text, translatedText }: SelectedPassage): Promise<void> {
  if (!(await setStringAsync(translatedText ?? text))) throw new Error('The clipboard rejected the text');
  showToast({ message: i18n.t('annotations.copied') });
}

export const selectionActions: SelectionAction[] = [
  { order: 10, icon: 'create-outline', labelKey: 'annotations.types.note', onPress: editPassageNote },
  { order: 40, icon: 'copy-outline', labelKey: 'annotations.copy', onPress: copyPassage },
];
