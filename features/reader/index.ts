import type { FeatureDescriptor } from '@/services/features';
import { flushProgressOnBackground } from '@/services/reading/progress';

import { ReaderLayer } from './components/ReaderLayer';
import { ReaderRoute } from './screens/ReaderRoute';
import { startSurfaceController } from './services/surfaceController';

export const readerFeature: FeatureDescriptor = {
  screens: [{ name: 'Reader', Screen: ReaderRoute, isPlaceholder: true }],
  rootLayers: [ReaderLayer],
  startupTasks: [startSurfaceController, flushProgressOnBackground],
};
