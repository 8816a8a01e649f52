export const booksMigration = `
CREATE TABLE books (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  author TEXT NOT NULL,
  language TEXT,
  format TEXT NOT NULL CHECK (format IN ('pdf', 'epub')),
  originalFormat TEXT NOT NULL,
  filePath TEXT NOT NULL,
  coverPath TEXT,
  thumbnailPath TEXT,
  fileSize INTEGER NOT NULL,
  contentHash TEXT NOT NULL,
  addedAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  lastOpenedAt INTEGER,
  progress REAL NOT NULL CHECK (progress BETWEEN 0 AND 1),
  location TEXT NOT NULL,
  locationUpdatedAt INTEGER,
  pageCount INTEGER,
  hasTextLayer INTEGER NOT NULL,
  isDrmFree INTEGER NOT NULL,
  source TEXT NOT NULL CHECK (source IN ('import', 'discover', 'nearby'))
) STRICT;

CREATE TABLE preparedBooks (
  bookId TEXT PRIMARY KEY REFERENCES books (id) ON DELETE CASCADE,
  cacheVersion TEXT NOT NULL
) STRICT;

CREATE TABLE settings (
  name TEXT PRIMARY KEY,
  value TEXT NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;
`;
