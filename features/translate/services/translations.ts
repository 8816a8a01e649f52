import * as z from 'zod';
import { create } from 'zustand';

import { TRANSLATIONS_ROOT } from '@/books/storageLayout';
import { getDatabase, insertRow, updateRow } from '@/services/database';
import { getAdapter } from '@/services/device';

export const translationSchema = z.object({
  id: z.uuid(),
  bookId: z.uuid(),
  sourceLanguage: z.string(),
  targetLanguage: z.string(),
  state: z.enum(['queued', 'running', 'paused', 'done', 'failed']),
  progress: z.number().min(0).max(1),
  /** The directory of the section files. */
  outputPath: z.string(),
  sizeBytes: z.int().nonnegative(),
  /** Not null for the one translation of a book that its reader displays or offers. */
  viewMode: z.enum(['original', 'translation', 'both']).nullable(),
  updatedAt: z.int(),
});

export type Translation = Readonly<z.infer<typeof translationSchema>>;
export type ViewMode = NonNullable<Translation['viewMode']>;

/** An in-memory copy of the `translations` table, updated after each committed write. */
export const useTranslationStore = create<{ translations: readonly Translation[] }>(() => ({
  translations: [],
}));

export function listTranslations(): readonly Translation[] {
  return useTranslationStore.getState().translations;
}

export function findTranslation(translationId: string): Translation | undefined {
  return listTranslations().find(({ id }) => id === translationId);
}

export function findViewedTranslation(translations: readonly Translation[], bookId: string | undefined) {
  return translations.find((translation) => translation.bookId === bookId && translation.viewMode !== null);
}

export function isInProgress({ state }: Translation): boolean {
  return state === 'queued' || state === 'running';
}

export async function loadTranslations(): Promise<void> {
  const translations = await getDatabase().queryRows<Translation>(
    'SELECT * FROM translations ORDER BY rowid',
  );
  useTranslationStore.setState({ translations });
}

export function getOutputPath({ id, bookId }: Pick<Translation, 'id' | 'bookId'>): string {
  return `${TRANSLATIONS_ROOT}/${bookId}/${id}`;
}

export async function insertTranslation(
  bookId: string,
  sourceLanguage: string,
  targetLanguage: string,
): Promise<Translation> {
  const id = getAdapter('random').createUuid();
  const translation: Translation = {
    id,
    bookId,
    sourceLanguage,
    targetLanguage,
    state: 'queued',
    progress: 0,
    outputPath: getOutputPath({ id, bookId }),
    sizeBytes: 0,
    viewMode: null,
    updatedAt: Date.now(),
  };
  await insertRow(getDatabase(), 'translations', translation);
  await loadTranslations();
  return translation;
}

export async function updateTranslation(
  translationId: string,
  changes: Partial<Pick<Translation, 'state' | 'progress' | 'sizeBytes'>>,
): Promise<void> {
  await updateRow(getDatabase(), 'translations', translationId, { ...changes, updatedAt: Date.now() });
  await loadTranslations();
}

/** Also clears the mode of the book's other translations. */
export async function saveViewMode({ id, bookId }: Translation, viewMode: ViewMode | null): Promise<void> {
  await getDatabase().runStatement(
    'UPDATE translations SET viewMode = CASE WHEN id = ? THEN ? END WHERE bookId = ?',
    [id, viewMode, bookId],
  );
  await loadTranslations();
}

export async function deleteTranslationRow(translationId: string): Promise<void> {
  await getDatabase().runStatement('DELETE FROM translations WHERE id = ?', [translationId]);
  await loadTranslations();
}
