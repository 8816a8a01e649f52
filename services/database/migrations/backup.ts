export const backupMigration = `
-- The file changes of a committed restore, in order. A row without sourcePath is a deletion.
CREATE TABLE pendingFileOperations (
  id INTEGER PRIMARY KEY,
  sourcePath TEXT,
  path TEXT NOT NULL
) STRICT;
`;
