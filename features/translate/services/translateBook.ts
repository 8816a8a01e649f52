import type { BookManifest } from '@/books/manifest';
import type { Sentence } from '@/books/text/sentences';
import type { TextPosition } from '@/books/text/types';
import { loadManifest } from '@/services/content/preparedFiles';
import type { Book } from '@/services/library/books';
import { getItemAt, sumBy } from '@/utils/arrays';

import type { Route } from './catalog';
import { loadSectionFile, saveSectionFile, type SectionFile } from './sectionFiles';
import { translateRoute } from './translateRoute';
import type { Translation } from './translations';

/** Sentences per window. A small first window is ready sooner, and a large one sorts into even batches. */
const FIRST_WINDOW_SIZE = 12;
const MAX_WINDOW_SIZE = 192;

interface BookTranslationRequest {
  book: Book;
  translation: Translation;
  route: Route;
  signal: AbortSignal;
  /** Called before each window, which holds the first untranslated sentences from that position on. */
  getStartPosition(): TextPosition;
}

/** The effect of saving one batch to one section file. */
interface SectionUpdate {
  /** The start of the first saved sentence. */
  position: TextPosition;
  addedProgress: number;
  addedBytes: number;
}

interface WindowSection {
  sectionIndex: number;
  file: SectionFile;
  sources: string[];
}

/** Returns the fraction of the book that each section represents. */
function getSectionFractions(manifest: BookManifest): number[] {
  if (manifest.format === 'pdf') return Array<number>(manifest.pageCount).fill(1 / manifest.pageCount);
  const totalLength = sumBy(manifest.sections, ({ textLength }) => textLength);
  return manifest.sections.map(({ textLength }) => textLength / totalLength);
}

function listUntranslatedSources(
  { sentences, translationsBySource }: SectionFile,
  startOffset: number,
): string[] {
  const sources = sentences.filter(({ end }) => end > startOffset).map(({ text }) => text);
  return [...new Set(sources)].filter((source) => !translationsBySource.has(source));
}

function getTextLength(sentences: readonly Sentence[]): number {
  return sumBy(sentences, ({ text }) => text.length);
}

/** Translates and saves every sentence that has no saved translation. It holds one window in memory. */
export async function* translateBook(request: BookTranslationRequest): AsyncGenerator<SectionUpdate> {
  const { book, translation, route, signal } = request;
  const sectionFractions = getSectionFractions(await loadManifest(book));
  const sectionCount = sectionFractions.length;
  const completedIndexes = new Set<number>();

  async function collectWindow(start: TextPosition, windowSize: number): Promise<WindowSection[]> {
    const sections: WindowSection[] = [];
    let remainingCount = windowSize;
    for (let step = 0; step < sectionCount && remainingCount > 0 && !signal.aborted; step++) {
      const sectionIndex = (start.sectionIndex + step) % sectionCount;
      if (completedIndexes.has(sectionIndex)) continue;
      const file = await loadSectionFile(book, translation, sectionIndex);
      const prioritySources = step === 0 ? listUntranslatedSources(file, start.offset) : [];
      const sources = [...new Set([...prioritySources, ...listUntranslatedSources(file, 0)])].slice(
        0,
        remainingCount,
      );
      if (sources.length === 0) completedIndexes.add(sectionIndex);
      else sections.push({ sectionIndex, file, sources });
      remainingCount -= sources.length;
    }
    return sections;
  }

  /** True when the reader has moved to a section that is neither in the window nor known to be complete. */
  function hasReaderLeft(start: TextPosition, sections: WindowSection[]): boolean {
    const { sectionIndex } = request.getStartPosition();
    return (
      !completedIndexes.has(sectionIndex) &&
      ![start, ...sections].some((item) => item.sectionIndex === sectionIndex)
    );
  }

  let windowSize = FIRST_WINDOW_SIZE;
  for (;;) {
    const start = request.getStartPosition();
    const sections = await collectWindow(start, windowSize);
    windowSize = Math.min(windowSize * 2, MAX_WINDOW_SIZE);
    if (signal.aborted) throw new Error('translateBook was aborted');
    if (sections.length === 0) return;
    for await (const batch of translateRoute(
      sections.flatMap(({ sources }) => sources),
      route,
      { signal },
    )) {
      for (const { sectionIndex, file, sources } of sections) {
        const pairs = batch.filter(([source]) => sources.includes(source));
        if (pairs.length === 0) continue;
        for (const [source, text] of pairs) file.translationsBySource.set(source, text);
        const addedBytes = await saveSectionFile(file);
        const savedSentences = file.sentences.filter(({ text }) => pairs.some(([source]) => source === text));
        const savedFraction = getTextLength(savedSentences) / getTextLength(file.sentences);
        yield {
          position: { sectionIndex, offset: getItemAt(savedSentences, 0).start },
          addedProgress: getItemAt(sectionFractions, sectionIndex) * savedFraction,
          addedBytes,
        };
      }
      if (hasReaderLeft(start, sections)) {
        windowSize = FIRST_WINDOW_SIZE;
        break;
      }
    }
  }
}
