import { getAdapter } from '@/services/device';
import type { FeatureDescriptor } from '@/services/features';
import { navigation } from '@/services/navigation';

import { ListenButton } from './components/ListenButton';
import { ListeningGroup } from './components/ListeningGroup';
import { TabBarPlayer } from './components/MiniPlayer';
import { ReadAloudBar } from './components/ReadAloudBar';
import { SpokenSentenceOverlay } from './components/SpokenSentenceOverlay';
import { VoicesScreen } from './screens/VoicesScreen';
import { startPageFollower } from './services/pageFollower';
import { observePlayerInputs, startReading, stopReadingBook } from './services/player';
import { VOICES_ROOT } from './services/voices';

export { setPlaying } from './services/player';

export const listenFeature: FeatureDescriptor = {
  screens: [{ name: 'Voices', Screen: VoicesScreen }],
  readerToolbarItems: [{ order: 50, Component: ListenButton }],
  readerOverlays: [SpokenSentenceOverlay],
  readerDockedBars: [ReadAloudBar],
  selectionActions: [
    {
      order: 60,
      icon: 'headset-outline',
      labelKey: 'listen.readFromHere',
      onPress: ({ book, range }) => startReading(book, range.start),
    },
  ],
  tabBarAccessories: [TabBarPlayer],
  settingsGroups: [{ order: 30, Group: ListeningGroup }],
  storageCategories: [
    {
      labelKey: 'listen.voices.title',
      getByteCount: () => getAdapter('files').getSize(VOICES_ROOT),
      openManager: () => navigation.navigate('Voices'),
    },
  ],
  bookCleanupTasks: [stopReadingBook],
  bookTextChangeTasks: [stopReadingBook],
  startupTasks: [observePlayerInputs, startPageFollower],
};
