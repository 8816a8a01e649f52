import { copyText } from '@/services/clipboard';
import type { SelectionAction } from '@/services/reading/selection';

import { editPassageNote } from './highlights';

export const selectionActions: SelectionAction[] = [
  { order: 10, icon: 'create-outline', labelKey: 'annotations.types.note', onPress: editPassageNote },
  {
    order: 40,
    icon: 'copy-outline',
    labelKey: 'annotations.copy',
    onPress: ({ text, translatedText }) => copyText(translatedText ?? text),
  },
];
