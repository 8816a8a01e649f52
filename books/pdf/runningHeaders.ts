import type { SectionText, TextSpan } from '@/books/text/types';

import type { LineRange, PageText } from './pageText';

/** A line near the top or the bottom of a page, which may be a header, a footer or a page number. */
interface MarginLine extends LineRange {
  readonly pageIndex: number;
  /** The text with each number replaced by `#`. */
  readonly template: string;
  readonly numbers: readonly number[];
  readonly isPageNumber: boolean;
}

const MARGIN_ROW_COUNT = 2;
const BASELINE_TOLERANCE = 3;
/** Left and right pages often have different headers. */
const MAX_REPEAT_DISTANCE = 2;
const MIN_REPEATED_PAGE_RATIO = 0.3;
const PAGE_NUMBER = /^[-–—[(\s]*(\d{1,4}|(?=[ivx])x{0,3}(ix|iv|v?i{0,3}))[-–—\])\s]*$/;

function listMarginLines({ text, lineRanges }: PageText, pageIndex: number): MarginLine[] {
  const rows = [...new Set(lineRanges.map(({ baseline }) => Math.round(baseline)))].sort(
    (first, second) => first - second,
  );
  return lineRanges.flatMap((range) => {
    const rowIndex = rows.indexOf(Math.round(range.baseline));
    const edgeDistance = Math.min(rowIndex, rows.length - 1 - rowIndex);
    if (edgeDistance >= MARGIN_ROW_COUNT) return [];
    const lineText = text.slice(range.start, range.end);
    return {
      ...range,
      pageIndex,
      template: lineText.replace(/\d+/g, '#'),
      numbers: lineText.match(/\d+/g)?.map(Number) ?? [],
      isPageNumber: edgeDistance === 0 && range.isWholeParagraph && PAGE_NUMBER.test(lineText),
    };
  });
}

function hasSameBaseline(first: MarginLine, second: MarginLine): boolean {
  return Math.abs(first.baseline - second.baseline) <= BASELINE_TOLERANCE;
}

/** True when the lines are on nearby pages and differ only in a number that advances with the page. */
function isRepetition(line: MarginLine, other: MarginLine): boolean {
  const pageDistance = other.pageIndex - line.pageIndex;
  return (
    pageDistance !== 0 &&
    Math.abs(pageDistance) <= MAX_REPEAT_DISTANCE &&
    line.template === other.template &&
    hasSameBaseline(line, other) &&
    line.numbers.every((number, index) =>
      [number, number + pageDistance].includes(other.numbers[index] ?? NaN),
    )
  );
}

/** Returns the lines that repeat at a baseline where lines repeat throughout `pages`. */
function findRepeatedLines(marginLines: readonly MarginLine[], pages: readonly PageText[]): MarginLine[] {
  const repeatedLines = marginLines.filter(
    (line) => line.isWholeParagraph && marginLines.some((other) => isRepetition(line, other)),
  );
  // Without any other text, the repeated lines are the content.
  if (repeatedLines.length === pages.flatMap(({ lineRanges }) => lineRanges).length) return [];
  const minLineCount = pages.length * MIN_REPEATED_PAGE_RATIO;
  return repeatedLines.filter(
    (line) => repeatedLines.filter((other) => hasSameBaseline(line, other)).length >= minLineCount,
  );
}

/** Adds `marker` spans for the headers, footers and page numbers of consecutive `pages`. Changes no text. */
export function markRunningHeaders(pages: readonly PageText[]): SectionText[] {
  const marginLines = pages.flatMap(listMarginLines);
  const repeatedLines = findRepeatedLines(marginLines, pages);
  // The header of a short chapter occurs once, but shares its baseline with those that repeat.
  const markerLines = marginLines.filter(
    (line) =>
      line.isPageNumber ||
      repeatedLines.some(
        (other) =>
          hasSameBaseline(line, other) && (line.isWholeParagraph || line.template === other.template),
      ),
  );
  return pages.map(({ text, spans }, pageIndex) => {
    const markers = markerLines
      .filter((line) => line.pageIndex === pageIndex)
      .map(({ start, end }): TextSpan => ({ kind: 'marker', start, end }));
    // A small footer that starts with the page number also matches the rule for a footnote.
    const otherSpans = spans.filter((span) => !markers.some(({ start }) => start === span.start));
    return { text, spans: [...otherSpans, ...markers].sort((first, second) => first.start - second.start) };
  });
}
