import type { FeatureDescriptor } from '@/services/features';

import { LibrarySearchSection } from './components/LibrarySearchSection';
import { reindexBook, startIndexer } from './services/indexer';
import { getIndexByteCount, removeFromIndex } from './services/searchIndex';

export const librarySearchFeature: FeatureDescriptor = {
  librarySearchSections: [LibrarySearchSection],
  storageCategories: [{ labelKey: 'librarySearch.index', getByteCount: getIndexByteCount }],
  bookCleanupTasks: [removeFromIndex],
  bookTextChangeTasks: [reindexBook],
  startupTasks: [startIndexer],
};
