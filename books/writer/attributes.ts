import { normalizeLanguageTag } from '@/books/metadata';
import type { MarkupElement } from '@/books/xml/markupTree';

type Attributes = MarkupElement['attributes'];

const ANY_VALUE = /\S/;
const CELL_SPAN = /^[1-9]\d{0,2}$/;
const INTEGER = /^-?\d{1,9}$/;

/** The valid values of each attribute that is copied, keyed by `attribute` or by `element attribute`. */
const VALUE_PATTERNS = new Map([
  ['class', ANY_VALUE],
  ['dir', /^(ltr|rtl|auto)$/],
  ['epub:type', /^(noteref|footnote|endnote|backlink|pagebreak)$/],
  ['img width', /^\d{1,4}$/],
  ['li value', INTEGER],
  ['ol start', INTEGER],
  ['ol type', /^[1aAiI]$/],
  ['td colspan', CELL_SPAN],
  ['td rowspan', CELL_SPAN],
  ['th colspan', CELL_SPAN],
  ['th rowspan', CELL_SPAN],
]);

/** Returns the valid attributes that refer to no other element or file. */
export function copyValidAttributes(elementName: string, source: Attributes): Attributes {
  const attributes: Attributes = {};
  for (const [name, value = ''] of Object.entries(source)) {
    const pattern = VALUE_PATTERNS.get(name) ?? VALUE_PATTERNS.get(`${elementName} ${name}`);
    if (pattern?.test(value)) attributes[name] = value;
    if (name === 'lang' || name === 'xml:lang') attributes.lang = normalizeLanguageTag(value) ?? undefined;
  }
  return attributes;
}

/** Returns `href` as a valid web or mail URL, or undefined for any other value. */
export function normalizeExternalUrl(href: string): string | undefined {
  if (!/^\s*(https?:\/\/|mailto:\S)/i.test(href)) return undefined;
  try {
    return new URL(href).href.replace(/[ "<>[\\\]^`{|}]|%(?![0-9a-f]{2})|(?<=#.*)#/gi, encodeURIComponent);
  } catch {
    return undefined;
  }
}
