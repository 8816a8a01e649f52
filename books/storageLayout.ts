/** Increment when the format of any prepared or unpacked file changes. Other versions are deleted at startup. */
export const CACHE_VERSION_NAME = 'v1';

export const BOOKS_ROOT = 'books';
/** User data: `<bookId>/<translationId>/` holds the section files of one translation. */
export const TRANSLATIONS_ROOT = 'translations';
export const STAGING_ROOT = 'staging';
/** Copies of the files in the import queue. Unlike staged files, they survive a restart. */
export const INBOX_ROOT = 'inbox';
/** An extracted backup. It survives a restart, because a committed restore moves its files from here. */
export const RESTORE_ROOT = 'restore';
export const CACHE_ROOT = 'cache';
export const RUNTIME_ROOT = 'runtime';
export const DOWNLOADS_ROOT = 'downloads';
/** Installed voices and translation models. */
export const MODELS_ROOT = 'models';
/** The English dictionary and the search index. */
export const DERIVED_DATABASES_ROOT = 'databases';
export const PREPARED_ROOT = `${CACHE_ROOT}/${CACHE_VERSION_NAME}/prepared`;
export const UNPACKED_ROOT = `${CACHE_ROOT}/${CACHE_VERSION_NAME}/unpacked`;

/** Top-level directories whose content can be rebuilt or downloaded again. They stay out of iCloud backups. */
export const DERIVED_DATA_ROOTS = [
  CACHE_ROOT,
  DERIVED_DATABASES_ROOT,
  INBOX_ROOT,
  DOWNLOADS_ROOT,
  MODELS_ROOT,
  RESTORE_ROOT,
  RUNTIME_ROOT,
  STAGING_ROOT,
];

/** The original of a converted TXT, kept in its book directory so that it can be decoded again. */
export const TEXT_SOURCE_FILE_NAME = 'source.txt';

/** Returns the paths of one book's files, relative to the storage root. */
export function getBookPaths(bookId: string) {
  const preparedDirectory = `${PREPARED_ROOT}/${bookId}`;
  const unpackedDirectory = `${UNPACKED_ROOT}/${bookId}`;
  return {
    /** User data: the book file, its cover and its thumbnail. */
    bookDirectory: `${BOOKS_ROOT}/${bookId}`,

    /** Derived data that is never evicted. */
    preparedDirectory,
    manifest: `${preparedDirectory}/manifest.json`,
    anchors: `${preparedDirectory}/anchors.json`,
    getTextChunk: (chunkIndex: number) => `${preparedDirectory}/text-${chunkIndex}.json`,
    getCfiChunk: (chunkIndex: number) => `${preparedDirectory}/cfi-${chunkIndex}.json`,

    /** Derived data that is evicted above a size limit. */
    unpackedDirectory,
    archiveDirectory: `${unpackedDirectory}/archive`,
    /** Exists once every archive entry is extracted. */
    archiveEntries: `${unpackedDirectory}/entries.json`,
    getSection: (sectionIndex: number) => `${unpackedDirectory}/section-${sectionIndex}.json`,
    getPageThumbnail: (pageIndex: number) => `${unpackedDirectory}/page-${pageIndex}.jpg`,
    getStylesheet: (resourceId: number) => `${unpackedDirectory}/stylesheet-${resourceId}.json`,
  };
}
