import * as z from 'zod';

/** A rectangle in fractions of the page size, measured from the top left corner. */
export const pageRectSchema = z.object({
  pageIndex: z.int().nonnegative(),
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});

const textQuoteSchema = z.object({ prefix: z.string(), exact: z.string(), suffix: z.string() });

/** A durable reference to a passage. It refers to the original file, never to prepared data. */
export const locatorSchema = z.object({
  /** A CFI for an EPUB, or a page location for a PDF. */
  location: z.string(),
  /** Finds the passage again when `location` no longer matches the text. */
  quote: textQuoteSchema,
  /** Present only for a selection on a PDF page. */
  pageRects: z.array(pageRectSchema).optional(),
});

export type PageRect = z.infer<typeof pageRectSchema>;
type TextQuote = z.infer<typeof textQuoteSchema>;
export type Locator = z.infer<typeof locatorSchema>;

const CONTEXT_LENGTH = 32;

export function createQuote(text: string, start: number, end: number): TextQuote {
  return {
    prefix: text.slice(Math.max(start - CONTEXT_LENGTH, 0), start),
    exact: text.slice(start, end),
    suffix: text.slice(end, end + CONTEXT_LENGTH),
  };
}

function findNearestIndex(text: string, search: string, expectedIndex: number): number | null {
  const indexes = [text.lastIndexOf(search, expectedIndex), text.indexOf(search, expectedIndex)].filter(
    (index) => index >= 0,
  );
  indexes.sort((first, second) => Math.abs(first - expectedIndex) - Math.abs(second - expectedIndex));
  return indexes[0] ?? null;
}

/** Returns the offset of `quote.exact` in `text`: with the most context, then nearest to `expectedOffset`. */
export function findQuote(text: string, quote: TextQuote, expectedOffset: number): number | null {
  const contexts = [
    quote,
    { ...quote, suffix: '' },
    { ...quote, prefix: '' },
    { ...quote, prefix: '', suffix: '' },
  ];
  for (const { prefix, exact, suffix } of contexts) {
    const index = findNearestIndex(text, prefix + exact + suffix, expectedOffset - prefix.length);
    if (index !== null) return index + prefix.length;
  }
  return null;
}
