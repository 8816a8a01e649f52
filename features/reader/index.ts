import type { FeatureDescriptor } from '@/services/features';
import { flushProgressOnBackground } from '@/services/reading/progress';

import { AppearanceButton } from './components/AppearanceButton';
import { AutoScrollButton } from './components/AutoScrollButton';
import { AutoScrollPill } from './components/AutoScrollPill';
import { ContentsButton } from './components/ContentsButton';
import { ReaderLayer } from './components/ReaderLayer';
import { ReadingSettingsGroup } from './components/ReadingSettingsGroup';
import { ReaderRoute } from './screens/ReaderRoute';
import { readerMenuActions } from './services/menuActions';
import { startPaceTracker } from './services/paceTracker';
import { startMarkController } from './services/markController';
import { preloadLastBook } from './services/preloading';
import { startSurfaceController } from './services/surfaceController';

export { useReadingTheme } from './hooks/useReadingTheme';
export { clearSelection } from './services/markController';
export { hideBars } from './store';

export const readerFeature: FeatureDescriptor = {
  screens: [{ name: 'Reader', Screen: ReaderRoute, isPlaceholder: true }],
  rootLayers: [ReaderLayer],
  readerMenuActions,
  readerToolbarItems: [
    { order: 10, Component: ContentsButton },
    { order: 30, Component: AppearanceButton },
    { order: 40, Component: AutoScrollButton },
  ],
  startupTasks: [
    startSurfaceController,
    startMarkController,
    flushProgressOnBackground,
    startPaceTracker,
    preloadLastBook,
  ],
  readerDockedBars: [AutoScrollPill],
  settingsGroups: [{ order: 20, Group: ReadingSettingsGroup }],
};
