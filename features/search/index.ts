import type { FeatureDescriptor } from '@/services/features';

import { MatchBar } from './components/MatchBar';
import { SearchButton } from './components/SearchButton';
import { SearchOverlay } from './components/SearchOverlay';

export const searchFeature: FeatureDescriptor = {
  readerTopBarItems: [{ order: 10, Component: SearchButton }],
  readerOverlays: [SearchOverlay],
  readerDockedBars: [MatchBar],
};
