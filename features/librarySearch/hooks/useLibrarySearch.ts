import { useEffect, useState } from 'react';

import { logError } from '@/utils/logging';

import { requestIndexUpdate, useIndexStatus } from '../services/indexer';
import { searchLibrary, type BookResult } from '../services/searchLibrary';

const DEBOUNCE_MS = 150;

interface SearchState {
  status: 'searching' | 'done' | 'hasMore' | 'failed';
  results: BookResult[];
}

async function* iterateSearchStates(
  query: string,
  maxBookCount: number,
  signal: AbortSignal,
): AsyncGenerator<SearchState> {
  let results: BookResult[] = [];
  try {
    for await (const result of searchLibrary(query, signal)) {
      if (results.length === maxBookCount) return yield { status: 'hasMore', results };
      results = [...results, result];
      yield { status: 'searching', results };
    }
    yield { status: 'done', results };
  } catch (error) {
    logError('searchLibrary', error);
    yield { status: 'failed', results };
  }
}

async function runSearch(
  query: string,
  maxBookCount: number,
  signal: AbortSignal,
  onState: (state: SearchState) => void,
): Promise<void> {
  for await (const state of iterateSearchStates(query, maxBookCount, signal)) {
    if (!signal.aborted) onState(state);
  }
}

/** Searches again when `maxBookCount` or the index changes. Remount the caller for a new `query`. */
export function useLibrarySearch(query: string, maxBookCount: number): SearchState {
  const [state, setState] = useState<SearchState>({ status: 'searching', results: [] });
  const revision = useIndexStatus((status) => status.revision);
  useEffect(() => {
    const controller = new AbortController();
    const timeout = setTimeout(() => {
      requestIndexUpdate();
      void runSearch(query, maxBookCount, controller.signal, (next) =>
        // A repeated search keeps the displayed rows until it has caught up, so that the list does not jump.
        setState(({ results }) =>
          next.status === 'searching' && next.results.length < results.length ? { ...next, results } : next,
        ),
      );
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timeout);
      controller.abort();
    };
  }, [query, maxBookCount, revision]);
  return state;
}
