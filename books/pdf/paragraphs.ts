import { getItemAt, sumBy } from '@/utils/arrays';

import { isDropCap, startsWithLowercase, UNSPACED_CHARACTER } from './lineJoins';
import { findDominantBox, type TextLine } from './textLines';

export interface Paragraph {
  readonly kind: 'body' | 'heading' | 'note';
  readonly lines: readonly TextLine[];
}

interface PageMetrics {
  readonly lines: readonly TextLine[];
  readonly bodyFontSize: number;
  /** The distance between the baselines of one paragraph, in em. */
  readonly lineSpacing: number;
}

const HEADING_SIZE_RATIO = 1.15;
const NOTE_SIZE_RATIO = 0.92;
const MAX_HEADING_LENGTH = 200;
const FONT_SIZE_TOLERANCE = 0.12;
/** OCR estimates a different font size for each line of one sentence. */
const MID_SENTENCE_FONT_SIZE_TOLERANCE = 0.3;
const DEFAULT_LINE_SPACING_EM = 1.2;
const MAX_LINE_SPACING_EM = 2.5;
const PARAGRAPH_GAP_RATIO = 1.25;
const MIN_INDENT_EM = 0.7;
const MAX_INDENT_EM = 4;
/** Covers the space before a word and the error in its estimated width. */
const WRAP_TOLERANCE_EM = 2.5;
const NEIGHBOR_LINE_COUNT = 8;

const SENTENCE_END = /[.!?:…。！？：؟][\s"'”’»)\]」』）\d]*$/u;
const BULLET_START = /^[•◦▪‣●■\uF0B7]/u;
const NOTE_START = /^[\d*†‡]/u;

function measureLineSpacing(lines: readonly TextLine[]): number {
  const spacings = lines
    .slice(1)
    .map((line, index) => (getItemAt(lines, index).baseline - line.baseline) / line.fontSize)
    .filter((spacing) => spacing >= 1 && spacing <= MAX_LINE_SPACING_EM)
    .sort((first, second) => first - second);
  // The lower quartile, because in a dialogue most distances are between paragraphs.
  return spacings[Math.floor(spacings.length / 4)] ?? DEFAULT_LINE_SPACING_EM;
}

function hasSameFontSize(first: TextLine, second: TextLine, tolerance = FONT_SIZE_TOLERANCE): boolean {
  return Math.abs(first.fontSize - second.fontSize) <= first.fontSize * tolerance;
}

/** Uses the second longest of the nearby lines, because the longest may be a header that spans columns. */
function findColumnEnd(lines: readonly TextLine[], lineIndex: number): number {
  const line = getItemAt(lines, lineIndex);
  const ends = lines
    .slice(Math.max(lineIndex - NEIGHBOR_LINE_COUNT, 0), lineIndex + NEIGHBOR_LINE_COUNT + 1)
    .filter((other) => hasSameFontSize(line, other))
    .filter((other) => Math.abs(other.start - line.start) <= line.fontSize * MAX_INDENT_EM)
    .map(({ end }) => end)
    .sort((first, second) => second - first);
  return ends[1] ?? line.end;
}

/** True when the first word of `nextLine` would have fitted on `line`, so the break is not a wrap. */
function hasForcedBreak(line: TextLine, nextLine: TextLine, columnEnd: number): boolean {
  const [firstWord = ''] = nextLine.text.split(' ', 1);
  const wordLength = UNSPACED_CHARACTER.test(firstWord) ? 1 : firstWord.length;
  const wordWidth = ((nextLine.end - nextLine.start) * wordLength) / nextLine.text.length;
  return line.end + wordWidth + line.fontSize * WRAP_TOLERANCE_EM < columnEnd;
}

function endsParagraph({ lines, bodyFontSize, lineSpacing }: PageMetrics, lineIndex: number): boolean {
  const line = getItemAt(lines, lineIndex);
  const nextLine = lines[lineIndex + 1];
  if (!nextLine) return true;
  if (isDropCap(line, nextLine)) return false;

  const spacing = (line.baseline - nextLine.baseline) / Math.min(line.fontSize, nextLine.fontSize);
  if (spacing > lineSpacing * PARAGRAPH_GAP_RATIO || BULLET_START.test(nextLine.text)) return true;

  const isSentenceEnd = SENTENCE_END.test(line.text);
  // The first line may be a running header above a sentence that continues from the previous page.
  if (lineIndex > 0 && !isSentenceEnd && startsWithLowercase(nextLine.text))
    return !hasSameFontSize(line, nextLine, MID_SENTENCE_FONT_SIZE_TOLERANCE);
  if (!hasSameFontSize(line, nextLine)) return true;
  if (line.fontSize >= bodyFontSize * HEADING_SIZE_RATIO) return false;

  const isInNextColumn = spacing < -1;
  const unindentedLine = isInNextColumn ? (lines[lineIndex + 2] ?? nextLine) : line;
  if (isSentenceEnd && nextLine.start - unindentedLine.start > line.fontSize * MIN_INDENT_EM) return true;
  const columnEnd = findColumnEnd(lines, lineIndex);
  return hasForcedBreak(line, nextLine, isInNextColumn ? columnEnd : Math.max(columnEnd, nextLine.end));
}

function classifyParagraph(lines: readonly TextLine[], page: PageMetrics): Paragraph['kind'] {
  const { fontSize, baseline } = findDominantBox(lines);
  const textLength = sumBy(lines, ({ text }) => text.length);
  if (fontSize >= page.bodyFontSize * HEADING_SIZE_RATIO && textLength <= MAX_HEADING_LENGTH)
    return 'heading';

  const maxNoteFontSize = page.bodyFontSize * NOTE_SIZE_RATIO;
  if (fontSize > maxNoteFontSize || !NOTE_START.test(getItemAt(lines, 0).text)) return 'body';
  const bodyLinesBelow = page.lines.filter(
    (line) => line.baseline < baseline && line.fontSize > maxNoteFontSize,
  );
  // One line is allowed for the footer.
  return bodyLinesBelow.length <= 1 ? 'note' : 'body';
}

/** Groups the `lines` of one page into paragraphs, from their geometry and punctuation. */
export function groupParagraphs(lines: readonly TextLine[]): Paragraph[] {
  if (lines.length === 0) return [];
  const page = {
    lines,
    bodyFontSize: findDominantBox(lines).fontSize,
    lineSpacing: measureLineSpacing(lines),
  };
  const paragraphs: Paragraph[] = [];
  let startIndex = 0;
  for (const lineIndex of lines.keys()) {
    if (!endsParagraph(page, lineIndex)) continue;
    const paragraphLines = lines.slice(startIndex, lineIndex + 1);
    paragraphs.push({ kind: classifyParagraph(paragraphLines, page), lines: paragraphLines });
    startIndex = lineIndex + 1;
  }
  return paragraphs;
}
