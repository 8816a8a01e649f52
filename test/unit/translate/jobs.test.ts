import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { TRANSLATIONS_ROOT } from '@/books/storageLayout';
import { createCollapsedRange } from '@/books/text/positions';
import { Tokenizer } from '@/books/translation/tokenizer';
import {
  deleteBookTranslations,
  deletePack,
  deleteTranslation,
} from '@/features/translate/services/deletion';
import {
  pauseTranslation,
  resumeTranslation,
  resumeInterruptedJobs,
  startTranslation,
  useJobStatus,
} from '@/features/translate/services/jobs';
import { PACKS_ROOT } from '@/features/translate/services/packs';
import {
  findTranslation,
  insertTranslation,
  listTranslations,
  updateTranslation,
  useTranslationStore,
} from '@/features/translate/services/translations';
import { createLocation } from '@/services/content/locations';
import { getDatabase } from '@/services/database';
import { getAdapter } from '@/services/device';
import { updateBook } from '@/services/library/books';

import { createEpub, createPdf } from '../../support/books';
import { importBook } from '../../support/library';
import {
  installRoute,
  loadTranslatedSentences,
  setUpTranslation,
  translateWholeBook,
  waitForState,
} from '../../support/translation';

const CHAPTERS = [0, 1, 2].map((chapterIndex) =>
  Array.from({ length: 30 }, (_, index) => `Line ${chapterIndex}-${index} ends.`),
);

let book;
let route;

setUpTranslation();
beforeEach(async () => {
  const chapters = CHAPTERS.map((sentences) => sentences.map((sentence) => `<p>${sentence}</p>`).join(''));
  book = await importBook(createEpub({ chapters }));
  route = await installRoute();
});

const getStoredBytes = () => getAdapter('files').getSize(TRANSLATIONS_ROOT);

async function startAndWaitForFirstBatch() {
  const firstBatch = new Promise((resolve) => onTestFinished(useJobStatus.subscribe(resolve)));
  const translation = await startTranslation(book.id, 'en', 'fr');
  await firstBatch;
  return translation;
}

async function translateFirstBatch() {
  const { id } = await startAndWaitForFirstBatch();
  await pauseTranslation(id);
  return findTranslation(id);
}

test('translates every sentence of an EPUB', async () => {
  const translation = await translateWholeBook(book);
  const sections = await Promise.all(
    CHAPTERS.map((_, index) => loadTranslatedSentences(book, translation, index)),
  );
  expect(sections.flat()).toEqual(CHAPTERS.flat().map((sentence) => sentence.toUpperCase()));
});

test('translates the text layer of a PDF', async () => {
  const pdf = await importBook(createPdf({ pages: ['It was late.', 'Nobody came.'] }));
  expect(await loadTranslatedSentences(pdf, await translateWholeBook(pdf), 1)).toEqual(['NOBODY CAME.']);
});

test('starts at the reading position', async () => {
  const offset = CHAPTERS[2].join('\n').indexOf(CHAPTERS[2][10]);
  await updateBook(book.id, {
    location: await createLocation(book, createCollapsedRange({ sectionIndex: 2, offset })),
  });
  const sentences = await loadTranslatedSentences(book, await translateFirstBatch(), 2);
  expect(sentences.findIndex(Boolean)).toBe(10);
});

test('progress increases in steps to 1', async () => {
  const values = [];
  onTestFinished(useTranslationStore.subscribe(({ translations }) => values.push(translations[0].progress)));
  await translateWholeBook(book);
  expect(values).toEqual(values.toSorted((first, second) => first - second));
  expect(values.slice(-2)).toEqual([0.99, 1]);
});

test('a paused translation resumes to completion', async () => {
  const { id, state } = await translateFirstBatch();
  expect(state).toBe('paused');
  await resumeTranslation(id);
  expect((await waitForState(id, 'done')).progress).toBe(1);
});

test('a job that was running at a kill does not translate saved sentences again', async () => {
  const translation = await translateFirstBatch();
  const savedCount = (await loadTranslatedSentences(book, translation, 0)).filter(Boolean).length;
  await updateTranslation(translation.id, { state: 'running' });
  const encodeText = vi.spyOn(Tokenizer.prototype, 'encodeText');
  await resumeInterruptedJobs();
  await waitForState(translation.id, 'done');
  expect(savedCount).toBeGreaterThan(0);
  expect(encodeText.mock.calls.flat()).toEqual(CHAPTERS.flat().slice(savedCount));
});

test('a job that was killed before its first batch is paused at startup', async () => {
  const { id } = await insertTranslation(book.id, 'en', 'fr');
  await resumeInterruptedJobs();
  expect(findTranslation(id).state).toBe('paused');
});

test('a second translation is queued until the first stops', async () => {
  await installRoute('en', 'de');
  const first = await startAndWaitForFirstBatch();
  const second = await startTranslation(book.id, 'en', 'de');
  expect(findTranslation(second.id).state).toBe('queued');
  await pauseTranslation(first.id);
  await waitForState(second.id, 'done');
});

test('a write error sets the state to failed and keeps the saved text', async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  const { id, sizeBytes } = await translateFirstBatch();
  vi.spyOn(getAdapter('files'), 'writeFile').mockRejectedValue(new Error('EIO'));
  await resumeTranslation(id);
  await waitForState(id, 'failed');
  expect(await getStoredBytes()).toBe(sizeBytes);
});

test('deleting a translation frees exactly sizeBytes', async () => {
  const translation = await translateWholeBook(book);
  expect(await getStoredBytes()).toBe(translation.sizeBytes);
  await deleteTranslation(translation);
  expect(await getStoredBytes()).toBe(0);
});

test('deleting a book stops its job and deletes its translations', async () => {
  await startAndWaitForFirstBatch();
  await getDatabase().runStatement('DELETE FROM books');
  await deleteBookTranslations(book.id);
  expect(listTranslations()).toEqual([]);
  expect(useJobStatus.getState().status).toBeNull();
  expect(await getStoredBytes()).toBe(0);
});

test('deleting a pack pauses the job that uses it', async () => {
  const { id } = await startAndWaitForFirstBatch();
  await deletePack(route[0].pack.id);
  expect(findTranslation(id).state).toBe('paused');
  expect(await getAdapter('files').getSize(PACKS_ROOT)).toBe(0);
});
