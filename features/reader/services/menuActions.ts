import type { ReaderMenuAction } from '@/services/reading/contributions';

import { openPanel } from './panels';

export const readerMenuActions: ReaderMenuAction[] = [
  {
    order: 1,
    icon: 'keypad-outline',
    labelKey: 'readerControls.goToPage',
    onPress: () => openPanel({ type: 'goToPage' }),
  },
  {
    order: 2,
    icon: 'grid-outline',
    labelKey: 'readerControls.allPages',
    isAvailable: ({ book }) => book.format === 'pdf',
    onPress: () => openPanel({ type: 'pageGrid' }),
  },
];
