import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { UI_LANGUAGES } from '@/constants/languages';

import { findTranslationErrors, findUnusedKeys, type LocaleTree } from './locales/findLocaleErrors';

const SOURCE_DIRECTORIES = ['app', 'components', 'features', 'hooks', 'platform', 'services'];
/** app.config.ts reads these as properties. */
const NATIVE_KEY_PREFIX = 'permissions.';

function readLocale(language: string): LocaleTree {
  return JSON.parse(readFileSync(`locales/${language}.json`, 'utf8'));
}

function readSourceFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
}

const englishTree = readLocale('en');
const errors = [
  ...findUnusedKeys(englishTree, SOURCE_DIRECTORIES.flatMap(readSourceFiles).join('\n'))
    .filter((key) => !key.startsWith(NATIVE_KEY_PREFIX))
    .map((key) => `locales/en.json: unused key ${key}`),
  ...UI_LANGUAGES.flatMap((language) =>
    findTranslationErrors(englishTree, readLocale(language), language).map(
      (error) => `locales/${language}.json: ${error}`,
    ),
  ),
];

for (const error of errors) console.error(error);
if (errors.length > 0) process.exitCode = 1;
