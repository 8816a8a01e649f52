import { normalizeMetadataValue } from '@/books/metadata';
import {
  createElement,
  isElement,
  visitElements,
  type MarkupElement,
  type MarkupNode,
} from '@/books/xml/markupTree';

import { getHeadingLevel } from './contentModel';
import type { DocumentTocEntry } from './document';

interface NavigationLink {
  readonly label: string;
  readonly depth: number;
  readonly href: string;
}

const MAX_LIST_DEPTH = 12;

function getLabelText(node: MarkupNode): string {
  if (!isElement(node)) return node;
  if (node.attributes['epub:type'] === 'noteref') return '';
  return node.name === 'br' ? ' ' : node.children.map(getLabelText).join('');
}

/** Returns an entry for each heading in `bodies`, and gives each heading an ID. */
export function createHeadingToc(bodies: readonly MarkupElement[]): DocumentTocEntry[] {
  const entries: DocumentTocEntry[] = [];
  visitElements(bodies, (element) => {
    const depth = getHeadingLevel(element);
    const label = depth > 0 && normalizeMetadataValue(getLabelText(element));
    if (!label) return;
    element.attributes.id ??= `heading:${entries.length}`;
    entries.push({ label, depth, targetId: element.attributes.id });
  });
  return entries;
}

/** Nests each link under the nearest earlier link of a smaller depth. */
export function createNavigationBody(links: readonly NavigationLink[]): MarkupElement {
  const nav = createElement('nav', { 'epub:type': 'toc' });
  let ancestors: { depth: number; item: MarkupElement }[] = [];
  for (const { label, depth, href } of links) {
    ancestors = ancestors.filter((ancestor) => ancestor.depth < depth).slice(0, MAX_LIST_DEPTH);
    const parent = ancestors.at(-1)?.item ?? nav;
    const item = createElement('li', {}, [createElement('a', { href }, [label])]);
    const list = parent.children.at(-1);
    if (isElement(list) && list.name === 'ol') list.children.push(item);
    else parent.children.push(createElement('ol', {}, [item]));
    ancestors.push({ depth, item });
  }
  return createElement('body', {}, [nav]);
}
