import type { ExtractedText, OffsetRange } from '@/books/text/extractText';
import type { TextRun } from '@/books/text/textBuilder';

import type { DomEdits } from './domEdits';
import type { LocatedSentence } from './sourceSentences';

const RIGHT_TO_LEFT_LANGUAGES = ['ar', 'ckb', 'dv', 'fa', 'he', 'ps', 'sd', 'ug', 'ur', 'yi'];

export interface RenderContext {
  ownerDocument: Document;
  sourceText: ExtractedText<Node>;
  sentences: LocatedSentence[];
  language: string;
  edits: DomEdits;
}

/** Both lists use the offsets of the source text. */
export interface TranslatedRuns {
  /** Every displayed run, for marks and selections. A source run and its translation overlap. */
  runs: TextRun<Node>[];
  /** Runs in display order that do not overlap, for positions. */
  positionRuns: TextRun<Node>[];
}

export function getDirection(language: string): 'ltr' | 'rtl' {
  return RIGHT_TO_LEFT_LANGUAGES.includes(language) ? 'rtl' : 'ltr';
}

/** A custom tag name keeps the stylesheets of the book from applying. */
export function createTranslationElement({ ownerDocument, language }: RenderContext): HTMLElement {
  return Object.assign(ownerDocument.createElement('reader-translation'), { lang: language });
}

/** Appends `text` to `parent`, and returns the run that maps it to a range of the source text. */
export function appendTranslatedText(
  parent: Element,
  text: string,
  { start, end }: OffsetRange,
): TextRun<Node> {
  const source = parent.appendChild(parent.ownerDocument.createTextNode(text));
  return { source, sourceOffset: 0, translatedLength: text.length, textOffset: start, length: end - start };
}

export function sortRuns(runs: TextRun<Node>[]): TextRun<Node>[] {
  return runs.sort((first, second) => first.textOffset - second.textOffset);
}
