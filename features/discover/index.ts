import type { FeatureDescriptor } from '@/services/features';

import { DiscoverScreen } from './screens/DiscoverScreen';

export const discoverFeature: FeatureDescriptor = {
  tabs: [
    {
      name: 'Discover',
      labelKey: 'discover.tab',
      icon: 'compass-outline',
      activeIcon: 'compass',
      Screen: DiscoverScreen,
    },
  ],
};
