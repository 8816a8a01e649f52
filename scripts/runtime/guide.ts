import { readFile } from 'node:fs/promises';

import { findAll, findOne, textContent } from 'domutils';

import { writeEpub } from '@/books/writer/writeEpub';
import { parseHtml } from '@/books/xml/parseHtml';
import { serializeXml } from '@/books/xml/serializeXml';
import { UI_LANGUAGES } from '@/constants/languages';
import type englishStrings from '@/locales/en.json';

import type { RuntimeFiles } from './bundleScript';

const GUIDE_CSS =
  'h1 { font-size: 1.5em; margin: 1.2em 0 0.8em; } p, ul { margin: 0 0 0.9em; } ul { padding-left: 1.2em; }';

/** Each `<section>` of the source becomes one chapter. */
async function buildGuide(language: string): Promise<Uint8Array> {
  const strings: typeof englishStrings = JSON.parse(await readFile(`locales/${language}.json`, 'utf8'));
  const sections = findAll(
    ({ name }) => name === 'section',
    parseHtml(await readFile(`assets/guide/${language}.html`, 'utf8')),
  );
  return writeEpub({
    identifier: 'urn:leafkeep:guide',
    title: strings.discover.guideTitle,
    author: strings.common.appName,
    language,
    css: GUIDE_CSS,
    chapters: sections.map((section) => ({
      title: textContent(findOne(({ name }) => name === 'h1', section) ?? []),
      bodyMarkup: serializeXml(section),
    })),
  });
}

export async function buildGuideFiles(): Promise<RuntimeFiles> {
  const files: RuntimeFiles = {};
  for (const language of UI_LANGUAGES) files[`guide-${language}.epub`] = await buildGuide(language);
  return files;
}
