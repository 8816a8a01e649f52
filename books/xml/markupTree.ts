import { Parser } from 'htmlparser2';

import { assertWithinLimit, MAX_NESTING_DEPTH } from '@/books/limits';
import { sumBy } from '@/utils/arrays';

/** A mutable tree without parent links, which the format readers build and rearrange. */
export interface MarkupElement {
  name: string;
  attributes: Record<string, string | undefined>;
  children: MarkupNode[];
}

export type MarkupNode = MarkupElement | string;

export function createElement(
  name: string,
  attributes: MarkupElement['attributes'] = {},
  children: MarkupNode[] = [],
): MarkupElement {
  return { name, attributes, children };
}

export function isElement(node: MarkupNode | undefined): node is MarkupElement {
  return typeof node === 'object';
}

/** Calls `visit` for each element in `nodes` and below, in document order. */
export function visitElements(nodes: readonly MarkupNode[], visit: (element: MarkupElement) => void): void {
  for (const node of nodes) {
    if (!isElement(node)) continue;
    visit(node);
    visitElements(node.children, visit);
  }
}

export function listElements(nodes: readonly MarkupNode[], name: string): MarkupElement[] {
  const elements: MarkupElement[] = [];
  visitElements(nodes, (element) => {
    if (element.name === name) elements.push(element);
  });
  return elements;
}

/** Returns the text of `node`, with a space for each line break. */
export function getPlainText(node: MarkupNode | undefined): string {
  if (!isElement(node)) return node ?? '';
  return node.name === 'br' ? ' ' : node.children.map(getPlainText).join('');
}

export function getTextLength(node: MarkupNode): number {
  return isElement(node) ? sumBy(node.children, getTextLength) : node.length;
}

/** Returns the top-level nodes of `markup`. Names keep their namespace prefix. */
export function parseMarkup(markup: string, syntax: 'html' | 'xml'): MarkupNode[] {
  const root = createElement('#document');
  const ancestors: MarkupElement[] = [];
  let parent = root;
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        const element = createElement(name, attributes);
        parent.children.push(element);
        assertWithinLimit('nestingTooDeep', ancestors.push(parent), MAX_NESTING_DEPTH);
        parent = element;
      },
      onclosetag() {
        parent = ancestors.pop() ?? root;
      },
      ontext(text) {
        parent.children.push(text);
      },
    },
    { xmlMode: syntax === 'xml', recognizeSelfClosing: true, recognizeCDATA: true },
  );
  parser.end(markup);
  return root.children;
}
