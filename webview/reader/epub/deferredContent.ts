import type { TextRun } from '@/books/text/textBuilder';

import { isElement } from '../text/domText';
import type { ViewLayout } from '../types';

export const DEFERRED_ATTRIBUTE = 'data-reader-deferred';

/** In these containers, the layout of a child does not depend on the children after it. */
const FLOW_CONTAINER_SELECTOR = 'body, main, article, section, div, blockquote';
/** The page of the position, wherever on it that is, and a margin for the error of the estimate. */
const LOOKAHEAD_PAGE_COUNT = 1.3;
/** The size of an image is unknown until it is loaded. In a picture book, the second is on the next page. */
const LOOKAHEAD_IMAGE_COUNT = 2;
const AVERAGE_CHARACTER_WIDTH_EM = 0.55;

function estimatePageLength({ size, settings: { fontSize, lineSpacing } }: ViewLayout): number {
  const characterArea = (fontSize * AVERAGE_CHARACTER_WIDTH_EM * fontSize * lineSpacing) / 100;
  return (size.width * size.height) / characterArea;
}

function isBlockImage({ source }: TextRun<Node>): boolean {
  return isElement(source) && source.parentElement?.textContent.trim() === '';
}

/** Returns the index of the last run within the lookahead from `textOffset`, or -1 when it reaches the end. */
function findLastRunIndex(runs: readonly TextRun<Node>[], textOffset: number, layout: ViewLayout): number {
  const endOffset = textOffset + estimatePageLength(layout) * LOOKAHEAD_PAGE_COUNT;
  let imageCount = 0;
  return runs.findIndex((run) => {
    if (run.textOffset >= textOffset && isBlockImage(run)) imageCount++;
    return imageCount === LOOKAHEAD_IMAGE_COUNT || run.textOffset + run.length >= endOffset;
  });
}

export function isDeferred(element: Element): boolean {
  return element.closest(`[${DEFERRED_ATTRIBUTE}]`) !== null;
}

/** Returns the blocks after the one that contains `node`, at every level of nested flow containers. */
function listBlocksAfter(container: Element, node: Node): Element[] {
  if (!container.matches(FLOW_CONTAINER_SELECTOR)) return [];
  const children = [...container.children];
  const child = children.find((element) => element.contains(node));
  return child ? [...listBlocksAfter(child, node), ...children.slice(children.indexOf(child) + 1)] : [];
}

/**
 * Takes the end of a section out of the layout. The pages before it break as they do in the whole section,
 * so a position can be shown without laying out what follows it.
 */
export class DeferredContent {
  private blocks: Element[] = [];
  /** The number of leading runs that are laid out, or undefined when all are. */
  runCount: number | undefined;

  constructor(private readonly body: Element) {}

  deferAfterOffset(runs: readonly TextRun<Node>[], textOffset: number, layout: ViewLayout): void {
    const lastRunIndex = findLastRunIndex(runs, textOffset, layout);
    const lastRun = runs[lastRunIndex];
    this.blocks = lastRun ? listBlocksAfter(this.body, lastRun.source) : [];
    this.runCount = this.blocks.length > 0 ? lastRunIndex + 1 : undefined;
    for (const block of this.blocks) block.setAttribute(DEFERRED_ATTRIBUTE, '');
  }

  restoreContent(): void {
    for (const block of this.blocks.splice(0)) block.removeAttribute(DEFERRED_ATTRIBUTE);
    this.runCount = undefined;
  }
}
