import pLimit from 'p-limit';

import type { TextRange } from '@/books/text/types';
import { trackEvent } from '@/services/analytics';
import { resolveLocation, resolveLocator } from '@/services/content/locations';
import { getDatabase } from '@/services/database';
import { getAdapter } from '@/services/device';
import { i18n } from '@/services/i18n';
import type { Book } from '@/services/library/books';
import { showErrorToast, showToast } from '@/services/toasts';
import { yieldToEventLoop } from '@/utils/eventLoop';
import { logError } from '@/utils/logging';

import { useAnnotationStore, type AnnotationEntry } from '../store';
import {
  deleteAnnotationRow,
  insertAnnotationRow,
  listAnnotations,
  updateAnnotationRow,
  type Annotation,
  type AnnotationChanges,
} from './annotationRows';

/** The event loop runs after each batch, so that thousands of annotations do not block input. */
const RESOLUTION_BATCH_SIZE = 50;

/** Loads and writes run serially, so that a load cannot overwrite a later change in the store. */
const enqueueTask = pLimit(1);

function updateEntries(bookId: string, update: (entries: readonly AnnotationEntry[]) => AnnotationEntry[]) {
  const state = useAnnotationStore.getState();
  if (state.bookId === bookId) useAnnotationStore.setState({ entries: update(state.entries) });
}

async function resolveAnnotation(book: Book, annotation: Annotation): Promise<AnnotationEntry> {
  const { id, location, quote } = annotation;
  try {
    const range = await (quote ? resolveLocator(book, { location, quote }) : resolveLocation(book, location));
    return { annotation, range };
  } catch (error) {
    logError(`resolveAnnotation(${id})`, error);
    return { annotation, range: null };
  }
}

async function resolveAnnotations(
  book: Book,
  annotations: readonly Annotation[],
): Promise<AnnotationEntry[]> {
  const entries: AnnotationEntry[] = [];
  for (const annotation of annotations) {
    entries.push(await resolveAnnotation(book, annotation));
    if (entries.length % RESOLUTION_BATCH_SIZE === 0) await yieldToEventLoop();
  }
  return entries;
}

export function loadAnnotations(book: Book): Promise<void> {
  return enqueueTask(async () => {
    if (useAnnotationStore.getState().bookId !== book.id)
      useAnnotationStore.setState({ bookId: book.id, entries: [], status: 'loading' });
    try {
      const entries = await resolveAnnotations(book, await listAnnotations(book.id));
      useAnnotationStore.setState({ entries, status: 'ready' });
    } catch (error) {
      logError(`loadAnnotations(${book.id})`, error);
      useAnnotationStore.setState({ status: 'failed' });
    }
  });
}

function insertEntry(entry: AnnotationEntry): Promise<void> {
  return enqueueTask(async () => {
    await getDatabase().runTransaction((transaction) => insertAnnotationRow(transaction, entry.annotation));
    updateEntries(entry.annotation.bookId, (entries) => [...entries, entry]);
  });
}

export async function createAnnotation(
  fields: Omit<Annotation, 'id' | 'noteText' | 'draftText' | 'createdAt' | 'updatedAt'>,
  range: TextRange,
): Promise<Annotation> {
  const createdAt = Date.now();
  const id = getAdapter('random').createUuid();
  const annotation = { ...fields, id, noteText: null, draftText: null, createdAt, updatedAt: createdAt };
  await insertEntry({ annotation, range });
  trackEvent('annotation_created');
  return annotation;
}

/** Changes `annotation` in the store only. */
export function updateEntry({ id, bookId }: Annotation, changes: AnnotationChanges): void {
  updateEntries(bookId, (entries) =>
    entries.map((entry) =>
      entry.annotation.id === id ? { ...entry, annotation: { ...entry.annotation, ...changes } } : entry,
    ),
  );
}

export function updateAnnotation(annotation: Annotation, changes: AnnotationChanges): Promise<void> {
  return enqueueTask(async () => {
    await updateAnnotationRow(annotation.id, changes);
    updateEntry(annotation, changes);
  });
}

export function deleteAnnotation(annotation: Annotation): Promise<void> {
  return enqueueTask(async () => {
    await getDatabase().runTransaction((transaction) => deleteAnnotationRow(transaction, annotation));
    updateEntries(annotation.bookId, (entries) =>
      entries.filter((entry) => entry.annotation.id !== annotation.id),
    );
  });
}

/** A restored annotation gets a new `updatedAt`, so that it outranks a deletion recorded in a backup. */
export async function deleteWithUndo({ annotation, range }: AnnotationEntry): Promise<void> {
  const restoreAnnotation = () =>
    insertEntry({ annotation: { ...annotation, updatedAt: Date.now() }, range }).catch(showErrorToast);
  await deleteAnnotation(annotation);
  showToast({
    message: i18n.t(`annotations.deleted.${annotation.type}`),
    action: { label: i18n.t('annotations.undo'), onPress: restoreAnnotation },
  });
}
