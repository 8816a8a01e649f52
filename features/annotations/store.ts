import { create } from 'zustand';

import type { TextRange } from '@/books/text/types';
import { useReaderSession } from '@/services/reading/session';

import type { Annotation } from './services/annotationRows';

export interface AnnotationEntry {
  readonly annotation: Annotation;
  /** Null when the passage cannot be found in the book. */
  readonly range: TextRange | null;
}

interface AnnotationState {
  bookId: string | null;
  /** The annotations of `bookId`, updated after each committed write. */
  entries: readonly AnnotationEntry[];
  status: 'loading' | 'ready' | 'failed';
  /** The annotation that the note editor shows. */
  editedId: string | null;
}

const NO_ENTRIES: readonly AnnotationEntry[] = [];

export const useAnnotationStore = create<AnnotationState>(() => ({
  bookId: null,
  entries: NO_ENTRIES,
  status: 'loading',
  editedId: null,
}));

/** Returns the annotations of the open book. */
export function useAnnotationEntries(): readonly AnnotationEntry[] {
  const openBookId = useReaderSession(({ session }) => session?.book.id);
  return useAnnotationStore(({ bookId, entries }) => (bookId === openBookId ? entries : NO_ENTRIES));
}

export function openNoteEditor(annotationId: string): void {
  useAnnotationStore.setState({ editedId: annotationId });
}

export function closeNoteEditor(): void {
  useAnnotationStore.setState({ editedId: null });
}
