import { beforeEach, expect, test } from 'vitest';

import {
  activateBookPrefs,
  loadReadingPrefs,
  saveReadingPrefs,
  setBookOnlyPrefs,
  setGestureZoom,
  usePrefsStore,
  useReadingPrefs,
} from '@/services/reading/readingPrefs';
import { createEpub } from '@/test/support/books';
import { importBook, setUpTemporaryLibrary } from '@/test/support/library';

setUpTemporaryLibrary();

let book;

beforeEach(async () => {
  book = await importBook(createEpub());
  activateBookPrefs(book.id);
});

async function loadStoredPrefs(bookId) {
  usePrefsStore.setState(usePrefsStore.getInitialState());
  await loadReadingPrefs();
  activateBookPrefs(bookId);
  return useReadingPrefs.getState();
}

test('a change is stored for every book by default', async () => {
  await saveReadingPrefs({ isJustified: true });
  expect(await loadStoredPrefs('other')).toMatchObject({ isJustified: true });
});

test('a book-only change is stored for that book', async () => {
  await setBookOnlyPrefs(true);
  await saveReadingPrefs({ fontSize: 24 });
  expect(await loadStoredPrefs(book.id)).toMatchObject({ fontSize: 24 });
});

test('a book-only change leaves other books unchanged', async () => {
  await setBookOnlyPrefs(true);
  await saveReadingPrefs({ fontSize: 24 });
  expect(await loadStoredPrefs('other')).toMatchObject({ fontSize: 17 });
});

test('disabling book-only preferences restores the defaults', async () => {
  await setBookOnlyPrefs(true);
  await saveReadingPrefs({ fontSize: 24 });
  await setBookOnlyPrefs(false);
  expect(await loadStoredPrefs(book.id)).toMatchObject({ fontSize: 17 });
});

test('a gesture zoom is not stored with another change', async () => {
  setGestureZoom(250);
  await saveReadingPrefs({ theme: 'sepia' });
  expect(await loadStoredPrefs(book.id)).toMatchObject({ zoom: 100 });
});

test('a saved zoom replaces a gesture zoom', async () => {
  setGestureZoom(250);
  await saveReadingPrefs({ zoom: 120 });
  expect(useReadingPrefs.getState().zoom).toBe(120);
});
