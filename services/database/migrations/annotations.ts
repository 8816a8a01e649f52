export const annotationsMigration = `
-- quote and pageRects hold the JSON of the locator's fields of the same names.
CREATE TABLE annotations (
  id TEXT PRIMARY KEY,
  bookId TEXT NOT NULL REFERENCES books (id) ON DELETE CASCADE,
  type TEXT NOT NULL CHECK (type IN ('highlight', 'note', 'bookmark')),
  colour TEXT NOT NULL CHECK (colour IN ('yellow', 'green', 'blue', 'pink', 'orange')),
  location TEXT NOT NULL,
  quote TEXT CHECK (quote IS NULL OR json_valid(quote)),
  pageRects TEXT NOT NULL CHECK (json_valid(pageRects)),
  selectedText TEXT,
  noteText TEXT CHECK (length(noteText) <= 5000),
  draftText TEXT,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;

CREATE INDEX annotationsByBook ON annotations (bookId);

-- Merging a backup must not restore an annotation that was deleted after its last update.
CREATE TABLE deletedAnnotations (
  id TEXT PRIMARY KEY,
  bookId TEXT NOT NULL REFERENCES books (id) ON DELETE CASCADE,
  deletedAt INTEGER NOT NULL
) STRICT;

CREATE INDEX deletedAnnotationsByBook ON deletedAnnotations (bookId);
`;
