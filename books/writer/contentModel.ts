import { createElement, isElement, type MarkupElement, type MarkupNode } from '@/books/xml/markupTree';

export const BLOCK_NAMES = new Set(
  'p h1 h2 h3 h4 h5 h6 pre hr div section aside blockquote figure ul ol li table tbody tr td th'.split(' '),
);
export const INLINE_NAMES = new Set(
  'a abbr b bdi br cite code del em i img ins kbd mark q rt ruby s samp small span strong sub sup u var'.split(
    ' ',
  ),
);

export function isBlock(node: MarkupNode): boolean {
  return isElement(node) && BLOCK_NAMES.has(node.name);
}

export function hasName(node: MarkupNode | undefined, name: string): boolean {
  return isElement(node) && node.name === name;
}

/** Returns 1 to 6 for a heading, and 0 for any other node. */
export function getHeadingLevel(node: MarkupNode): number {
  return isElement(node) && /^h[1-6]$/.test(node.name) ? Number(node.name.charAt(1)) : 0;
}

/** A no-break space is not collapsible: books use it to keep an empty line. */
export function isCollapsibleSpace(node: MarkupNode): boolean {
  return !isElement(node) && !/[^ \t\r\n]/.test(node);
}

export function hasVisibleContent(node: MarkupNode): boolean {
  return isElement(node)
    ? node.name === 'img' || node.children.some(hasVisibleContent)
    : /[^\s\0]/.test(node);
}

/** Replaces each run of inline nodes in `nodes` with the result of `wrapRun`. */
export function wrapInlineRuns(
  nodes: readonly MarkupNode[],
  wrapRun: (run: MarkupNode[]) => MarkupElement,
): MarkupElement[] {
  const elements: MarkupElement[] = [];
  let run: MarkupNode[] = [];
  const endRun = () => {
    if (!run.every(isCollapsibleSpace)) elements.push(wrapRun(run));
    run = [];
  };
  for (const node of nodes) {
    if (isElement(node) && isBlock(node)) {
      endRun();
      elements.push(node);
    } else run.push(node);
  }
  endRun();
  return elements;
}

/** Turns `<b><p>text</p></b>` into `<p><b>text</b></p>`. */
export function moveInlineIntoBlocks(inline: MarkupElement, nodes: readonly MarkupNode[]): MarkupNode[] {
  for (const node of nodes) {
    if (isElement(node) && isBlock(node)) node.children = moveInlineIntoBlocks(inline, node.children);
  }
  return wrapInlineRuns(nodes, (run) =>
    createElement(inline.name, { ...inline.attributes, id: undefined }, run),
  );
}

/** Replaces the blocks in `nodes` with lines, for an element that allows only inline content. */
export function flattenBlocks(nodes: readonly MarkupNode[]): MarkupNode[] {
  if (!nodes.some(isBlock)) return [...nodes];
  return wrapInlineRuns(nodes, (run) => createElement('span', {}, run)).flatMap(
    ({ attributes, children }, index) => {
      const line = createElement('span', { id: attributes.id }, flattenBlocks(children));
      return index === 0 ? [line] : [createElement('br'), line];
    },
  );
}

/** Returns only elements named in `itemNames`. Any other content joins the previous item or a new one. */
export function groupIntoItems(
  nodes: readonly MarkupNode[],
  ...itemNames: [string, ...string[]]
): MarkupElement[] {
  const items: MarkupElement[] = [];
  for (const node of nodes) {
    if (isElement(node) && itemNames.includes(node.name)) items.push(node);
    else if (!isCollapsibleSpace(node)) {
      if (items.length === 0) items.push(createElement(itemNames[0], { style: 'list-style:none' }));
      items.at(-1)?.children.push(node);
    }
  }
  return items;
}
