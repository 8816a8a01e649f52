import { isTag, type Element } from 'domhandler';
import { findAll, findOne, textContent } from 'domutils';

import { BookError } from '@/books/errors';
import { normalizeMetadataValue } from '@/books/metadata';
import { parseHtml } from '@/books/xml/parseHtml';
import { findElements, getChildElements, getTextContent, type XmlElement } from '@/books/xml/parseXml';

import type { ContainerFile } from './container';
import type { Publication } from './publication';
import { resolveAnchorKey } from './references';

export interface NavigationEntry {
  readonly label: string;
  readonly depth: number;
  readonly anchorKey: string | null;
}

export interface Navigation {
  readonly toc: NavigationEntry[];
  readonly pageList: NavigationEntry[];
}

type EntryFactory = (label: string, depth: number, href: string | undefined) => NavigationEntry;

const EMPTY_NAVIGATION: Navigation = { toc: [], pageList: [] };

function createEntryFactory(publication: Publication, file: ContainerFile): EntryFactory {
  return (label, depth, href) => ({
    label: normalizeMetadataValue(label) ?? '',
    depth,
    // Some generators write hrefs relative to the package document instead of the navigation file.
    anchorKey: href
      ? (resolveAnchorKey(publication, href, file) ??
        resolveAnchorKey(publication, href, publication.packageFile))
      : null,
  });
}

function readNavList(
  parent: Element | undefined,
  depth: number,
  createEntry: EntryFactory,
): NavigationEntry[] {
  const isList = ({ name }: Element) => name === 'ol' || name === 'ul';
  return (parent?.children.filter(isTag) ?? []).flatMap((child) => {
    if (child.name !== 'li') return readNavList(child, depth, createEntry);
    const labelNodes = child.children.filter((node) => !isTag(node) || !isList(node));
    const link = findOne(({ name }) => name === 'a', labelNodes);
    const imageLabel = findOne(({ name }) => name === 'img', labelNodes)?.attribs.alt;
    const label = textContent(link ?? labelNodes).trim() || link?.attribs.title || imageLabel || '';
    return [createEntry(label, depth, link?.attribs.href), ...readNavList(child, depth + 1, createEntry)];
  });
}

async function readNavDocument(publication: Publication): Promise<Navigation> {
  const item = [...publication.itemsById.values()].find(({ properties }) => properties.includes('nav'));
  if (!item) return EMPTY_NAVIGATION;
  const navElements = findAll(
    ({ name }) => name === 'nav',
    parseHtml(await publication.container.readText(item.file)),
  );
  const findNav = (type: string) =>
    navElements.find(({ attribs }) => attribs['epub:type']?.split(/\s+/).includes(type));
  const createEntry = createEntryFactory(publication, item.file);
  return {
    toc: readNavList(findNav('toc') ?? navElements[0], 0, createEntry),
    pageList: readNavList(findNav('page-list'), 0, createEntry),
  };
}

function readNcxPoints(
  parent: XmlElement | undefined,
  tagName: string,
  depth: number,
  createEntry: EntryFactory,
): NavigationEntry[] {
  return getChildElements(parent, tagName).flatMap((point) => [
    createEntry(
      getTextContent(getChildElements(point, 'navLabel')[0]),
      depth,
      getChildElements(point, 'content')[0]?.attributes.src,
    ),
    ...readNcxPoints(point, tagName, depth + 1, createEntry),
  ]);
}

async function readNcx(publication: Publication): Promise<Navigation> {
  const item = [...publication.itemsById.values()].find(
    ({ mediaType, file }) => mediaType.includes('ncx') || /\.ncx$/i.test(file.path),
  );
  if (!item) return EMPTY_NAVIGATION;
  // A book with a malformed NCX is still readable.
  const ncx = await publication.container.readXml(item.file).catch((error: unknown) => {
    if (error instanceof BookError) return undefined;
    throw error;
  });
  const createEntry = createEntryFactory(publication, item.file);
  return {
    toc: readNcxPoints(findElements(ncx, 'navMap')[0], 'navPoint', 0, createEntry),
    pageList: readNcxPoints(findElements(ncx, 'pageList')[0], 'pageTarget', 0, createEntry),
  };
}

/** Reads the EPUB 3 navigation document, or the EPUB 2 NCX when that has no entries. */
export async function readNavigation(publication: Publication): Promise<Navigation> {
  const navigation = await readNavDocument(publication);
  return navigation.toc.length > 0 ? navigation : readNcx(publication);
}
