import { comparePositions } from '@/books/text/positions';
import type { TextRange } from '@/books/text/types';
import { createLocator } from '@/services/content/locations';
import type { SelectedPassage } from '@/services/reading/selection';

import { openNoteEditor, useAnnotationStore, type AnnotationEntry } from '../store';
import { updateAnnotationRow, type Annotation, type AnnotationColor } from './annotationRows';
import { createAnnotation, updateAnnotation, updateEntry } from './annotations';

/** Returns the highlight or note that covers exactly `range`. */
export function findHighlight(entries: readonly AnnotationEntry[], { start, end }: TextRange) {
  return entries.find(
    ({ range }) =>
      range && comparePositions(range.start, start) === 0 && comparePositions(range.end, end) === 0,
  );
}

export function changeColor(annotation: Annotation, colour: AnnotationColor): Promise<void> {
  return updateAnnotation(annotation, { colour, updatedAt: Date.now() });
}

async function createHighlight({ book, range, text, pageRects }: SelectedPassage, colour: AnnotationColor) {
  const { location, quote } = await createLocator(book, range);
  return createAnnotation(
    { bookId: book.id, type: 'highlight', colour, location, quote, pageRects, selectedText: text },
    range,
  );
}

/** Highlights `passage`, or changes the color of its existing highlight. */
export async function highlightPassage(passage: SelectedPassage, color: AnnotationColor): Promise<void> {
  const entry = findHighlight(useAnnotationStore.getState().entries, passage.range);
  await (entry ? changeColor(entry.annotation, color) : createHighlight(passage, color));
}

/** The passage is highlighted first, so that a dismissed draft can be reached from the page and the list. */
export async function editPassageNote(passage: SelectedPassage): Promise<void> {
  const entry = findHighlight(useAnnotationStore.getState().entries, passage.range);
  openNoteEditor((entry?.annotation ?? (await createHighlight(passage, 'yellow'))).id);
}

/** Updates the store first, so that the draft can be reopened even if the write fails. */
export function saveDraft(annotation: Annotation, text: string): Promise<void> {
  const changes = { draftText: text === (annotation.noteText ?? '') ? null : text };
  updateEntry(annotation, changes);
  return updateAnnotationRow(annotation.id, changes);
}

/** A blank `text` converts a note back to a highlight. */
export function saveNote(annotation: Annotation, text: string): Promise<void> {
  const noteText = text.trim() || null;
  const type = noteText ? 'note' : 'highlight';
  return updateAnnotation(annotation, { type, noteText, draftText: null, updatedAt: Date.now() });
}
