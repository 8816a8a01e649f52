import { create } from 'zustand';

import { START_POSITION } from '@/books/text/positions';
import type { TextPosition } from '@/books/text/types';
import { findTocIndex } from '@/books/toc';
import { trackActiveWork } from '@/services/activeWork';
import { trackEvent } from '@/services/analytics';
import { resolveLocation } from '@/services/content/locations';
import { loadManifest } from '@/services/content/preparedFiles';
import { getAdapter } from '@/services/device';
import { findBook, type Book } from '@/services/library/books';
import { getSession } from '@/services/reading/session';
import { showErrorToast } from '@/services/toasts';
import { isStorageFullError } from '@/utils/codedError';
import { logError } from '@/utils/logging';

import { findRoute } from './catalog';
import { translateBook } from './translateBook';
import {
  insertTranslation,
  isInProgress,
  listTranslations,
  updateTranslation,
  useTranslationStore,
  type Translation,
} from './translations';

const MAX_UNFINISHED_PROGRESS = 0.99;
const MIN_ESTIMATE_INTERVAL_MS = 5000;

interface JobStatus {
  translationId: string;
  /** The section that was saved last. */
  sectionIndex: number;
  chapterLabel: string | null;
  remainingSeconds: number | null;
}

/** Changes each time that the running job saves a section file. */
export const useJobStatus = create<{ status: JobStatus | null }>(() => ({ status: null }));

let activeJob: { translationId: string; controller: AbortController; completion: Promise<void> } | null =
  null;

/** Returns a function that gives the reading position in `book`, also after the reader has closed. */
async function createPositionGetter(book: Book): Promise<() => TextPosition> {
  let position = (await resolveLocation(book, book.location))?.start ?? START_POSITION;
  return () => {
    const session = getSession();
    if (session?.book.id === book.id && session.position) position = session.position;
    return position;
  };
}

async function translateWithProgress(translation: Translation, signal: AbortSignal): Promise<void> {
  const { id: translationId, bookId, sourceLanguage, targetLanguage, outputPath } = translation;
  const book = findBook(bookId);
  const route = findRoute(sourceLanguage, targetLanguage);
  if (!book || !route)
    throw new Error(`Book ${bookId} has no route from ${sourceLanguage} to ${targetLanguage}`);
  const { toc } = await loadManifest(book);
  const getStartPosition = await createPositionGetter(book);
  let { progress } = translation;
  let sizeBytes = await getAdapter('files').getSize(outputPath);
  await updateTranslation(translationId, { state: 'queued', sizeBytes });

  // The estimate excludes the model's load time and any time in the background.
  let estimateStart: { time: number; progress: number } | null = null;
  const removeListener = getAdapter('lifecycle').addListener(() => (estimateStart = null));
  try {
    for await (const update of translateBook({ book, translation, route, signal, getStartPosition })) {
      progress += update.addedProgress;
      sizeBytes += update.addedBytes;
      await updateTranslation(translationId, {
        state: 'running',
        progress: Math.min(progress, MAX_UNFINISHED_PROGRESS),
        sizeBytes,
      });

      estimateStart ??= { time: Date.now(), progress };
      const elapsedMs = Date.now() - estimateStart.time;
      const remainingMs = (elapsedMs * (1 - progress)) / (progress - estimateStart.progress);
      const remainingSeconds = elapsedMs < MIN_ESTIMATE_INTERVAL_MS ? null : remainingMs / 1000;
      const chapterLabel = toc[findTocIndex(toc, update.position)]?.label ?? null;
      const { sectionIndex } = update.position;
      useJobStatus.setState({ status: { translationId, sectionIndex, chapterLabel, remainingSeconds } });
    }
  } finally {
    removeListener();
  }
  await updateTranslation(translationId, { state: 'done', progress: 1 });
}

/** Updates the store first, because the database cannot record the failure when the disk is full. */
async function recordFailure(translationId: string, error: unknown): Promise<void> {
  if (isStorageFullError(error)) showErrorToast(error);
  else logError(`Translation ${translationId}`, error);
  const translations = listTranslations().map((translation): Translation =>
    translation.id === translationId ? { ...translation, state: 'failed' } : translation,
  );
  useTranslationStore.setState({ translations });
  await updateTranslation(translationId, { state: 'failed' }).catch(showErrorToast);
}

async function runJob(translation: Translation, signal: AbortSignal): Promise<void> {
  // Translation is suspended when the screen locks.
  const releaseWakeLock = getAdapter('wakeLock').acquireLock('translation');
  try {
    await trackActiveWork(translateWithProgress(translation, signal));
  } catch (error) {
    if (signal.aborted) await updateTranslation(translation.id, { state: 'paused' }).catch(showErrorToast);
    else await recordFailure(translation.id, error);
  }
  releaseWakeLock();
  activeJob = null;
  useJobStatus.setState({ status: null });
  runNextJob();
}

function findNextJob(): Translation | undefined {
  return listTranslations().find(({ state }) => state === 'running') ?? listTranslations().find(isInProgress);
}

function runNextJob(): void {
  const translation = findNextJob();
  if (activeJob || !translation) return;
  const controller = new AbortController();
  activeJob = {
    translationId: translation.id,
    controller,
    completion: runJob(translation, controller.signal),
  };
}

/**
 * Continues after a killed process. A job is `queued` until it saves a batch, so one that is still queued
 * may have crashed the app while loading its model. It is paused, so that it cannot crash every launch.
 */
export async function resumeInterruptedJobs(): Promise<void> {
  const translation = findNextJob();
  if (translation?.state === 'queued') await updateTranslation(translation.id, { state: 'paused' });
  runNextJob();
}

export async function startTranslation(
  bookId: string,
  sourceLanguage: string,
  targetLanguage: string,
): Promise<Translation> {
  const translation = await insertTranslation(bookId, sourceLanguage, targetLanguage);
  trackEvent('translation_started');
  runNextJob();
  return translation;
}

export async function resumeTranslation(translationId: string): Promise<void> {
  await updateTranslation(translationId, { state: 'queued' });
  runNextJob();
}

/** Resolves once the job has stopped writing. */
export async function pauseTranslation(translationId: string): Promise<void> {
  const isQueued = listTranslations().some(({ id, state }) => id === translationId && state === 'queued');
  if (isQueued) await updateTranslation(translationId, { state: 'paused' });
  if (activeJob?.translationId !== translationId) return;
  activeJob.controller.abort();
  await activeJob.completion;
}
