import { finishFileOperations } from '@/services/backup/fileOperations';
import { getDatabase, openLibraryDatabase, type Database } from '@/services/database';
import { loadInterruptedDownloads } from '@/services/downloads';
import { loadReadingPrefs } from '@/services/reading/readingPrefs';
import { loadSettings } from '@/services/settings';

import { cleanUpStorage } from './bookFiles';
import { loadBooks } from './books';
import { loadCollections } from './collections';

let loadedDatabase: Database | null = null;

/**
 * Migrates the database, recovers from an interrupted run, and loads the settings and the books. Has no
 * effect on an open library: Android can remount the app in a live process, whose staged files are in use.
 */
export async function openLibrary(): Promise<void> {
  await openLibraryDatabase();
  if (getDatabase() === loadedDatabase) return;
  await Promise.all([
    loadSettings(),
    loadReadingPrefs(),
    loadBooks(),
    loadCollections(),
    finishFileOperations().then(cleanUpStorage),
    loadInterruptedDownloads(),
  ]);
  loadedDatabase = getDatabase();
}
