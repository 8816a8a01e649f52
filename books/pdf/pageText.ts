import type { OffsetRange } from '@/books/text/extractText';
import { TextBuilder, type TextRun } from '@/books/text/textBuilder';
import type { SectionText, TextSpan } from '@/books/text/types';

import { selectLineJoin, UNSPACED_CHARACTER } from './lineJoins';
import { groupParagraphs } from './paragraphs';
import { groupLines, type LineItem, type PdfTextItem, type TextLine } from './textLines';

/** The text offsets of one printed line that is not part of a heading. */
export interface LineRange extends OffsetRange {
  readonly baseline: number;
  readonly isWholeParagraph: boolean;
}

export interface PageText extends SectionText {
  /** The source of a run is an index into the items, which is also the index of its text layer element. */
  readonly runs: readonly TextRun<number>[];
  readonly lineRanges: readonly LineRange[];
}

const SPACE_IN_UNSPACED_TEXT = new RegExp(
  `${UNSPACED_CHARACTER.source} +(?=${UNSPACED_CHARACTER.source})`,
  'gu',
);
const MIN_LETTER_SPACE_COUNT = 3;
const MIN_LETTER_SPACE_RATIO = 0.2;
const NOTE_REFERENCE = /^(\d{1,3}|[*†‡]+)$/;
/** Excludes a variable or a unit, whose superscript is an exponent. */
const NOTE_REFERENCE_CONTEXT = /(\p{L}{3}|[.,;:!?"”’»。，])$/u;
const MIN_SUPERSCRIPT_RISE_EM = 0.2;

/** pdf.js reports the gaps in widely set or OCR-recognized Chinese and Japanese text as spaces. */
function isLetterSpaced({ text }: TextLine): boolean {
  const spaceCount = text.match(SPACE_IN_UNSPACED_TEXT)?.length ?? 0;
  return spaceCount >= Math.max(MIN_LETTER_SPACE_COUNT, text.length * MIN_LETTER_SPACE_RATIO);
}

function isNoteReference(item: LineItem, line: TextLine): boolean {
  return (
    item.baseline - line.baseline > line.fontSize * MIN_SUPERSCRIPT_RISE_EM &&
    item.fontSize < line.fontSize &&
    NOTE_REFERENCE.test(item.text) &&
    NOTE_REFERENCE_CONTEXT.test(line.items[line.items.indexOf(item) - 1]?.text ?? '')
  );
}

/** Appends the words of `line` and returns the spans of its note references. */
function appendLine(builder: TextBuilder<number>, line: TextLine, isDehyphenated: boolean): TextSpan[] {
  const hasLetterSpaces = isLetterSpaced(line);
  const spans: TextSpan[] = [];
  let previousWord = '';
  let hasPendingSpace = false;
  for (const item of line.items) {
    const text = isDehyphenated && item === line.items.at(-1) ? item.text.trimEnd().slice(0, -1) : item.text;
    for (const { 0: token, index } of text.matchAll(hasLetterSpaces ? /\s+|\S+/g : /\s+|\S(?:.*\S)?/g)) {
      if (token.trim() === '') {
        hasPendingSpace = previousWord !== '';
        continue;
      }
      const isLetterSpace = hasLetterSpaces && UNSPACED_CHARACTER.test(previousWord + token);
      if (hasPendingSpace && !isLetterSpace) builder.appendSpace();
      builder.appendText(item.itemIndex, token, index);
      previousWord = token;
      hasPendingSpace = false;
    }
    const end = builder.text.length;
    if (isNoteReference(item, line)) spans.push({ kind: 'marker', start: end - text.length, end });
  }
  return spans;
}

function getRangeFromRun(builder: TextBuilder<number>, runIndex: number): OffsetRange {
  return { start: builder.runs[runIndex]?.textOffset ?? builder.text.length, end: builder.text.length };
}

/**
 * Builds the text layer of one page. The converter and the reader page both use it, and the text depends
 * on no other page, so their offsets agree.
 */
export function buildPageText(items: readonly PdfTextItem[]): PageText {
  const builder = new TextBuilder<number>();
  const spans: TextSpan[] = [];
  const lineRanges: LineRange[] = [];
  const pageLines = groupLines(items);
  for (const { kind, lines } of groupParagraphs(pageLines)) {
    const paragraphRunIndex = builder.runs.length;
    for (const [lineIndex, line] of lines.entries()) {
      const nextLine = lines[lineIndex + 1];
      const join = nextLine && selectLineJoin(line, nextLine, pageLines);
      const lineRunIndex = builder.runs.length;
      spans.push(...appendLine(builder, line, join === 'dehyphenate'));
      if (join === 'space') builder.appendSpace();
      if (kind === 'heading') continue;
      const isWholeParagraph = lines.length === 1;
      lineRanges.push({
        ...getRangeFromRun(builder, lineRunIndex),
        baseline: line.baseline,
        isWholeParagraph,
      });
    }
    if (kind !== 'body') spans.push({ kind, ...getRangeFromRun(builder, paragraphRunIndex) });
    builder.endBlock();
  }
  spans.sort((first, second) => first.start - second.start);
  return { text: builder.text, spans, runs: builder.runs, lineRanges };
}
