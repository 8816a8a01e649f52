import type { FeatureDescriptor } from '@/services/features';

import { LibraryScreen } from './screens/LibraryScreen';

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
};
