import type { FeatureDescriptor } from '@/services/features';
import { finishPendingDeletions } from '@/services/library/deleteBooks';

import { LibraryScreen } from './screens/LibraryScreen';
import { warmLibraryCaches } from './services/warmCaches';

export const libraryFeature: FeatureDescriptor = {
  tabs: [
    {
      name: 'Library',
      labelKey: 'library.tab',
      icon: 'library-outline',
      activeIcon: 'library',
      Screen: LibraryScreen,
    },
  ],
  startupTasks: [finishPendingDeletions, warmLibraryCaches],
};
