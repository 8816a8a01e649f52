import type { TextRun } from '@/books/text/textBuilder';
import { BLOCK_SEPARATOR } from '@/books/text/types';
import { getSentenceSeparator } from '@/books/translation/punctuation';
import { getItemAt } from '@/utils/arrays';

import { findChildOfContainer, type LocatedSentence } from './sourceSentences';
import {
  appendTranslatedText,
  createTranslationElement,
  getDirection,
  sortRuns,
  type RenderContext,
  type TranslatedRuns,
} from './translatedNodes';

const HEADING_CSS = 'display: block; margin-block-start: 0.4em; text-indent: 0; opacity: 0.82';
const PARAGRAPH_CSS = `${HEADING_CSS}; margin-block-end: 0.9em; padding-inline-start: 0.7em; border-inline-start: 2px solid`;

interface Paragraph {
  sentences: LocatedSentence[];
  runs: TextRun<Node>[];
  end: number;
}

/** Groups the runs and the translated sentences by the block of the text layer that contains them. */
function listParagraphs({ sourceText: { text, runs }, sentences }: RenderContext): Paragraph[] {
  const paragraphsByEnd = new Map<number, Paragraph>();
  function getParagraph(offset: number): Paragraph {
    const separatorIndex = text.indexOf(BLOCK_SEPARATOR, offset);
    const end = separatorIndex < 0 ? text.length : separatorIndex;
    const paragraph = paragraphsByEnd.get(end) ?? { sentences: [], runs: [], end };
    paragraphsByEnd.set(end, paragraph);
    return paragraph;
  }
  for (const run of runs) getParagraph(run.textOffset).runs.push(run);
  for (const sentence of sentences) getParagraph(sentence.end - 1).sentences.push(sentence);
  return [...paragraphsByEnd.values()];
}

function appendTranslation(context: RenderContext, { sentences, runs }: Paragraph): TextRun<Node>[] {
  const block = sentences[0]?.block;
  const isUnchanged = sentences.every(
    ({ start, end, text }) => text === context.sourceText.text.slice(start, end),
  );
  if (!block || isUnchanged) return [];
  const element = createTranslationElement(context);
  element.dir = getDirection(context.language);
  element.style.cssText = /^h[1-6]$/.test(block.localName) ? HEADING_CSS : PARAGRAPH_CSS;
  const lastNode = getItemAt(runs, runs.length - 1).source;
  context.edits.insertAfter(
    findChildOfContainer(lastNode, (parent) => parent === block),
    element,
  );
  return sentences.map((sentence) =>
    appendTranslatedText(element, sentence.text + getSentenceSeparator(sentence.text), sentence),
  );
}

/**
 * A page can start inside a translation, so it needs offsets of its own: the last offsets of the source
 * paragraph stand for the translated sentences, one for each.
 */
function createPositionRuns({ runs, end }: Paragraph, translatedRuns: TextRun<Node>[]): TextRun<Node>[] {
  const sourceEnd = end - translatedRuns.length;
  return [
    ...runs
      .filter(({ textOffset }) => textOffset < sourceEnd)
      .map((run) => ({ ...run, length: Math.min(run.length, sourceEnd - run.textOffset) })),
    ...translatedRuns.map((run, index) => ({ ...run, textOffset: sourceEnd + index, length: 1 })),
  ];
}

/** Displays the translation of each paragraph below it. */
export function interleaveParagraphs(context: RenderContext): TranslatedRuns {
  const result: TranslatedRuns = { runs: [], positionRuns: [] };
  for (const paragraph of listParagraphs(context)) {
    const translatedRuns = appendTranslation(context, paragraph);
    result.runs.push(...sortRuns([...paragraph.runs, ...translatedRuns]));
    result.positionRuns.push(...createPositionRuns(paragraph, translatedRuns));
  }
  return result;
}
