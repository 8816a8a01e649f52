import pLimit from 'p-limit';
import { create } from 'zustand';

import type { BookManifest } from '@/books/manifest';
import { CACHE_VERSION_NAME, getBookPaths, PREPARED_ROOT } from '@/books/storageLayout';
import { isPreparationPending } from '@/services/content/preparationQueue';
import { loadTextChunk } from '@/services/content/preparedFiles';
import { getAdapter } from '@/services/device';
import { findBook, useBookStore, type Book } from '@/services/library/books';
import { getSession, useReaderSession } from '@/services/reading/session';
import { scheduleTask } from '@/services/scheduler';
import { createDeferred } from '@/utils/deferred';
import { logError } from '@/utils/logging';

import { createIndexWriter, loadTextVersions, removeFromIndex } from './searchIndex';

/** Keeps indexing away from the start of the app and from a running series of imports. */
const UPDATE_DELAY_MS = 2000;
/** A displayed search runs again at most this often during a long update. */
const REVISION_INTERVAL_MS = 2000;

/** `revision` increases when books have been added to the index. */
export const useIndexStatus = create(() => ({ pendingBookCount: 0, revision: 0 }));

const enqueueTask = pLimit(1);
/** Books without a readable text layer. Preparing a book replaces its object, which causes a new attempt. */
const skippedBooks = new WeakSet<Book>();
let updateTimeout: ReturnType<typeof setTimeout> | undefined;

/** The language and the page count reveal a TXT that a restore brought back in another encoding. */
function getTextVersion({ contentHash, language, pageCount }: Book): string {
  return [CACHE_VERSION_NAME, contentHash, language, pageCount].join(':');
}

async function waitForClosedReader(): Promise<void> {
  while (getSession()) {
    const sessionChange = createDeferred<unknown>();
    const unsubscribe = useReaderSession.subscribe(sessionChange.resolve);
    await sessionChange.promise;
    unsubscribe();
  }
}

/** Reads the prepared files directly, so that it evicts nothing from their cache. Returns false when there are none. */
async function indexBook(book: Book): Promise<boolean> {
  const files = getAdapter('files');
  const paths = getBookPaths(book.id);
  await waitForClosedReader();
  if (!(await files.hasPath(paths.manifest))) return false;
  const manifest: BookManifest = JSON.parse(await files.readText(paths.manifest));
  const writer = await createIndexWriter(book.id);
  for (const [chunkIndex, startSectionIndex] of manifest.chunkStartIndexes.entries()) {
    const json = await files.readText(paths.getTextChunk(chunkIndex)).catch(() => null);
    await waitForClosedReader();
    if (!findBook(book.id)) return false;
    await scheduleTask('indexing', async () =>
      writer.addSections(json ? JSON.parse(json) : await loadTextChunk(book, chunkIndex), startSectionIndex),
    );
  }
  await writer.markComplete(getTextVersion(book));
  return true;
}

/** Lists the prepared directory once, so that an unprepared book costs no file system call. */
async function listPendingBooks(textVersions: ReadonlyMap<string, string | null>): Promise<Book[]> {
  const staleBooks = useBookStore
    .getState()
    .books.filter((book) => !skippedBooks.has(book) && textVersions.get(book.id) !== getTextVersion(book));
  if (staleBooks.length === 0) return [];
  const preparedIds = new Set(
    (await getAdapter('files').listDirectory(PREPARED_ROOT)).map(({ name }) => name),
  );
  return staleBooks.filter(({ id }) => preparedIds.has(id) || isPreparationPending(id));
}

/** Indexes every prepared book that is new or changed, and removes those that left the library. */
export function updateIndex(): Promise<void> {
  return enqueueTask(async () => {
    const textVersions = await loadTextVersions();
    const bookIds = new Set(useBookStore.getState().books.map(({ id }) => id));
    for (const bookId of textVersions.keys()) if (!bookIds.has(bookId)) await removeFromIndex(bookId);

    const pendingBooks = await listPendingBooks(textVersions);
    const preparedBooks = pendingBooks.filter(({ id }) => !isPreparationPending(id));
    useIndexStatus.setState({ pendingBookCount: pendingBooks.length });
    let revisionTime = Date.now();
    for (const [index, book] of preparedBooks.entries()) {
      const isIndexed = await indexBook(book).catch((error: unknown) => {
        if (findBook(book.id)) logError(`indexBook(${book.id})`, error);
      });
      if (!isIndexed) skippedBooks.add(book);
      if (index + 1 < preparedBooks.length && Date.now() - revisionTime < REVISION_INTERVAL_MS) continue;
      revisionTime = Date.now();
      useIndexStatus.setState(({ revision }) => ({
        pendingBookCount: pendingBooks.length - index - 1,
        revision: revision + 1,
      }));
    }
  });
}

export function requestIndexUpdate(): void {
  // An update that has not started yet will see the current books.
  if (enqueueTask.pendingCount > 0 || getSession()) return;
  updateIndex()
    .then(() => {
      // The remaining books are still being prepared.
      if (useIndexStatus.getState().pendingBookCount > 0) scheduleIndexUpdate();
    })
    .catch((error: unknown) => logError('updateIndex', error));
}

function scheduleIndexUpdate(): void {
  clearTimeout(updateTimeout);
  updateTimeout = setTimeout(requestIndexUpdate, UPDATE_DELAY_MS);
}

export async function reindexBook(bookId: string): Promise<void> {
  await removeFromIndex(bookId);
  requestIndexUpdate();
}

export function startIndexer(): void {
  useBookStore.subscribe(scheduleIndexUpdate);
  useReaderSession.subscribe(({ session }) => {
    if (!session) scheduleIndexUpdate();
  });
  if (useBookStore.getState().books.length > 0) scheduleIndexUpdate();
}
