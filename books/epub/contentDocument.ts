import { Element, isTag, isText, type ChildNode } from 'domhandler';
import { findAll, findOne } from 'domutils';

import type { Viewport } from '@/books/manifest';
import { parseHtml } from '@/books/xml/parseHtml';
import { encodePath, getBaseName } from '@/utils/paths';

import type { ManifestItem, Publication } from './publication';
import { getLocalName, sanitizeAttributes, sanitizeChildren, XHTML_NAMESPACE } from './sanitize';

/** The position of a node in the original document: its CFI steps and, for text, a character offset. */
export interface NodeOrigin {
  readonly path: string;
  readonly offset: number;
}

export interface ContentDocument {
  readonly rootAttributes: Element['attribs'];
  /** The `<style>` and `<link>` elements, in cascade order. */
  readonly styleElements: readonly Element[];
  readonly body: Element;
  readonly viewport: Viewport | null;
  /** True for an SVG or raster spine item. */
  readonly isImage: boolean;
  readonly origins: Map<ChildNode, NodeOrigin>;
}

const METADATA_TAGS = new Set(['head', 'meta', 'link']);

/** Must run before sanitizing, because removing an element shifts the CFI steps of its later siblings. */
function recordOrigins(parent: Element, pathPrefix: string, origins: ContentDocument['origins']): void {
  let elementCount = 0;
  let textOffset = 0;
  for (const child of parent.children) {
    if (isTag(child)) {
      elementCount++;
      textOffset = 0;
      const path = `${pathPrefix}${elementCount * 2}`;
      origins.set(child, { path, offset: 0 });
      recordOrigins(child, `${path}/`, origins);
    } else if (isText(child)) {
      origins.set(child, { path: `${pathPrefix}${elementCount * 2 + 1}`, offset: textOffset });
      textOffset += child.data.length;
    }
  }
}

function createViewport(width: string | undefined, height: string | undefined): Viewport | null {
  const viewport = { width: parseFloat(width ?? ''), height: parseFloat(height ?? '') };
  return viewport.width > 0 && viewport.height > 0 && !width?.includes('%') ? viewport : null;
}

function readViewport(root: Element): Viewport | null {
  const content =
    findOne(({ name, attribs }) => name === 'meta' && attribs.name === 'viewport', root)?.attribs.content ??
    '';
  const svgAttributes = findOne(({ name }) => name === 'svg', root)?.attribs ?? {};
  const [, , viewBoxWidth, viewBoxHeight] = svgAttributes.viewBox?.trim().split(/[\s,]+/) ?? [];
  return (
    createViewport(
      /\bwidth\s*=\s*([^,;\s]+)/.exec(content)?.[1],
      /\bheight\s*=\s*([^,;\s]+)/.exec(content)?.[1],
    ) ??
    createViewport(viewBoxWidth, viewBoxHeight) ??
    createViewport(svgAttributes.width, svgAttributes.height)
  );
}

function removeMetadataElements(parent: Element): void {
  parent.children = parent.children.filter(
    (child) => !isTag(child) || !(METADATA_TAGS.has(child.name) || child.name === 'style'),
  );
  parent.children.filter(isTag).forEach(removeMetadataElements);
}

export function isRasterImage({ mediaType }: ManifestItem): boolean {
  return mediaType.startsWith('image/') && !mediaType.includes('svg');
}

async function readTopLevelNodes(publication: Publication, item: ManifestItem): Promise<ChildNode[]> {
  if (isRasterImage(item)) {
    return [new Element('img', { src: encodePath(getBaseName(item.file.path)), alt: '' })];
  }
  return parseHtml(await publication.container.readText(item.file)).children;
}

/** Parses and sanitizes a spine item. An image or a markup fragment is wrapped in a `<body>`. */
export async function loadContentDocument(
  publication: Publication,
  item: ManifestItem,
): Promise<ContentDocument> {
  const nodes = await readTopLevelNodes(publication, item);
  const findRoot = (name: string) =>
    nodes.filter(isTag).find((element) => getLocalName(element).toLowerCase() === name);
  const root = findRoot('html') ?? new Element('html', {}, nodes);
  const origins: ContentDocument['origins'] = new Map();
  recordOrigins(findRoot('svg') ?? root, '', origins);
  sanitizeChildren(root, XHTML_NAMESPACE);

  const viewport = readViewport(root);
  const styleElements = findAll(({ name }) => name === 'style' || name === 'link', root);
  removeMetadataElements(root);
  // Malformed documents have content outside `<body>`, or several bodies.
  const isBody = (node: ChildNode): node is Element => isTag(node) && node.name === 'body';
  const content = root.children.flatMap((node) => (isBody(node) ? node.children : node));
  return {
    rootAttributes: sanitizeAttributes(root.attribs, XHTML_NAMESPACE),
    styleElements,
    body: new Element('body', root.children.find(isBody)?.attribs ?? {}, content),
    viewport,
    isImage: item.mediaType.startsWith('image/'),
    origins,
  };
}
