import type { FeatureDescriptor } from '@/services/features';
import { navigation } from '@/services/navigation';

import { ReceiveAction } from './components/ReceiveAction';
import { ReceiveScreen } from './screens/ReceiveScreen';
import { SendScreen } from './screens/SendScreen';

export const nearbyFeature: FeatureDescriptor = {
  screens: [
    { name: 'SendBook', Screen: SendScreen },
    { name: 'ReceiveBook', Screen: ReceiveScreen },
  ],
  bookActions: [
    {
      order: 30,
      labelKey: 'nearby.share',
      icon: 'share-social-outline',
      gradient: 'green',
      onPress: ({ id }) => navigation.navigate('SendBook', { bookId: id }),
    },
  ],
  libraryHeaderActions: [ReceiveAction],
};
