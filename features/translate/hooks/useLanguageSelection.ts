import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Book } from '@/services/library/books';
import { saveSetting, useSettings } from '@/services/settings';
import { showErrorToast } from '@/services/toasts';

import { findRoute, listTargetLanguages, matchSourceLanguage, type Route } from '../services/catalog';
import { useInstalledPacks } from '../services/packs';
import { findViewedTranslation, useTranslationStore } from '../services/translations';

export interface LanguageSelection {
  sourceLanguage: string | null;
  targetLanguage: string | null;
  route: Route | null;
  isInstalled: boolean;
  selectSourceLanguage(language: string): void;
  selectTargetLanguage(language: string): void;
}

/** The languages to translate `book` between. The target defaults to the last used, then to the interface's. */
export function useLanguageSelection(book: Book): LanguageSelection {
  const { i18n } = useTranslation();
  const installedPacks = useInstalledPacks();
  const lastTarget = useSettings((settings) => settings.translationLanguage);
  const viewedSource = useTranslationStore(
    ({ translations }) => findViewedTranslation(translations, book.id)?.sourceLanguage,
  );
  const [selectedSource, selectSourceLanguage] = useState(viewedSource);

  const sourceLanguage = selectedSource ?? matchSourceLanguage(book.language ?? '');
  const targets = sourceLanguage ? listTargetLanguages(sourceLanguage) : [];
  const targetLanguage =
    [lastTarget, i18n.language].find((language) => language && targets.includes(language)) ?? null;
  const route = sourceLanguage && targetLanguage ? findRoute(sourceLanguage, targetLanguage) : null;
  return {
    sourceLanguage,
    targetLanguage,
    route,
    isInstalled: route?.every(({ pack }) => installedPacks[pack.id] !== undefined) ?? false,
    selectSourceLanguage,
    selectTargetLanguage: (language) =>
      void saveSetting('translationLanguage', language).catch(showErrorToast),
  };
}
