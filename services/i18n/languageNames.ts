import type { UiLanguage } from '@/constants/languages';
import { parseLanguageTag } from '@/utils/languageTags';

import { matchUiLanguage } from './uiLanguage';

interface DisplayNames {
  languages: Record<string, string>;
  regions: Record<string, string>;
}

/** Hermes has no `Intl.DisplayNames`, so scripts/buildDisplayNames.ts generates these files. */
const NAME_LOADERS: Record<UiLanguage, () => DisplayNames> = {
  en: () => require('../../assets/generated/displayNames/en.json'),
  fr: () => require('../../assets/generated/displayNames/fr.json'),
  es: () => require('../../assets/generated/displayNames/es.json'),
  pt: () => require('../../assets/generated/displayNames/pt.json'),
  ig: () => require('../../assets/generated/displayNames/ig.json'),
  zh: () => require('../../assets/generated/displayNames/zh.json'),
};

/**
 * Returns the name of `tag` in `uiLanguage`, with the region if `tag` has one: `French`,
 * `English (United Kingdom)`. An unknown language is returned as `tag`.
 */
export function getLanguageName(tag: string, uiLanguage: string): string {
  const { languages, regions } = NAME_LOADERS[matchUiLanguage([uiLanguage])]();
  const { languageCode, regionCode } = parseLanguageTag(tag);
  const languageName = Object.hasOwn(languages, languageCode) && languages[languageCode];
  if (!languageName) return tag;
  const regionName = regionCode && regions[regionCode];
  return regionName ? `${languageName} (${regionName})` : languageName;
}

/** Returns the canonical code of every language that has an ISO 639-1 code or CLDR locale data. */
export function listLanguageCodes(): readonly string[] {
  return require('../../assets/generated/displayNames/codes.json');
}
