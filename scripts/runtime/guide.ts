import { readFile } from 'node:fs/promises';

import { findAll, findOne, textContent } from 'domutils';

import { writeEpub } from '@/books/writer/writeEpub';
import { parseHtml } from '@/books/xml/parseHtml';
import { serializeXml } from '@/books/xml/serializeXml';
import englishStrings from '@/locales/en.json';

import type { RuntimeFiles } from './bundleScript';

const GUIDE_CSS =
  'h1 { font-size: 1.5em; margin: 1.2em 0 0.8em; } p, ul { margin: 0 0 0.9em; } ul { padding-left: 1.2em; }';

/** Builds the guide. Each `<section>` of its source becomes one chapter. */
export async function buildGuideFiles(): Promise<RuntimeFiles> {
  const sections = findAll(
    ({ name }) => name === 'section',
    parseHtml(await readFile('assets/guide/en.html', 'utf8')),
  );
  const guide = await writeEpub({
    identifier: 'urn:leafkeep:guide',
    title: englishStrings.discover.guideTitle,
    author: englishStrings.common.appName,
    language: 'en',
    css: GUIDE_CSS,
    chapters: sections.map((section) => ({
      title: textContent(findOne(({ name }) => name === 'h1', section) ?? []),
      bodyMarkup: serializeXml(section),
    })),
  });
  return { 'guide.epub': guide };
}
