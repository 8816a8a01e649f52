import { BLOCK_TAGS, type ExtractedText } from '@/books/text/extractText';
import { findSourcePoint, type TextRun } from '@/books/text/textBuilder';
import { findFloorIndex } from '@/utils/arrays';

import type { TranslatedSentence } from '../protocol';
import { extractDomText, isElement } from '../text/domText';

const BLOCK_SELECTOR = [...BLOCK_TAGS].join(', ');
/** Drawings, formulas and program listings keep their original text. */
const UNTRANSLATED_SELECTOR = 'svg, math, pre code';

/** A translated sentence and the nodes that hold its source text. */
export interface LocatedSentence extends TranslatedSentence {
  /** Excludes images and note markers. */
  runs: TextRun<Node>[];
  block: HTMLElement;
  /** The first and the last text node inside `block`. A drop cap can precede them in a block of its own. */
  firstNode: Node;
  lastNode: Node;
}

function findBlock(node: Node): HTMLElement | null {
  return node.parentElement?.closest(BLOCK_SELECTOR) ?? null;
}

/** Splits text nodes so that none crosses the edge of a sentence, and returns the text with its new runs. */
export function splitAtSentences(
  body: Element,
  sentences: readonly TranslatedSentence[],
): ExtractedText<Node> {
  const { runs } = extractDomText(body);
  const points = sentences.flatMap(({ start, end }) => [
    findSourcePoint(runs, start, 'start'),
    findSourcePoint(runs, end, 'end'),
  ]);
  // A split keeps the earlier offsets of its node valid.
  for (const point of points.reverse()) {
    if (!point || isElement(point.source)) continue;
    const node = point.source as Text;
    if (point.sourceOffset > 0 && point.sourceOffset < node.length) node.splitText(point.sourceOffset);
  }
  return extractDomText(body);
}

export function locateSentences(
  { runs, spans }: ExtractedText<Node>,
  sentences: readonly TranslatedSentence[],
): LocatedSentence[] {
  const markers = spans.filter(({ kind }) => kind === 'marker');
  const isTranslatable = ({ source, textOffset }: TextRun<Node>) =>
    !isElement(source) &&
    !source.parentElement?.closest(UNTRANSLATED_SELECTOR) &&
    !markers.some(({ start, end }) => start <= textOffset && textOffset < end);
  const findRunIndex = (offset: number) => findFloorIndex(runs, ({ textOffset }) => textOffset <= offset);

  return sentences.flatMap((sentence) => {
    const sentenceRuns = runs
      .slice(findRunIndex(sentence.start), findRunIndex(sentence.end - 1) + 1)
      .filter(isTranslatable);
    const lastNode = sentenceRuns.at(-1)?.source;
    const block = lastNode && findBlock(lastNode);
    if (!block) return [];
    const firstNode = sentenceRuns.find(({ source }) => findBlock(source) === block)?.source ?? lastNode;
    return { ...sentence, runs: sentenceRuns, block, firstNode, lastNode };
  });
}

/** Returns `node` or its outermost ancestor whose parent satisfies `isContainer`. */
export function findChildOfContainer(node: Node, isContainer: (parent: Node) => boolean): Node {
  let child = node;
  while (child.parentNode && !isContainer(child.parentNode)) child = child.parentNode;
  return child;
}
