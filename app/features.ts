import { annotationsFeature } from '@/features/annotations';
import { backupFeature } from '@/features/backup';
import { assistantFeature } from '@/features/assistant';
import { dictionaryFeature } from '@/features/dictionary';
import { discoverFeature } from '@/features/discover';
import { habitsFeature } from '@/features/habits';
import { importFeature } from '@/features/import';
import { libraryFeature } from '@/features/library';
import { librarySearchFeature } from '@/features/librarySearch';
import { listenFeature } from '@/features/listen';
import { nearbyFeature } from '@/features/nearby';
import { quotesFeature } from '@/features/quotes';
import { readerFeature } from '@/features/reader';
import { searchFeature } from '@/features/search';
import { settingsFeature } from '@/features/settings';
import { translateFeature } from '@/features/translate';
import type { FeatureDescriptor } from '@/services/features';

export const features: readonly FeatureDescriptor[] = [
  // This order is the order of tabs, root layers and every other contribution.
  libraryFeature,
  discoverFeature,
  nearbyFeature,
  habitsFeature,
  settingsFeature,
  readerFeature,
  annotationsFeature,
  searchFeature,
  listenFeature,
  backupFeature,
  dictionaryFeature,
  quotesFeature,
  assistantFeature,
  librarySearchFeature,
  importFeature,
  translateFeature,
];
