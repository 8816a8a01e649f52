import { createSearchPattern } from '@/books/search/matching';
import { trackEvent } from '@/services/analytics';
import type { Book } from '@/services/library/books';
import { getSession } from '@/services/reading/session';
import { goToPosition } from '@/services/reading/surface';
import { getItemAt } from '@/utils/arrays';
import { yieldToEventLoop } from '@/utils/eventLoop';
import { logError } from '@/utils/logging';

import { useSearchStore } from '../store';
import { searchBook, type SearchMatch } from './searchBook';

/** After this long, partial results are published and the interface gets a turn to render them. */
const TIME_SLICE_MS = 100;

let activeController: AbortController | undefined;

async function collectMatches(book: Book, pattern: RegExp, signal: AbortSignal): Promise<void> {
  let matches: SearchMatch[] = [];
  let sliceStartTime = performance.now();
  for await (matches of searchBook(book, pattern)) {
    if (signal.aborted) return;
    if (performance.now() - sliceStartTime < TIME_SLICE_MS) continue;
    useSearchStore.setState({ matches });
    await yieldToEventLoop();
    sliceStartTime = performance.now();
  }
  if (signal.aborted) return;
  useSearchStore.setState({ matches, status: 'done' });
  trackEvent('book_searched');
}

/** Cancels the running search and searches `book` for `query`. A repeated query reruns only after a failure. */
export async function runSearch(book: Book, query: string): Promise<void> {
  const state = useSearchStore.getState();
  if (query === state.query && state.status !== 'failed') return;
  activeController?.abort();
  activeController = new AbortController();
  const { signal } = activeController;
  const pattern = createSearchPattern(query);
  useSearchStore.setState({ query, status: pattern ? 'searching' : 'idle', matches: [], activeMatch: null });
  if (!pattern) return;
  await collectMatches(book, pattern, signal).catch((error: unknown) => {
    logError(`runSearch(${book.id})`, error);
    if (!signal.aborted) useSearchStore.setState({ status: 'failed' });
  });
}

export function endSearch(): void {
  activeController?.abort();
  useSearchStore.setState(useSearchStore.getInitialState());
}

/** Every match of a search offers a return to where that search began. */
export function showMatch(match: SearchMatch): void {
  const origin = useSearchStore.getState().activeMatch ? getSession()?.lastJump?.origin : undefined;
  useSearchStore.setState({ activeMatch: match, isSheetOpen: false });
  void goToPosition(match.range.start, origin);
}

/** Wraps around at both ends of the book. */
export function showAdjacentMatch(step: -1 | 1): void {
  const { matches, activeMatch } = useSearchStore.getState();
  if (activeMatch)
    showMatch(getItemAt(matches, (activeMatch.index + step + matches.length) % matches.length));
}
