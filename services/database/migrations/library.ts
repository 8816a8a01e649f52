export const libraryMigration = `
CREATE TABLE collections (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('collection', 'category')),
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 50),
  -- The name without case and whitespace.
  nameKey TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  UNIQUE (kind, nameKey)
) STRICT;

CREATE TABLE bookCollections (
  bookId TEXT NOT NULL REFERENCES books (id) ON DELETE CASCADE,
  collectionId TEXT NOT NULL REFERENCES collections (id) ON DELETE CASCADE,
  PRIMARY KEY (collectionId, bookId)
) STRICT, WITHOUT ROWID;

CREATE INDEX bookCollectionsByBook ON bookCollections (bookId);

-- The size of each unpacked directory, so that eviction does not scan the file system.
CREATE TABLE unpackedBooks (
  bookId TEXT PRIMARY KEY REFERENCES books (id) ON DELETE CASCADE,
  byteCount INTEGER NOT NULL
) STRICT;

-- Books whose row is deleted and whose files still exist.
CREATE TABLE pendingBookDeletions (bookId TEXT PRIMARY KEY) STRICT;
`;
