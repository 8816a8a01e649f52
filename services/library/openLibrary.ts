import { finishFileOperations } from '@/services/backup/fileOperations';
import { openLibraryDatabase } from '@/services/database';
import { loadInterruptedDownloads } from '@/services/downloads';
import { loadReadingPrefs } from '@/services/reading/readingPrefs';
import { loadSettings } from '@/services/settings';

import { cleanUpStorage } from './bookFiles';
import { loadBooks } from './books';
import { loadCollections } from './collections';

/** Migrates the database, recovers from an interrupted run, and loads the settings and the books. */
export async function openLibrary(): Promise<void> {
  await openLibraryDatabase();
  await Promise.all([
    loadSettings(),
    loadReadingPrefs(),
    loadBooks(),
    loadCollections(),
    finishFileOperations().then(cleanUpStorage),
    loadInterruptedDownloads(),
  ]);
}
