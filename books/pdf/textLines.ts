import { getItemAt, sumBy } from '@/utils/arrays';

/** The fields of a pdf.js text item that determine the text layer. */
export interface PdfTextItem {
  readonly str: string;
  readonly hasEOL: boolean;
  /** `ltr`, `rtl` or `ttb`. */
  readonly dir: string;
  /** The text matrix. Elements 4 and 5 are the baseline origin, with y increasing upwards. */
  readonly transform: readonly number[];
  readonly width: number;
  readonly height: number;
}

/** In any writing direction, `start` and `end` increase along a line and `baseline` decreases between lines. */
interface TextBox {
  readonly text: string;
  readonly start: number;
  readonly end: number;
  readonly baseline: number;
  readonly fontSize: number;
}

export interface LineItem extends TextBox {
  readonly itemIndex: number;
}

export interface TextLine extends TextBox {
  /** The first and the last item are not blank. */
  readonly items: readonly LineItem[];
}

const UNPRINTABLE_CHARACTERS = /[\p{Cc}\uFFFC\uFFFE\uFFFF]/gu;
/** Some fonts map an ideograph to the radical of the same shape, which a search would not match. */
const KANGXI_RADICALS = /[\u2F00-\u2FD5]/g;

/** Preserves the string length. pdf.js has already expanded ligatures. */
function normalizeCharacters(text: string): string {
  return text
    .replace(UNPRINTABLE_CHARACTERS, ' ')
    .replace(KANGXI_RADICALS, (radical) => radical.normalize('NFKC'));
}

function measureItem(item: PdfTextItem, isRightToLeft: boolean): TextBox {
  const [scaleX = 1, skewY = 0, , , x = 0, y = 0] = item.transform;
  const text = normalizeCharacters(item.str);
  if (item.dir === 'ttb') return { text, start: -y, end: item.height - y, baseline: x, fontSize: item.width };
  const angle = Math.atan2(skewY, scaleX);
  const left = x * Math.cos(angle) + y * Math.sin(angle);
  const start = isRightToLeft ? -left - item.width : left;
  const baseline = y * Math.cos(angle) - x * Math.sin(angle);
  return { text, start, end: start + item.width, baseline, fontSize: item.height };
}

/** Returns the box that holds the median character when `boxes` are sorted by font size. */
export function findDominantBox(boxes: readonly TextBox[]): TextBox {
  const sortedBoxes = [...boxes].sort((first, second) => first.fontSize - second.fontSize);
  let remainingLength = sumBy(boxes, ({ text }) => text.length) / 2;
  for (const box of sortedBoxes) {
    remainingLength -= box.text.length;
    if (remainingLength < 0) return box;
  }
  return getItemAt(sortedBoxes, 0);
}

function createLine(items: readonly LineItem[]): TextLine | null {
  const visibleItems = items.filter(({ text }) => text.trim() !== '');
  const firstItem = visibleItems[0];
  const lastItem = visibleItems.at(-1);
  if (!firstItem || !lastItem) return null;
  const { baseline, fontSize } = findDominantBox(visibleItems);
  return {
    items: items.slice(items.indexOf(firstItem), items.indexOf(lastItem) + 1),
    text: items
      .map(({ text }) => text)
      .join('')
      .trim(),
    start: Math.min(...visibleItems.map(({ start }) => start)),
    end: Math.max(...visibleItems.map(({ end }) => end)),
    baseline,
    fontSize,
  };
}

/** Groups `items` into lines, in content order. Blank lines are omitted. */
export function groupLines(items: readonly PdfTextItem[]): TextLine[] {
  const countCharacters = (direction: string) =>
    sumBy(items, ({ dir, str }) => (dir === direction ? str.length : 0));
  const isRightToLeft = countCharacters('rtl') > countCharacters('ltr');
  const lines: TextLine[] = [];
  let lineItems: LineItem[] = [];
  for (const [itemIndex, item] of items.entries()) {
    lineItems.push({ itemIndex, ...measureItem(item, isRightToLeft) });
    if (!item.hasEOL && itemIndex < items.length - 1) continue;
    const line = createLine(lineItems);
    if (line) lines.push(line);
    lineItems = [];
  }
  return lines;
}
