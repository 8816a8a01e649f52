import type { FeatureDescriptor } from '@/services/features';

import { QuoteOverlay } from './components/QuoteSheet';
import { useQuoteStore } from './store';

export const quotesFeature: FeatureDescriptor = {
  readerOverlays: [QuoteOverlay],
  selectionActions: [
    {
      order: 30,
      icon: 'image-outline',
      labelKey: 'quotes.action',
      isAvailable: ({ text }) => text !== '',
      onPress: (passage) => useQuoteStore.setState({ passage }),
    },
  ],
};
