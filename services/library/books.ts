import * as z from 'zod';
import { create } from 'zustand';

import { getDatabase, insertRow, updateRow, type SqlExecutor } from '@/services/database';

export const bookSchema = z.object({
  id: z.uuid(),
  title: z.string().min(1),
  /** Empty when the author is unknown. */
  author: z.string(),
  language: z.string().nullable(),
  format: z.enum(['pdf', 'epub']),
  originalFormat: z.string(),
  filePath: z.string(),
  coverPath: z.string().nullable(),
  thumbnailPath: z.string().nullable(),
  /** Byte size of the file as it was imported, before any conversion. */
  fileSize: z.int().nonnegative(),
  /** SHA-256 of the file as it was imported, before any conversion. */
  contentHash: z.string(),
  addedAt: z.int(),
  /** Time of the last change to the metadata or cover. Reading changes `locationUpdatedAt` instead. */
  updatedAt: z.int(),
  lastOpenedAt: z.int().nullable(),
  progress: z.number().min(0).max(1),
  /** A CFI or a PDF page location. Empty until the book is read. */
  location: z.string(),
  locationUpdatedAt: z.int().nullable(),
  pageCount: z.int().nullable(),
  hasTextLayer: z.boolean(),
  isDrmFree: z.boolean(),
  source: z.enum(['import', 'discover', 'nearby']),
});

export type Book = Readonly<z.infer<typeof bookSchema>>;
type BookRow = Omit<Book, 'hasTextLayer' | 'isDrmFree'> & { hasTextLayer: number; isDrmFree: number };

/** An in-memory copy of the `books` table, updated after each committed write. */
export const useBookStore = create<{ books: readonly Book[] }>(() => ({ books: [] }));

export async function queryBooks(executor: SqlExecutor): Promise<Book[]> {
  const rows = await executor.queryRows<BookRow>('SELECT * FROM books');
  return rows.map((row) => ({
    ...row,
    hasTextLayer: row.hasTextLayer === 1,
    isDrmFree: row.isDrmFree === 1,
  }));
}

export async function loadBooks(): Promise<void> {
  useBookStore.setState({ books: await queryBooks(getDatabase()) });
}

export function unloadBooks(): void {
  useBookStore.setState({ books: [] });
}

export function findBook(bookId: string): Book | undefined {
  return useBookStore.getState().books.find((book) => book.id === bookId);
}

export function useBook(bookId: string | null): Book | undefined {
  return useBookStore(({ books }) =>
    bookId === null ? undefined : books.find((book) => book.id === bookId),
  );
}

export function findLastOpenedBook(books: readonly Book[]): Book | undefined {
  return books.reduce<Book | undefined>(
    (latest, book) => ((book.lastOpenedAt ?? 0) > (latest?.lastOpenedAt ?? 0) ? book : latest),
    undefined,
  );
}

export function findBookByContent(fileSize: number, contentHash: string): Book | undefined {
  return useBookStore
    .getState()
    .books.find((book) => book.fileSize === fileSize && book.contentHash === contentHash);
}

export async function insertBook(book: Book): Promise<void> {
  await insertRow(getDatabase(), 'books', book);
  useBookStore.setState(({ books }) => ({ books: [...books, book] }));
}

export async function updateBook(bookId: string, changes: Partial<Omit<Book, 'id'>>): Promise<void> {
  await updateRow(getDatabase(), 'books', bookId, changes);
  useBookStore.setState(({ books }) => ({
    books: books.map((book) => (book.id === bookId ? { ...book, ...changes } : book)),
  }));
}
