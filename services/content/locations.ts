import { formatCfi, parseCfi, type CfiPoint } from '@/books/locators/cfi';
import { convertCfiPointToOffset, convertOffsetToCfiPoint, findSectionIndex } from '@/books/locators/cfiMap';
import { createQuote, findQuote, type Locator } from '@/books/locators/locator';
import { formatPageLocation, parsePageLocation } from '@/books/locators/pageLocation';
import { comparePositions } from '@/books/text/positions';
import type { RangeEdge } from '@/books/text/textBuilder';
import type { TextPosition, TextRange } from '@/books/text/types';
import type { Book } from '@/services/library/books';
import { getItemAt } from '@/utils/arrays';

import { loadRangeText } from './bookText';
import { loadCfiMap, loadManifest, loadSectionText } from './preparedFiles';

/** Converts `range` to a durable location: a CFI for an EPUB, a page location for a PDF. */
export async function createLocation(book: Book, range: TextRange): Promise<string> {
  const manifest = await loadManifest(book);
  if (manifest.format === 'pdf') return formatPageLocation(range);
  const convertPosition = async ({ sectionIndex, offset }: TextPosition, edge: RangeEdge) =>
    convertOffsetToCfiPoint(
      await loadCfiMap(book, sectionIndex),
      getItemAt(manifest.sections, sectionIndex).spineIndex,
      offset,
      edge,
    );
  const start = await convertPosition(range.start, 'start');
  const isCollapsed = comparePositions(range.start, range.end) === 0;
  return formatCfi(start, isCollapsed ? start : await convertPosition(range.end, 'end'));
}

/** The inverse of `createLocation`. Returns null when `location` is empty, malformed or outside the book. */
export async function resolveLocation(book: Book, location: string): Promise<TextRange | null> {
  const manifest = await loadManifest(book);
  if (manifest.format === 'pdf') {
    const range = parsePageLocation(location);
    return range && range.end.sectionIndex < manifest.pageCount ? range : null;
  }
  const points = parseCfi(location);
  if (!points || !manifest.sections.some(({ spineIndex }) => spineIndex === points.start.spineIndex))
    return null;
  const convertPoint = async (point: CfiPoint): Promise<TextPosition> => {
    const sectionIndex = findSectionIndex(manifest, point);
    return { sectionIndex, offset: convertCfiPointToOffset(await loadCfiMap(book, sectionIndex), point) };
  };
  return { start: await convertPoint(points.start), end: await convertPoint(points.end) };
}

export async function createLocator(book: Book, range: TextRange): Promise<Locator> {
  const createContext = async ({ sectionIndex, offset }: TextPosition) =>
    createQuote((await loadSectionText(book, sectionIndex)).text, offset, offset);
  return {
    location: await createLocation(book, range),
    quote: {
      prefix: (await createContext(range.start)).prefix,
      exact: await loadRangeText(book, range),
      suffix: (await createContext(range.end)).suffix,
    },
  };
}

/** Resolves `locator.location`, and searches that section for the quote when the text there differs. */
export async function resolveLocator(book: Book, { location, quote }: Locator): Promise<TextRange | null> {
  const range = await resolveLocation(book, location);
  if (!range || (await loadRangeText(book, range)) === quote.exact) return range;
  const { sectionIndex } = range.start;
  const offset = findQuote((await loadSectionText(book, sectionIndex)).text, quote, range.start.offset);
  if (offset === null) return null;
  return { start: { sectionIndex, offset }, end: { sectionIndex, offset: offset + quote.exact.length } };
}
