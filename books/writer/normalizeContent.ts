import { createElement, isElement, type MarkupElement, type MarkupNode } from '@/books/xml/markupTree';

import { copyValidAttributes, normalizeExternalUrl } from './attributes';
import {
  BLOCK_NAMES,
  flattenBlocks,
  getHeadingLevel,
  groupIntoItems,
  hasName,
  INLINE_NAMES,
  isBlock,
  isCollapsibleSpace,
  moveInlineIntoBlocks,
} from './contentModel';

export interface ReferenceResolver {
  /** Returns the output ID for the first element with a linked `sourceId`, and undefined for any other. */
  claimId(sourceId: string): string | undefined;
  getImageFileName(key: string): string | undefined;
  cleanInlineStyle(style: string): string;
}

interface Ancestry {
  readonly parentName: string;
  readonly depth: number;
  readonly isInLink: boolean;
}

/** Deeper elements are replaced by their content, so that the repaired tree stays within the nesting limit. */
const MAX_OUTPUT_DEPTH = 40;

const REMOVED_NAMES = new Set(
  'head title script style template iframe select textarea rp annotation'.split(' '),
);
const VOID_NAMES = new Set(['br', 'hr', 'img']);

/** Obsolete elements, and those with a content model too strict to repair: the new name and a class. */
const REPLACEMENTS = new Map<string, readonly [name: string, className?: string]>([
  ...'address article details dl fieldset footer header hgroup main nav summary'
    .split(' ')
    .map((name) => [name, ['div']] as const),
  ['caption', ['div', 'caption']],
  ['figcaption', ['div', 'caption']],
  ['center', ['div', 'center']],
  ['dt', ['div', 'term']],
  ['dd', ['div', 'definition']],
  ['acronym', ['abbr']],
  ['big', ['span']],
  ['dfn', ['i']],
  ['font', ['span']],
  ['strike', ['s']],
  ['time', ['span']],
  ['tt', ['code']],
]);

const REQUIRED_PARENTS = new Map([
  ['li', ['ul', 'ol']],
  ['tr', ['table']],
  ['td', ['tr']],
  ['th', ['tr']],
  ['rt', ['ruby']],
]);

/** Returns null for an element that is replaced by its content. */
function getOutputName(sourceName: string, { parentName, depth, isInLink }: Ancestry): string | null {
  const name = REPLACEMENTS.get(sourceName)?.[0] ?? sourceName;
  if (depth > MAX_OUTPUT_DEPTH && !VOID_NAMES.has(name)) return null;
  if (name === 'tbody' || !(BLOCK_NAMES.has(name) || INLINE_NAMES.has(name))) return null;
  if (name === 'a' && isInLink) return 'span';
  if (REQUIRED_PARENTS.get(name)?.includes(parentName) === false) return name === 'rt' ? 'span' : 'div';
  return name;
}

function createAnchors(id: string | undefined): MarkupNode[] {
  return id ? [createElement('span', { id })] : [];
}

/** Makes `element`, whose children are already valid, conform to its content model. */
function repairElement(element: MarkupElement): MarkupNode[] {
  const { name, attributes, children } = element;
  if (name === 'img' && !attributes.src) return createAnchors(attributes.id);
  if (VOID_NAMES.has(name)) return [createElement(name, attributes), ...children];
  if (name === 'table') {
    const rows = children.filter((child) => hasName(child, 'tr'));
    const otherNodes = children.filter((child) => !hasName(child, 'tr'));
    return [...otherNodes, createElement(name, attributes, [createElement('tbody', {}, rows)])];
  }
  if (name === 'tr') element.children = groupIntoItems(children, 'td', 'th');
  else if (name === 'ul' || name === 'ol') element.children = groupIntoItems(children, 'li');
  else if (INLINE_NAMES.has(name)) {
    if (children.length === 0) return createAnchors(attributes.id);
    if (name === 'ruby' || name === 'rt') element.children = flattenBlocks(children);
    else if (children.some(isBlock))
      return [...createAnchors(attributes.id), ...moveInlineIntoBlocks(element, children)];
    const lastChild = children.findLast((child) => !isCollapsibleSpace(child));
    if (name === 'ruby' && !hasName(lastChild, 'rt')) element.children.push(createElement('rt'));
  } else if (name === 'p' || name === 'pre' || getHeadingLevel(element) > 0) {
    if (children.every(isCollapsibleSpace)) return createAnchors(attributes.id);
    if (name !== 'p') element.children = flattenBlocks(children);
    else if (children.some(isBlock)) element.name = 'div';
  }
  return [element];
}

function normalizeAttributes(
  name: string,
  { name: sourceName, attributes: source }: MarkupElement,
  resolver: ReferenceResolver,
): MarkupElement['attributes'] {
  const attributes = copyValidAttributes(name, source);
  const className = REPLACEMENTS.get(sourceName)?.[1];
  if (className) attributes.class = `${className} ${attributes.class ?? ''}`.trim();
  if (source.id) attributes.id = resolver.claimId(source.id);
  if (source.style) attributes.style = resolver.cleanInlineStyle(source.style) || undefined;
  if (name === 'a' && source.href)
    attributes.href = source.href.startsWith('#') ? source.href : normalizeExternalUrl(source.href);
  if (name === 'img') {
    attributes.src = resolver.getImageFileName(source.src ?? '');
    attributes.alt = source.alt ?? '';
  }
  return attributes;
}

function normalizeNodes(
  nodes: readonly MarkupNode[],
  ancestry: Ancestry,
  resolver: ReferenceResolver,
): MarkupNode[] {
  return nodes.flatMap((node) => {
    if (!isElement(node)) return node;
    if (REMOVED_NAMES.has(node.name)) return [];
    const name = getOutputName(node.name, ancestry);
    const attributes = normalizeAttributes(name ?? 'span', node, resolver);
    if (name === null) {
      const separator = node.name === 'p' ? [createElement('br')] : [];
      return [
        ...createAnchors(attributes.id),
        ...normalizeNodes(node.children, ancestry, resolver),
        ...separator,
      ];
    }
    if (ancestry.parentName === 'ul') attributes.value = undefined;
    const childAncestry = {
      parentName: name,
      depth: ancestry.depth + 1,
      isInLink: ancestry.isInLink || name === 'a',
    };
    return repairElement(
      createElement(name, attributes, normalizeNodes(node.children, childAncestry, resolver)),
    );
  });
}

/** Returns a copy of `body` that is valid XHTML without active content. Internal links keep their source ID. */
export function normalizeBody(body: MarkupElement, resolver: ReferenceResolver): MarkupElement {
  const { id, ...attributes } = normalizeAttributes('body', body, resolver);
  const children = normalizeNodes(body.children, { parentName: 'body', depth: 0, isInLink: false }, resolver);
  return createElement('body', attributes, [...createAnchors(id), ...children]);
}
