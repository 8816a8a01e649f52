export const translationsMigration = `
CREATE TABLE translations (
  id TEXT PRIMARY KEY,
  bookId TEXT NOT NULL REFERENCES books (id) ON DELETE CASCADE,
  sourceLanguage TEXT NOT NULL,
  targetLanguage TEXT NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('queued', 'running', 'paused', 'done', 'failed')),
  progress REAL NOT NULL CHECK (progress BETWEEN 0 AND 1),
  outputPath TEXT NOT NULL,
  sizeBytes INTEGER NOT NULL,
  viewMode TEXT CHECK (viewMode IN ('original', 'translation', 'both')),
  updatedAt INTEGER NOT NULL,
  UNIQUE (bookId, targetLanguage)
) STRICT;
`;
