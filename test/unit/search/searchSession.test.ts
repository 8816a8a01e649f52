import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { MAX_MATCH_COUNT } from '@/features/search/services/searchBook';
import { endSearch, runSearch, showAdjacentMatch, showMatch } from '@/features/search/services/searchSession';
import { useSearchStore } from '@/features/search/store';
import { loadRangeText } from '@/services/content/bookText';
import { getSession, updateSession, useReaderSession } from '@/services/reading/session';

import { createChapterBody, createEpub, createPdf } from '../../support/books';
import { importBook, setUpTemporaryLibrary } from '../../support/library';

setUpTemporaryLibrary();
afterEach(endSearch);

function loadMatchedTexts(book) {
  return Promise.all(useSearchStore.getState().matches.map(({ range }) => loadRangeText(book, range)));
}

test('runSearch finds a phrase across inline tags', async () => {
  const book = await importBook(createEpub({ chapters: ['<p>a <i>sin</i>gle\n  <b>man</b></p>'] }));

  await runSearch(book, 'single man');

  expect(await loadMatchedTexts(book)).toEqual(['single man']);
});

test('runSearch finds a phrase across the line breaks of a PDF', async () => {
  const book = await importBook(
    createPdf({
      pages: ['It is a truth that is univer-\nsally and very generally\nacknowledged by all of us.'],
    }),
  );

  await runSearch(book, 'universally and very generally acknowledged');

  expect(useSearchStore.getState().matches).toHaveLength(1);
});

test('runSearch finds a phrase across a page break of a PDF', async () => {
  const book = await importBook(
    createPdf({ pages: ['It is a truth univer-', 'sally acknowledged by all.'] }),
  );

  await runSearch(book, 'truth universally');

  expect(await loadMatchedTexts(book)).toEqual(['truth univer-\nsally']);
});

test('runSearch discards the matches of a superseded query', async () => {
  const book = await importBook(createEpub());

  await Promise.all([runSearch(book, 'c1p1w29'), runSearch(book, 'c2p2w29')]);

  expect(await loadMatchedTexts(book)).toEqual(['c2p2w29']);
});

test('runSearch publishes partial results when a time slice ends', async () => {
  const book = await importBook(
    createEpub({ chapters: Array.from({ length: 10 }, (_, index) => createChapterBody(index, 250)) }),
  );
  let elapsedMs = 0;
  vi.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += 1000));
  const matchCounts = new Set();
  const unsubscribe = useSearchStore.subscribe(({ matches }) => matchCounts.add(matches.length));

  await runSearch(book, 'chapter');
  unsubscribe();

  expect([...matchCounts]).toEqual([0, 8, 10]);
});

test('runSearch stops at MAX_MATCH_COUNT', async () => {
  const book = await importBook(createEpub({ chapters: [`<p>${'a '.repeat(MAX_MATCH_COUNT + 1)}</p>`] }));

  await runSearch(book, 'a');

  expect(useSearchStore.getState().matches).toHaveLength(MAX_MATCH_COUNT);
});

test('stepping through matches keeps the return to where the search began', async () => {
  await runSearch(await importBook(createEpub()), 'chapter');
  const { matches } = useSearchStore.getState();
  const origin = { sectionIndex: 0, offset: 40 };
  useReaderSession.setState({ session: { id: 1, position: origin } });
  onTestFinished(() => useReaderSession.setState({ session: null }));
  showMatch(matches[1]);
  updateSession(1, { position: matches[1].range.start });

  showAdjacentMatch(1);

  expect(getSession().lastJump).toEqual({ origin, target: matches[2].range.start });
});

test('showAdjacentMatch wraps from the first match to the last', async () => {
  await runSearch(await importBook(createEpub()), 'chapter');
  showMatch(useSearchStore.getState().matches[0]);

  showAdjacentMatch(-1);

  expect(useSearchStore.getState().activeMatch.index).toBe(2);
});
