import * as z from 'zod';

import { locatorSchema, pageRectSchema } from '@/books/locators/locator';
import { getDatabase, insertRow, updateRow, type SqlExecutor } from '@/services/database';

export const MAX_NOTE_LENGTH = 5000;
export const ANNOTATION_COLORS = ['yellow', 'green', 'blue', 'pink', 'orange'] as const;

export const annotationSchema = z.object({
  id: z.uuid(),
  bookId: z.uuid(),
  /** A note is a highlight with `noteText`. */
  type: z.enum(['highlight', 'note', 'bookmark']),
  colour: z.enum(ANNOTATION_COLORS),
  location: z.string(),
  /** Null for a bookmark, whose location is a single position. */
  quote: locatorSchema.shape.quote.nullable(),
  pageRects: z.array(pageRectSchema),
  /** The passage, or the first words of a bookmarked page. */
  selectedText: z.string().nullable(),
  noteText: z.string().max(MAX_NOTE_LENGTH).nullable(),
  /** The unsaved content of the note editor. */
  draftText: z.string().nullable(),
  createdAt: z.int(),
  updatedAt: z.int(),
});

export type Annotation = Readonly<z.infer<typeof annotationSchema>>;
export type AnnotationColor = Annotation['colour'];
export type AnnotationChanges = Partial<
  Pick<Annotation, 'type' | 'colour' | 'noteText' | 'draftText' | 'updatedAt'>
>;
export type AnnotationRow = Omit<Annotation, 'quote' | 'pageRects'> & {
  quote: string | null;
  pageRects: string;
};

export function convertRowToAnnotation(row: AnnotationRow): Annotation {
  return {
    ...row,
    quote: row.quote === null ? null : JSON.parse(row.quote),
    pageRects: JSON.parse(row.pageRects),
  };
}

export function convertAnnotationToRow({ quote, pageRects, ...fields }: Annotation): AnnotationRow {
  return { ...fields, quote: quote && JSON.stringify(quote), pageRects: JSON.stringify(pageRects) };
}

export async function listAnnotations(bookId: string): Promise<Annotation[]> {
  const rows = await getDatabase().queryRows<AnnotationRow>(
    'SELECT * FROM annotations WHERE bookId = ? ORDER BY createdAt',
    [bookId],
  );
  return rows.map(convertRowToAnnotation);
}

/** Inserts `annotation` and removes the record of its deletion, if any. */
export async function insertAnnotationRow(transaction: SqlExecutor, annotation: Annotation): Promise<void> {
  await transaction.runStatement('DELETE FROM deletedAnnotations WHERE id = ?', [annotation.id]);
  await insertRow(transaction, 'annotations', convertAnnotationToRow(annotation));
}

export function updateAnnotationRow(id: string, changes: AnnotationChanges): Promise<void> {
  return updateRow(getDatabase(), 'annotations', id, changes);
}

/** Deletes the annotation and records its ID with the current time. */
export async function deleteAnnotationRow(
  transaction: SqlExecutor,
  { id, bookId }: Annotation,
): Promise<void> {
  await transaction.runStatement('DELETE FROM annotations WHERE id = ?', [id]);
  await transaction.runStatement(
    'INSERT OR REPLACE INTO deletedAnnotations (id, bookId, deletedAt) VALUES (?, ?, ?)',
    [id, bookId, Date.now()],
  );
}
