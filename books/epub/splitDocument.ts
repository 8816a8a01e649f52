import { Element, isTag, isText, Text, type ChildNode } from 'domhandler';

import { BLOCK_TAGS, OBJECT_TAGS } from '@/books/text/extractText';
import { sumBy } from '@/utils/arrays';

import type { ContentDocument } from './contentDocument';

/** Sizes are in characters. A document up to this size is not split, so ordinary chapters stay whole. */
const MAX_UNSPLIT_SIZE = 100_000;
/** A part that has reached one of these sizes ends before the next node of that kind. */
const SPLIT_SIZES = { heading: 12_000, block: 28_000, inline: 48_000 };
/** An image counts as this many characters, which limits the images that one section decodes. */
const IMAGE_SIZE = 4000;
/** Larger nodes are divided into their children. */
const MAX_LEAF_SIZE = 8000;

/** A subtree that is never divided, with its ancestors below `<body>`. */
interface Leaf {
  node: ChildNode;
  ancestors: readonly Element[];
  size: number;
}

function measureNode(node: ChildNode): number {
  if (isText(node)) return node.data.length;
  if (!isTag(node)) return 0;
  return OBJECT_TAGS.has(node.name) ? IMAGE_SIZE : sumBy(node.children, measureNode);
}

function splitTextNode(node: Text, origins: ContentDocument['origins']): Text[] {
  const origin = origins.get(node);
  // Prefers a line break, then a space or a full stop. The `u` flag keeps surrogate pairs together.
  const pattern = new RegExp(
    `.{1,${MAX_LEAF_SIZE}}(?:\\n|$)|.{1,${MAX_LEAF_SIZE}}[ 。]|.{1,${MAX_LEAF_SIZE}}`,
    'gsu',
  );
  return [...node.data.matchAll(pattern)].map((match) => {
    const piece = new Text(match[0]);
    if (origin) origins.set(piece, { path: origin.path, offset: origin.offset + match.index });
    return piece;
  });
}

function listLeaves(
  parent: Element,
  ancestors: readonly Element[],
  origins: ContentDocument['origins'],
): Leaf[] {
  return parent.children.flatMap((node): Leaf | Leaf[] => {
    const size = measureNode(node);
    if (size > MAX_LEAF_SIZE && isTag(node)) return listLeaves(node, [...ancestors, node], origins);
    if (size > MAX_LEAF_SIZE && isText(node)) {
      return splitTextNode(node, origins).map((piece) => ({
        node: piece,
        ancestors,
        size: piece.data.length,
      }));
    }
    return { node, ancestors, size };
  });
}

function startsWithHeadingOrSceneBreak(node: ChildNode | undefined): boolean {
  if (node && isText(node)) return /^\s*([*⁂•—#]\s*){1,9}$/.test(node.data);
  if (!node || !isTag(node)) return false;
  const firstChild = node.children.find((child) => !isText(child) || child.data.trim() !== '');
  return /^h[1-6r]$/.test(node.name) || startsWithHeadingOrSceneBreak(firstChild);
}

function getSplitSize(node: ChildNode): number {
  if (!isTag(node)) return SPLIT_SIZES.inline;
  if (BLOCK_TAGS.has(node.name))
    return startsWithHeadingOrSceneBreak(node) ? SPLIT_SIZES.heading : SPLIT_SIZES.block;
  return node.name === 'br' || OBJECT_TAGS.has(node.name) ? SPLIT_SIZES.block : SPLIT_SIZES.inline;
}

/** Copies `element` without its children. A list that resumes at `firstChild` keeps its numbering. */
function cloneAncestor(element: Element, firstChild: ChildNode): Element {
  const clone = new Element(element.name, { ...element.attribs });
  if (element.name === 'ol') {
    const earlierItemCount = element.children
      .slice(0, element.children.indexOf(firstChild))
      .filter(isTag).length;
    clone.attribs.start = String(Number(element.attribs.start ?? 1) + earlierItemCount);
  }
  return clone;
}

function buildBody(originalBody: Element, leaves: readonly Leaf[]): Element {
  const body = new Element('body', { ...originalBody.attribs });
  const clones = new Map<Element, Element>();
  for (const { node, ancestors } of leaves) {
    let parent = body;
    for (const [depth, ancestor] of ancestors.entries()) {
      let clone = clones.get(ancestor);
      if (!clone) {
        clone = cloneAncestor(ancestor, ancestors[depth + 1] ?? node);
        clones.set(ancestor, clone);
        parent.children.push(clone);
      }
      parent = clone;
    }
    parent.children.push(node);
  }
  return body;
}

/** Returns one `<body>` per section. Each repeats the ancestors of its content, so selectors still match. */
export function splitDocument({ body, origins }: ContentDocument): Element[] {
  if (measureNode(body) <= MAX_UNSPLIT_SIZE) return [body];
  const leaves = listLeaves(body, [], origins);
  const bodies: Element[] = [];
  let startIndex = 0;
  let partSize = 0;
  for (const [index, { node, size }] of leaves.entries()) {
    const isBlank =
      size === 0 ? !startsWithHeadingOrSceneBreak(node) : isText(node) && node.data.trim() === '';
    if (!isBlank && partSize >= getSplitSize(node)) {
      bodies.push(buildBody(body, leaves.slice(startIndex, index)));
      startIndex = index;
      partSize = 0;
    }
    partSize += size;
  }
  return [...bodies, buildBody(body, leaves.slice(startIndex))];
}
