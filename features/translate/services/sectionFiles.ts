import pLimit from 'p-limit';

import type { BookManifest } from '@/books/manifest';
import { STAGING_ROOT } from '@/books/storageLayout';
import type { OffsetRange } from '@/books/text/extractText';
import { extractSentences, type Sentence } from '@/books/text/sentences';
import { BLOCK_SEPARATOR } from '@/books/text/types';
import { loadManifest, loadSectionText } from '@/services/content/preparedFiles';
import { getAdapter } from '@/services/device';
import type { Book } from '@/services/library/books';
import { getItemAt } from '@/utils/arrays';

import type { SentencePair } from '../engine/translateSentences';
import type { Translation } from './translations';

/**
 * A section file is a JSON array of `[source, translation]` sentence pairs. It holds no offsets, so a change
 * to the prepared text can leave a sentence untranslated but cannot misalign it.
 */
export interface SectionFile {
  path: string;
  sourceText: string;
  sentences: Sentence[];
  translationsBySource: Map<string, string>;
}

/** Replacing a file is not atomic for a concurrent reader on every platform. */
const runExclusively = pLimit(1);

/** Names a section by its PDF page, or by its spine item and its part of that item. */
function getFileName(manifest: BookManifest, sectionIndex: number): string {
  if (manifest.format === 'pdf') return `${sectionIndex}.json`;
  const { spineIndex } = getItemAt(manifest.sections, sectionIndex);
  const partIndex =
    sectionIndex - manifest.sections.findIndex((section) => section.spineIndex === spineIndex);
  return `${spineIndex}-${partIndex}.json`;
}

async function readPairs(path: string): Promise<SentencePair[]> {
  const files = getAdapter('files');
  return (await files.hasPath(path)) ? JSON.parse(await files.readText(path)) : [];
}

export async function loadSectionFile(
  book: Book,
  { outputPath }: Translation,
  sectionIndex: number,
): Promise<SectionFile> {
  const path = `${outputPath}/${getFileName(await loadManifest(book), sectionIndex)}`;
  const [sectionText, pairs] = await Promise.all([
    loadSectionText(book, sectionIndex),
    runExclusively(readPairs, path),
  ]);
  return {
    path,
    sourceText: sectionText.text,
    sentences: extractSentences(sectionText),
    translationsBySource: new Map(pairs),
  };
}

export interface Paragraph extends OffsetRange {
  /** The translation of each sentence at the offsets of its source, or null while any is missing. */
  translatedSentences: Sentence[] | null;
}

export function listParagraphs({ sourceText, sentences, translationsBySource }: SectionFile): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  for (const { start, end, text: source } of sentences) {
    let paragraph = paragraphs.at(-1);
    if (!paragraph || start >= paragraph.end) {
      const separatorIndex = sourceText.indexOf(BLOCK_SEPARATOR, end);
      paragraph = {
        start,
        end: separatorIndex < 0 ? sourceText.length : separatorIndex,
        translatedSentences: [],
      };
      paragraphs.push(paragraph);
    }
    const text = translationsBySource.get(source);
    if (text === undefined) paragraph.translatedSentences = null;
    else paragraph.translatedSentences?.push({ start, end, text });
  }
  return paragraphs;
}

/** Returns the number of bytes by which the file grew. */
export function saveSectionFile({ path, translationsBySource }: SectionFile): Promise<number> {
  return runExclusively(async () => {
    const files = getAdapter('files');
    const stagingPath = `${STAGING_ROOT}/translation.json`;
    const previousSize = await files.getSize(path);
    await files.writeFile(stagingPath, JSON.stringify([...translationsBySource]));
    await files.movePath(stagingPath, path);
    return (await files.getSize(path)) - previousSize;
  });
}
