import { extractText, type ExtractedText, type TreeAdapter } from '@/books/text/extractText';
import { findSourcePoint, type RangeEdge, type TextRun } from '@/books/text/textBuilder';

/** Compares `nodeType`, because `instanceof` fails for a node that belongs to a frame. */
export function isElement(node: Node): node is Element {
  return node.nodeType === Node.ELEMENT_NODE;
}

const domTreeAdapter: TreeAdapter<Node> = {
  getText: (node) => (node.nodeType === Node.TEXT_NODE ? node.nodeValue : null),
  getTagName: (node) => (isElement(node) ? node.localName : null),
  getAttribute: (node, name) => (isElement(node) ? node.getAttribute(name) : null),
  getChildren: (node) => node.childNodes,
};

/** Yields the same text and offsets for a rendered section as the converter stored for it. */
export function extractDomText(body: Element): ExtractedText<Node> {
  return extractText<Node>(body, domTreeAdapter);
}

function setRangeEdge(
  range: Range,
  edge: RangeEdge,
  { source, sourceOffset }: { source: Node; sourceOffset: number },
): void {
  const method = edge === 'start' ? 'setStart' : 'setEnd';
  if (!isElement(source)) range[method](source, sourceOffset);
  else if (sourceOffset === 0) range[`${method}Before`](source);
  else range[`${method}After`](source);
}

/** Returns the DOM range of the text offsets from `start` to `end`, or null when `runs` is empty. */
export function createDomRange(runs: readonly TextRun<Node>[], start: number, end: number): Range | null {
  const startPoint = findSourcePoint(runs, start, 'start');
  const endPoint = findSourcePoint(runs, end, 'end');
  const range = startPoint?.source.ownerDocument?.createRange();
  if (!range || !startPoint || !endPoint) return null;
  setRangeEdge(range, 'start', startPoint);
  setRangeEdge(range, 'end', endPoint);
  return range;
}

/** Returns the DOM ranges that display the offsets from `start` to `end`, with each translated run whole. */
export function createDomRanges(runs: readonly TextRun<Node>[], start: number, end: number): Range[] {
  const overlappingRuns = runs.filter(
    ({ textOffset, length }) => textOffset < end && textOffset + length > start,
  );
  const isTranslated = (run: TextRun<Node>) => run.translatedLength !== undefined;
  const ranges = overlappingRuns.some(isTranslated)
    ? overlappingRuns.map((run) =>
        isTranslated(run) ? createDomRange([run], 0, Infinity) : createDomRange([run], start, end),
      )
    : [createDomRange(runs, start, end)];
  return ranges.filter((range) => range !== null);
}
