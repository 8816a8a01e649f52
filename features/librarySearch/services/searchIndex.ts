import { foldPlainText, foldSection } from '@/books/search/foldSection';
import { splitTerms } from '@/books/search/terms';
import type { SectionText } from '@/books/text/types';
import type { Database } from '@/services/database';
import { createLazyDatabase, openWithSchema } from '@/services/database/lazyDatabase';
import { getItemAt } from '@/utils/arrays';
import { yieldToEventLoop } from '@/utils/eventLoop';

/**
 * The index stores neither text nor term positions, which keeps it small. It yields the sections that
 * have all terms of a query within one block, and the caller verifies them against the text layer.
 */
const SCHEMA = `
  PRAGMA synchronous = NORMAL;
  CREATE TABLE IF NOT EXISTS indexedBooks (
    bookKey INTEGER PRIMARY KEY AUTOINCREMENT, bookId TEXT NOT NULL UNIQUE, textVersion TEXT
  );
  CREATE VIRTUAL TABLE IF NOT EXISTS blocks USING fts5(
    terms, content = '', contentless_delete = 1, detail = none, tokenize = ascii
  );`;

/** A row ID is `bookKey * ROWS_PER_BOOK + sectionIndex * ROWS_PER_SECTION + blockIndex`. */
const ROWS_PER_BOOK = 2 ** 24;
const ROWS_PER_SECTION = 16;
const MIN_BLOCK_TERM_COUNT = 500;
/** Also the overlap of adjacent blocks, so that a phrase is always whole in one of them. */
const MAX_QUERY_TERM_COUNT = 8;
const MIN_PREFIX_LENGTH = 3;
/** About one novel. Each write creates an FTS5 segment with its own copy of the vocabulary. */
const MAX_BUFFERED_ROW_COUNT = 500;
/** After this long, the interface gets a turn. */
const TIME_SLICE_MS = 30;

type BlockRow = [rowId: number, terms: string];

async function openIndexDatabase(): Promise<Database> {
  const database = await openWithSchema('search.db', SCHEMA, { isDerived: true });
  const [row] = await database.queryRows<{ auto_vacuum: number }>('PRAGMA auto_vacuum');
  // Otherwise the file keeps the pages that a merge of segments has freed.
  if (row?.auto_vacuum === 0) await database.executeScript('PRAGMA auto_vacuum = FULL; VACUUM');
  return database;
}

export const indexDatabase = createLazyDatabase(openIndexDatabase);

interface Candidate {
  bookId: string;
  sectionIndexes: number[];
}

function createBlockRows(section: SectionText, firstRowId: number): BlockRow[] {
  const terms = splitTerms(foldSection(section).text);
  const termCount = Math.max(MIN_BLOCK_TERM_COUNT, Math.ceil(terms.length / ROWS_PER_SECTION));
  return Array.from({ length: Math.ceil(terms.length / termCount) }, (_, index) => [
    firstRowId + index,
    terms.slice(index * termCount, (index + 1) * termCount + MAX_QUERY_TERM_COUNT).join(' '),
  ]);
}

/** Returns the indexed text version by book ID. It is null for a book that is only partly indexed. */
export async function loadTextVersions(): Promise<Map<string, string | null>> {
  const database = await indexDatabase.getDatabase();
  const rows = await database.queryRows<{ bookId: string; textVersion: string | null }>(
    'SELECT bookId, textVersion FROM indexedBooks',
  );
  return new Map(rows.map(({ bookId, textVersion }) => [bookId, textVersion]));
}

export async function removeFromIndex(bookId: string): Promise<void> {
  const database = await indexDatabase.getDatabase();
  await database.runTransaction(async (transaction) => {
    const [row] = await transaction.queryRows<{ bookKey: number }>(
      'DELETE FROM indexedBooks WHERE bookId = ? RETURNING bookKey',
      [bookId],
    );
    if (!row) return;
    // FTS5 scans the whole table for a bound that is not an INTEGER.
    await transaction.runStatement(
      'DELETE FROM blocks WHERE rowid >= CAST(? AS INTEGER) AND rowid < CAST(? AS INTEGER)',
      [row.bookKey * ROWS_PER_BOOK, (row.bookKey + 1) * ROWS_PER_BOOK],
    );
  });
}

/** Replaces the entry of `bookId`. The writer has no effect once `removeFromIndex` has removed that entry. */
export async function createIndexWriter(bookId: string) {
  await removeFromIndex(bookId);
  const database = await indexDatabase.getDatabase();
  const rows = await database.queryRows<{ bookKey: number }>(
    'INSERT INTO indexedBooks (bookId) VALUES (?) RETURNING bookKey',
    [bookId],
  );
  const { bookKey } = getItemAt(rows, 0);
  const bufferedRows: BlockRow[] = [];
  const flushRows = () =>
    database.runStatement(
      `INSERT INTO blocks (rowid, terms) SELECT value ->> 0, value ->> 1 FROM json_each(?)
       WHERE EXISTS (SELECT 1 FROM indexedBooks WHERE bookKey = ?)`,
      [JSON.stringify(bufferedRows.splice(0)), bookKey],
    );
  return {
    async addSections(sections: SectionText[], startSectionIndex: number): Promise<void> {
      let sliceStartTime = performance.now();
      for (const [index, section] of sections.entries()) {
        if (performance.now() - sliceStartTime > TIME_SLICE_MS) {
          await yieldToEventLoop();
          sliceStartTime = performance.now();
        }
        const firstRowId = bookKey * ROWS_PER_BOOK + (startSectionIndex + index) * ROWS_PER_SECTION;
        bufferedRows.push(...createBlockRows(section, firstRowId));
      }
      if (bufferedRows.length >= MAX_BUFFERED_ROW_COUNT) await flushRows();
    },
    async markComplete(textVersion: string): Promise<void> {
      await flushRows();
      await database.runStatement('UPDATE indexedBooks SET textVersion = ? WHERE bookKey = ?', [
        textVersion,
        bookKey,
      ]);
    },
  };
}

/** Returns the books that may contain `query`, those with the most matching blocks first. */
export async function findCandidates(query: string): Promise<Candidate[]> {
  const terms = splitTerms(foldPlainText(query)).slice(0, MAX_QUERY_TERM_COUNT);
  const lastTerm = terms.at(-1);
  if (!lastTerm) return [];
  // A term has only letters and digits, so it cannot end its quotes.
  const expression =
    terms.map((term) => `"${term}"`).join(' ') + (lastTerm.length >= MIN_PREFIX_LENGTH ? '*' : '');
  const database = await indexDatabase.getDatabase();
  const rows = await database.queryRows<{ bookId: string; sectionIndexes: string }>(
    `SELECT bookId, sectionIndexes FROM (
       SELECT rowid / ${ROWS_PER_BOOK} AS bookKey, count(*) AS blockCount,
         json_group_array(rowid % ${ROWS_PER_BOOK} / ${ROWS_PER_SECTION}) AS sectionIndexes
       FROM blocks WHERE blocks MATCH ? GROUP BY 1
     ) JOIN indexedBooks USING (bookKey) ORDER BY blockCount DESC, bookKey`,
    [expression],
  );
  return rows.map(({ bookId, sectionIndexes }) => ({ bookId, sectionIndexes: JSON.parse(sectionIndexes) }));
}

export async function getIndexByteCount(): Promise<number> {
  const database = await indexDatabase.getDatabase();
  const rows = await database.queryRows<{ byteCount: number }>(
    'SELECT page_count * page_size AS byteCount FROM pragma_page_count, pragma_page_size',
  );
  return getItemAt(rows, 0).byteCount;
}
