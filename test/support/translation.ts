import { afterEach, beforeEach, expect, vi } from 'vitest';

import { createUppercaseModel } from '@/dev/shared/uppercaseModel';
import { findRoute } from '@/features/translate/services/catalog';
import { pauseTranslation, startTranslation } from '@/features/translate/services/jobs';
import { evictIdleModels } from '@/features/translate/services/modelCache';
import { downloadPack, loadInstalledPacks } from '@/features/translate/services/packs';
import { loadSectionFile } from '@/features/translate/services/sectionFiles';
import {
  findTranslation,
  listTranslations,
  loadTranslations,
} from '@/features/translate/services/translations';
import { installAdapters } from '@/services/device';

import { sendRange, startFileMirror } from './fileMirror';
import { setUpTemporaryLibrary } from './library';

/** Gives each test an empty library, and stops its jobs and releases its models afterwards. */
export function setUpTranslation() {
  setUpTemporaryLibrary();
  beforeEach(async () => {
    installAdapters({ wakeLock: { acquireLock: () => () => undefined } });
    await Promise.all([loadTranslations(), loadInstalledPacks()]);
  });
  afterEach(async () => {
    for (const { id } of listTranslations()) await pauseTranslation(id);
    evictIdleModels();
  });
}

/** Downloads `archive` from a loopback server as `pack`. Resolves with whether it was installed. */
export async function installArchive(pack, archive) {
  const mirror = await startFileMirror((request, response) => sendRange(request, response, archive));
  return downloadPack({ ...pack, url: mirror.url }).finally(mirror.stopServer);
}

/** Installs the upper-casing model for each step from `sourceLanguage` to `targetLanguage`. */
export async function installRoute(sourceLanguage = 'en', targetLanguage = 'fr') {
  const route = findRoute(sourceLanguage, targetLanguage);
  for (const { pack } of route) {
    const targetTokens = pack.pairs.flatMap(({ targetToken }) => targetToken ?? []);
    expect(await installArchive(pack, await createUppercaseModel({ targetTokens }))).toBe(true);
  }
  return route;
}

export async function waitForState(translationId, expectedState) {
  await vi.waitFor(() => expect(findTranslation(translationId).state).toBe(expectedState), 50_000);
  return findTranslation(translationId);
}

export async function translateWholeBook(book, targetLanguage = 'fr') {
  const { id } = await startTranslation(book.id, 'en', targetLanguage);
  return waitForState(id, 'done');
}

/** Returns the saved translation of each sentence of a section, or undefined where there is none. */
export async function loadTranslatedSentences(book, translation, sectionIndex) {
  const { sentences, translationsBySource } = await loadSectionFile(book, translation, sectionIndex);
  return sentences.map(({ text }) => translationsBySource.get(text));
}
