export const habitsMigration = `
-- One row. It identifies this database, so a backup never exports or restores it.
CREATE TABLE installation (id TEXT NOT NULL) STRICT;
INSERT INTO installation (id) VALUES (lower(hex(randomblob(16))));

-- In both tables, listeningSeconds is the part of seconds that was read aloud, and counters only increase.
CREATE TABLE readingSessions (
  id TEXT PRIMARY KEY,
  bookId TEXT NOT NULL REFERENCES books (id) ON DELETE CASCADE,
  startedAt INTEGER NOT NULL,
  endedAt INTEGER NOT NULL,
  seconds INTEGER NOT NULL CHECK (seconds >= 0),
  listeningSeconds INTEGER NOT NULL CHECK (listeningSeconds BETWEEN 0 AND seconds),
  pagesRead INTEGER NOT NULL CHECK (pagesRead >= 0)
) STRICT;

CREATE INDEX readingSessionsByBook ON readingSessions (bookId, seconds, listeningSeconds, pagesRead);

-- Daily totals outlive deleted books. An installation writes only its own rows, so two histories merge
-- without double counting by keeping the maximum of each counter for each primary key.
CREATE TABLE readingDays (
  -- The local calendar date, as days since 1970-01-01.
  epochDay INTEGER NOT NULL,
  installationId TEXT NOT NULL,
  -- The offset of the local time zone at the latest reading of the day.
  utcOffsetMinutes INTEGER NOT NULL,
  seconds INTEGER NOT NULL CHECK (seconds >= 0),
  listeningSeconds INTEGER NOT NULL CHECK (listeningSeconds >= 0),
  pagesRead INTEGER NOT NULL CHECK (pagesRead >= 0),
  PRIMARY KEY (epochDay, installationId)
) STRICT, WITHOUT ROWID;
`;
