import { create } from 'zustand';

import { getDatabase } from '@/services/database';
import { useBook, type Book } from '@/services/library/books';

/** An in-memory copy of the `catalogueBooks` table: book IDs by item ID. */
const useAddedBookIds = create<Record<string, string>>(() => ({}));

export async function loadAddedBooks(): Promise<void> {
  const rows = await getDatabase().queryRows<{ itemId: string; bookId: string }>(
    'SELECT itemId, bookId FROM catalogueBooks',
  );
  useAddedBookIds.setState(Object.fromEntries(rows.map(({ itemId, bookId }) => [itemId, bookId])), true);
}

export async function recordAddedBook(itemId: string, bookId: string): Promise<void> {
  await getDatabase().runStatement('INSERT OR REPLACE INTO catalogueBooks (itemId, bookId) VALUES (?, ?)', [
    itemId,
    bookId,
  ]);
  useAddedBookIds.setState({ [itemId]: bookId });
}

/** Returns the book that was added for `itemId`, unless it has been deleted. */
export function useAddedBook(itemId: string): Book | undefined {
  return useBook(useAddedBookIds((bookIds) => bookIds[itemId] ?? null));
}
