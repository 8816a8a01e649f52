import { annotationsMigration } from './annotations';
import { backupMigration } from './backup';
import { booksMigration } from './books';
import { catalogueBooksMigration } from './catalogueBooks';
import { libraryMigration } from './library';
import { pendingImportsMigration } from './pendingImports';
import { habitsMigration } from './habits';
import { readingPrefsMigration } from './readingPrefs';
import { translationsMigration } from './translations';

/** Migration N is at index N - 1. Append only: a released migration never changes. */
export const migrations: readonly string[] = [
  // Timestamps are Unix milliseconds. Paths are relative to the storage root.
  booksMigration,
  libraryMigration,
  readingPrefsMigration,
  annotationsMigration,
  pendingImportsMigration,
  habitsMigration,
  translationsMigration,
  backupMigration,
  catalogueBooksMigration,
];
