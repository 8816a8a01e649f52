/** Exact tags: the plural polyfill needs `Intl.Locale`, which Hermes lacks, to match any other form. */
export const UI_LANGUAGES = ['en', 'fr', 'es', 'pt', 'ig', 'zh'] as const;
export type UiLanguage = (typeof UI_LANGUAGES)[number];

/** Each language's name in that language. */
export const UI_LANGUAGE_AUTONYMS: Record<UiLanguage, string> = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
  pt: 'Português',
  ig: 'Igbo',
  zh: '中文',
};
