import { TextBuilder, type TextRun } from '@/books/text/textBuilder';
import type { SectionText } from '@/books/text/types';

/** The fields of a pdf.js text item that determine the text layer. */
export interface PdfTextItem {
  readonly str: string;
  readonly hasEOL: boolean;
  /** The text matrix. Elements 4 and 5 are the baseline origin, with y increasing upwards. */
  readonly transform: readonly number[];
  readonly width: number;
  readonly height: number;
}

export interface PageText extends SectionText {
  /** The source of a run is an index into the items, which is also the index of its text layer element. */
  readonly runs: readonly TextRun<number>[];
}

interface Line {
  items: [itemIndex: number, item: PdfTextItem][];
  left: number;
  baseline: number;
  height: number;
}

function groupLines(items: readonly PdfTextItem[]): Line[] {
  const lines: Line[] = [];
  let line: Line | null = null;
  for (const [itemIndex, item] of items.entries()) {
    if (!line && item.str.trim() !== '') {
      line = { items: [], left: item.transform[4] ?? 0, baseline: item.transform[5] ?? 0, height: 0 };
      lines.push(line);
    }
    if (line) {
      line.items.push([itemIndex, item]);
      line.height = Math.max(line.height, item.height);
    }
    if (item.hasEOL) line = null;
  }
  return lines;
}

function startsParagraph(previous: Line, line: Line): boolean {
  const isIndented = line.left - previous.left > line.height * 0.8;
  const hasGap = Math.abs(previous.baseline - line.baseline) > line.height * 1.8;
  const hasOtherFontSize = Math.abs(previous.height - line.height) > line.height * 0.2;
  return isIndented || hasGap || hasOtherFontSize;
}

/** Builds the text layer of one page. The converter and the reader page both use it, so offsets agree. */
export function buildPageText(items: readonly PdfTextItem[]): PageText {
  const builder = new TextBuilder<number>();
  let previous: Line | null = null;
  for (const line of groupLines(items)) {
    if (previous && startsParagraph(previous, line)) builder.endBlock();
    else builder.appendSpace();
    for (const [itemIndex, item] of line.items) builder.appendText(itemIndex, item.str);
    previous = line;
  }
  return { text: builder.text, spans: [], runs: builder.runs };
}
