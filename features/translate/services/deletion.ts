import { STAGING_ROOT, TRANSLATIONS_ROOT } from '@/books/storageLayout';
import { getAdapter } from '@/services/device';

import { findRoute } from './catalog';
import { pauseTranslation } from './jobs';
import { evictIdleModels } from './modelCache';
import { getPackDirectory, loadInstalledPacks } from './packs';
import { deleteTranslationRow, listTranslations, loadTranslations, type Translation } from './translations';

/** The files go first, so that a kill cannot leave files that no row lists. */
export async function deleteTranslation({ id, outputPath }: Translation): Promise<void> {
  await pauseTranslation(id);
  await getAdapter('files').deletePath(outputPath);
  await deleteTranslationRow(id);
}

/** Runs after the book's row is deleted, which cascades to the rows of its translations. */
export async function deleteBookTranslations(bookId: string): Promise<void> {
  const translations = listTranslations().filter((translation) => translation.bookId === bookId);
  await loadTranslations();
  for (const { id } of translations) await pauseTranslation(id);
  await getAdapter('files').deletePath(`${TRANSLATIONS_ROOT}/${bookId}`);
}

/** Pauses the translations that need the pack. Their saved text stays readable. */
export async function deletePack(packId: string): Promise<void> {
  for (const { id, sourceLanguage, targetLanguage } of listTranslations()) {
    const usesPack = findRoute(sourceLanguage, targetLanguage)?.some(({ pack }) => pack.id === packId);
    if (usesPack) await pauseTranslation(id);
  }
  evictIdleModels();
  // Renaming is atomic, so a kill cannot leave a partial pack that counts as installed.
  const files = getAdapter('files');
  const stagingDirectory = `${STAGING_ROOT}/${packId}`;
  await files.movePath(getPackDirectory(packId), stagingDirectory);
  await files.deletePath(stagingDirectory);
  await loadInstalledPacks();
}
