import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/ig.js';
import '@formatjs/intl-pluralrules/locale-data/pt.js';
import '@formatjs/intl-pluralrules/locale-data/zh.js';

import { createInstance, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { UiLanguage } from '@/constants/languages';
import type en from '@/locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type TranslationKey = ParseKeys;

/** Metro evaluates a module at its first `require`, so an unused language costs nothing at startup. */
const RESOURCE_LOADERS: Record<UiLanguage, () => object> = {
  en: () => require('../../locales/en.json'),
  fr: () => require('../../locales/fr.json'),
  es: () => require('../../locales/es.json'),
  pt: () => require('../../locales/pt.json'),
  ig: () => require('../../locales/ig.json'),
  zh: () => require('../../locales/zh.json'),
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  // `npm run check` guarantees that every language has every key.
  fallbackLng: false,
  resources: Object.fromEntries(
    Object.entries(RESOURCE_LOADERS).map(([language, loadResource]) => [
      language,
      {
        get translation() {
          return loadResource();
        },
      },
    ]),
  ),
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
});
