// Starts reading the stored view now, so that the first render already has its sort order and filter.
import './store';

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
