export const catalogueBooksMigration = `
CREATE TABLE catalogueBooks (
  itemId TEXT PRIMARY KEY,
  bookId TEXT NOT NULL REFERENCES books (id) ON DELETE CASCADE
) STRICT;
`;
