export const pendingImportsMigration = `
CREATE TABLE pendingImports (
  id TEXT PRIMARY KEY,
  uri TEXT NOT NULL,
  name TEXT NOT NULL,
  size INTEGER,
  source TEXT NOT NULL CHECK (source IN ('import', 'discover', 'nearby'))
) STRICT;
`;
