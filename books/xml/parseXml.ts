import { decodeHTMLStrict } from 'entities';
import { XMLParser } from 'fast-xml-parser';

import { BookError, type BookErrorCode } from '@/books/errors';
import { assertWithinLimit, MAX_NESTING_DEPTH } from '@/books/limits';
import { getErrorMessage } from '@/utils/codedError';

/** An element whose name and attribute names have no namespace prefix. */
export interface XmlElement {
  readonly name: string;
  readonly attributes: Readonly<Record<string, string | undefined>>;
  readonly children: readonly XmlNode[];
}

export type XmlNode = XmlElement | string;

/** A node in the `preserveOrder` output of fast-xml-parser. */
type OrderedNode = Record<string, unknown>;

const ATTRIBUTES_KEY = ':@';
const TEXT_KEY = '#text';

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  ignorePiTags: true,
  parseTagValue: false,
  trimValues: false,
  // Otherwise the path of every node is formatted for the processors, which ignore it.
  jPath: false,
  maxNestedTags: MAX_NESTING_DEPTH,
  // DTD entities stay unexpanded, which bounds the output size. Books also use undeclared HTML entities.
  processEntities: false,
  tagValueProcessor: (_, value) => decodeHTMLStrict(value),
  attributeValueProcessor: (_, value) => decodeHTMLStrict(value),
});

function convertNode(node: OrderedNode): XmlNode {
  if (TEXT_KEY in node) return String(node[TEXT_KEY]);
  const name = Object.keys(node).find((key) => key !== ATTRIBUTES_KEY) ?? '';
  return {
    name,
    attributes: (node[ATTRIBUTES_KEY] ?? {}) as XmlElement['attributes'],
    children: ((node[name] ?? []) as OrderedNode[]).map(convertNode),
  };
}

/** Checks the nesting depth of well-formed `xml` without building a tree. */
export function assertXmlDepth(xml: string): void {
  let depth = 0;
  for (const [tag] of xml.matchAll(/<[^<>!?][^<>]*>/g)) {
    if (tag.startsWith('</')) depth--;
    else if (!tag.endsWith('/>')) assertWithinLimit('nestingTooDeep', ++depth, MAX_NESTING_DEPTH);
  }
}

/** Returns a document node whose children include the root element. Throws `errorCode` for malformed `xml`. */
export function parseXml(xml: string, errorCode: BookErrorCode): XmlElement {
  try {
    return {
      name: '#document',
      attributes: {},
      children: (parser.parse(xml) as OrderedNode[]).map(convertNode),
    };
  } catch (error) {
    assertXmlDepth(xml);
    throw new BookError(errorCode, `Cannot parse XML: ${getErrorMessage(error)}`);
  }
}

export function getChildElements(parent: XmlElement | undefined, name?: string): XmlElement[] {
  const elements = (parent?.children ?? []).filter((child) => typeof child !== 'string');
  return name ? elements.filter((element) => element.name === name) : elements;
}

/** Returns the descendants named `name`, in document order. */
export function findElements(parent: XmlElement | undefined, name: string): XmlElement[] {
  return getChildElements(parent).flatMap((child) => [
    ...(child.name === name ? [child] : []),
    ...findElements(child, name),
  ]);
}

export function getTextContent(node: XmlNode | undefined): string {
  return typeof node === 'string' ? node : (node?.children.map(getTextContent).join('') ?? '');
}
