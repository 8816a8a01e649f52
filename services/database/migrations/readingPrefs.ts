export const readingPrefsMigration = `
CREATE TABLE readingPrefs (
  bookId TEXT REFERENCES books (id) ON DELETE CASCADE,
  layout TEXT NOT NULL CHECK (layout IN ('paged', 'vertical')),
  theme TEXT CHECK (theme IN ('light', 'dark', 'amoled', 'sepia')),
  fontSize INTEGER NOT NULL CHECK (fontSize BETWEEN 12 AND 32),
  zoom INTEGER NOT NULL CHECK (zoom BETWEEN 50 AND 400),
  autoScrollSpeed INTEGER NOT NULL CHECK (autoScrollSpeed BETWEEN 1 AND 10),
  updatedAt INTEGER NOT NULL
) STRICT;

-- The row with a null bookId holds the defaults.
CREATE UNIQUE INDEX readingPrefsByBook ON readingPrefs (ifnull(bookId, ''));
`;
