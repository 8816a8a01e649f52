import type { FeatureDescriptor } from '@/services/features';
import { flushProgressOnBackground } from '@/services/reading/progress';

import { AppearanceButton } from './components/AppearanceButton';
import { ContentsButton } from './components/ContentsButton';
import { ReaderLayer } from './components/ReaderLayer';
import { ReaderRoute } from './screens/ReaderRoute';
import { readerMenuActions } from './services/menuActions';
import { startPaceTracker } from './services/paceTracker';
import { startSurfaceController } from './services/surfaceController';

export { hideBars } from './store';

export const readerFeature: FeatureDescriptor = {
  screens: [{ name: 'Reader', Screen: ReaderRoute, isPlaceholder: true }],
  rootLayers: [ReaderLayer],
  readerMenuActions,
  readerToolbarItems: [
    { order: 10, Component: ContentsButton },
    { order: 30, Component: AppearanceButton },
  ],
  startupTasks: [startSurfaceController, flushProgressOnBackground, startPaceTracker],
};
