import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { showErrorToast } from '@/services/toasts';

import { queryBookTotals, queryTotalsByBook, type BookTotals } from '../services/queries';
import type { ReadingTotals } from '../services/totals';
import { useHistoryStore } from '../store';

/** Runs `query` now and after each saved session. Returns a function that unsubscribes. */
function watchQuery<Result>(query: () => Promise<Result>, onResult: (result: Result) => void): () => void {
  const runQuery = () => void query().then(onResult, showErrorToast);
  runQuery();
  return useHistoryStore.subscribe(runQuery);
}

/** Returns undefined while loading. Updates only while the screen is focused. */
export function useTotalsByBook(): BookTotals[] | undefined {
  const [totals, setTotals] = useState<BookTotals[]>();
  useFocusEffect(useCallback(() => watchQuery(queryTotalsByBook, setTotals), []));
  return totals;
}

/** Returns undefined while loading, and for a book without sessions. */
export function useBookTotals(bookId: string): ReadingTotals | undefined {
  const [totals, setTotals] = useState<ReadingTotals>();
  useEffect(() => watchQuery(() => queryBookTotals(bookId), setTotals), [bookId]);
  return totals;
}
