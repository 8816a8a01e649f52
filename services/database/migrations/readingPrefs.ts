export const readingPrefsMigration = `
CREATE TABLE readingPrefs (
  bookId TEXT REFERENCES books (id) ON DELETE CASCADE,
  layout TEXT NOT NULL CHECK (layout IN ('paged', 'vertical')),
  theme TEXT CHECK (theme IN ('light', 'dark', 'amoled', 'sepia')),
  fontSize INTEGER NOT NULL CHECK (fontSize BETWEEN 12 AND 32),
  fontFamily TEXT NOT NULL CHECK (fontFamily IN ('serif', 'sans', 'book')),
  lineSpacing INTEGER NOT NULL CHECK (lineSpacing BETWEEN 120 AND 220),
  margins TEXT NOT NULL CHECK (margins IN ('narrow', 'normal', 'wide')),
  isJustified INTEGER NOT NULL,
  allowsSpreads INTEGER NOT NULL,
  zoom INTEGER NOT NULL CHECK (zoom BETWEEN 50 AND 400),
  autoScrollSpeed INTEGER NOT NULL CHECK (autoScrollSpeed BETWEEN 1 AND 10),
  brightness INTEGER CHECK (brightness BETWEEN 5 AND 100),
  keepsScreenAwake INTEGER NOT NULL,
  isPdfReflowed INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;

-- The row with a null bookId holds the defaults.
CREATE UNIQUE INDEX readingPrefsByBook ON readingPrefs (ifnull(bookId, ''));
`;
