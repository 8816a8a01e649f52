import {
  DomHandler,
  isCDATA,
  isTag,
  isText,
  Text,
  type ChildNode,
  type Document,
  type ParentNode,
} from 'domhandler';
import { findAll } from 'domutils';
import { decodeHTMLStrict } from 'entities';
import { Parser, type ParserOptions } from 'htmlparser2';

import { BookError } from '@/books/errors';
import { assertWithinLimit, MAX_NESTING_DEPTH } from '@/books/limits';

const VOID_TAGS = new Set(['br', 'hr', 'img', 'link', 'meta']);
/** The tags of elements whose end tag is optional in HTML. */
const START_TAG_PATTERN = /<(p|li|td|tr|dd)(\s[^<>]*[^/<>])?\s?>/g;
const END_TAG_PATTERN = /<\/(p|li|td|tr|dd)\s*>/g;

/** Detects HTML syntax that an XML parse nests incorrectly: upper-case tags and omitted end tags. */
function hasHtmlSyntax(markup: string, document: Document): boolean {
  if (markup.match(START_TAG_PATTERN)?.length !== markup.match(END_TAG_PATTERN)?.length) return true;
  return findAll(() => true, document).some(({ name, children }) => {
    if (VOID_TAGS.has(name)) return children.length > 0;
    return name === 'BODY' || name === 'P';
  });
}

function decodeEntities(parent: ParentNode): void {
  parent.children = parent.children.map((child): ChildNode => {
    if (isCDATA(child))
      return new Text(
        child.children
          .filter(isText)
          .map(({ data }) => data)
          .join(''),
      );
    if (isText(child)) child.data = decodeHTMLStrict(child.data);
    if (isTag(child)) {
      for (const [name, value] of Object.entries(child.attribs))
        child.attribs[name] = decodeHTMLStrict(value);
      decodeEntities(child);
    }
    return child;
  });
}

class DepthLimitedHandler extends DomHandler {
  override onopentag(name: string, attributes: Record<string, string>): void {
    assertWithinLimit('nestingTooDeep', this.tagStack.length, MAX_NESTING_DEPTH);
    super.onopentag(name, attributes);
  }
}

function parseDocument(markup: string, options: ParserOptions): Document {
  const handler = new DepthLimitedHandler(undefined, options);
  new Parser(handler, options).end(markup);
  return handler.root;
}

/** Returns null for markup in HTML syntax. */
function parseAsXhtml(markup: string): Document | null {
  try {
    const document = parseDocument(markup, { xmlMode: true, decodeEntities: false });
    if (hasHtmlSyntax(markup, document)) return null;
    decodeEntities(document);
    return document;
  } catch (error) {
    // Omitted end tags can exceed the nesting limit in an XML parse alone.
    if (error instanceof BookError) return null;
    throw error;
  }
}

/**
 * Parses XHTML to the tree that an XML processor builds, which CFIs require, and accepts HTML entities.
 * Markup in HTML syntax is parsed as HTML.
 */
export function parseHtml(markup: string): Document {
  return (
    parseAsXhtml(markup) ??
    parseDocument(markup, { recognizeSelfClosing: true, lowerCaseAttributeNames: false })
  );
}
