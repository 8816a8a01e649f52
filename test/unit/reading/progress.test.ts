import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { loadManifest } from '@/services/content/preparedFiles';
import { getAdapter } from '@/services/device';
import { findBook } from '@/services/library/books';
import { flushProgress, flushProgressOnBackground } from '@/services/reading/progress';
import { reportLocation, updateSession, useReaderSession } from '@/services/reading/session';
import { createPdf } from '@/test/support/books';
import { importBook, setUpTemporaryLibrary } from '@/test/support/library';

setUpTemporaryLibrary();

let book;

beforeEach(async () => {
  book = await importBook(createPdf());
  useReaderSession.setState({
    session: { id: 1, book: { ...book, location: '3' }, manifest: await loadManifest(book), report: null },
  });
  vi.useFakeTimers({ toFake: ['setTimeout'] });
});

afterEach(async () => {
  await vi.runAllTimersAsync();
  vi.useRealTimers();
});

function reportPage(sectionIndex, cause = 'turn') {
  reportLocation(1, { position: { sectionIndex, offset: 0 }, isAtEnd: false, cause });
}

test('a second turn is saved only after the 2 second interval', async () => {
  reportPage(1);
  reportPage(2);
  await vi.advanceTimersByTimeAsync(1999);
  expect(findBook(book.id).location).toBe('2');
  await vi.advanceTimersByTimeAsync(1);
  expect(findBook(book.id)).toMatchObject({ location: '3', progress: 0.75 });
});

test('a throttled position is saved when the app enters the background', async () => {
  const addListener = vi.spyOn(getAdapter('lifecycle'), 'addListener');
  flushProgressOnBackground();
  reportPage(1);
  reportPage(2);
  addListener.mock.calls[0][0](false);
  await vi.advanceTimersByTimeAsync(0);
  expect(findBook(book.id).location).toBe('3');
});

test.each(['restore', 'layout'])('a %s report does not overwrite the saved location', async (cause) => {
  reportPage(0, cause);
  await flushProgress();
  expect(findBook(book.id).location).toBe('');
});

test('a first opening saves its location without a timestamp', async () => {
  updateSession(1, { book });
  reportPage(0, 'restore');
  await flushProgress();
  expect(findBook(book.id)).toMatchObject({ location: '1', locationUpdatedAt: null });
});
