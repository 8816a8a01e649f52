import type { ArchiveReader } from '@/books/archive';
import { BookError } from '@/books/errors';
import type { PageSpread } from '@/books/manifest';
import {
  isRightToLeftLanguage,
  normalizeLanguageTag,
  normalizeMetadataValue,
  type BookMetadata,
} from '@/books/metadata';
import { findElements, getTextContent, type XmlElement } from '@/books/xml/parseXml';

import { EpubContainer, type ContainerFile } from './container';
import { readObfuscatedFonts, type FontObfuscation } from './encryption';

export interface ManifestItem {
  readonly id: string;
  readonly file: ContainerFile;
  readonly mediaType: string;
  readonly properties: readonly string[];
  readonly fallbackId: string | undefined;
}

export interface SpineItem {
  /** The index of the `<itemref>` element. Items whose file is missing leave a gap. */
  readonly spineIndex: number;
  readonly item: ManifestItem;
  readonly isLinear: boolean;
  readonly isFixedLayout: boolean;
  readonly pageSpread: PageSpread | null;
}

export interface Publication {
  readonly container: EpubContainer;
  readonly packageFile: ContainerFile;
  readonly packageDocument: XmlElement;
  readonly metadata: BookMetadata;
  readonly itemsById: ReadonlyMap<string, ManifestItem>;
  readonly itemsByFile: ReadonlyMap<ContainerFile, ManifestItem>;
  readonly spine: readonly SpineItem[];
  /** The first spine index of each file, which is the target of links to that file. */
  readonly spineIndexesByFile: ReadonlyMap<ContainerFile, number>;
  readonly direction: 'ltr' | 'rtl';
  readonly allowsSpreads: boolean;
  readonly obfuscatedFonts: ReadonlyMap<ContainerFile, FontObfuscation>;
}

const LATIN_THEN_RIGHT_TO_LEFT = /^\P{L}*[a-z].*[\u0590-\u08FF]/iu;
const RIGHT_TO_LEFT_MARK = '\u200F';
const CONTENT_DOCUMENT_TYPE = /html|svg/;

/** Follows the fallback chain of `item` to the first item whose media type matches `supportedType`. */
export function resolveFallback(
  itemsById: Publication['itemsById'],
  item: ManifestItem,
  supportedType: RegExp,
): ManifestItem {
  const chain = new Set([item]);
  for (const { fallbackId } of chain) {
    const fallback = itemsById.get(fallbackId ?? '');
    if (fallback) chain.add(fallback);
  }
  return [...chain].find(({ mediaType }) => supportedType.test(mediaType)) ?? item;
}

function getMetaProperty(packageDocument: XmlElement, property: string): string {
  return getTextContent(
    findElements(packageDocument, 'meta').find((meta) => meta.attributes.property === property),
  ).trim();
}

function readMetadata(packageDocument: XmlElement): BookMetadata {
  const [metadata] = findElements(packageDocument, 'metadata');
  const findEntry = (name: string) =>
    findElements(metadata, name).find((element) => getTextContent(element).trim() !== '');

  /** Displayed text takes the direction of its first letter, which a leading mark overrides. */
  function readDisplayedText(name: string): string | null {
    const entry = findEntry(name);
    const text = normalizeMetadataValue(getTextContent(entry));
    const direction = entry?.attributes.dir ?? findElements(packageDocument, 'package')[0]?.attributes.dir;
    return text && direction === 'rtl' && LATIN_THEN_RIGHT_TO_LEFT.test(text)
      ? RIGHT_TO_LEFT_MARK + text
      : text;
  }

  return {
    title: readDisplayedText('title'),
    author: readDisplayedText('creator'),
    language: normalizeLanguageTag(getTextContent(findEntry('language'))),
  };
}

function readItems(
  container: EpubContainer,
  packageFile: ContainerFile,
  packageDocument: XmlElement,
): ManifestItem[] {
  return findElements(packageDocument, 'item').flatMap(({ attributes }) => {
    const file = attributes.href ? container.resolveFile(attributes.href, packageFile) : null;
    if (!file || !attributes.id) return [];
    return {
      id: attributes.id,
      file,
      mediaType: attributes['media-type']?.trim().toLowerCase() ?? '',
      properties: attributes.properties?.split(/\s+/) ?? [],
      fallbackId: attributes.fallback,
    };
  });
}

function readPageSpread(properties: string): PageSpread | null {
  if (properties.includes('rendition:spread-none')) return 'center';
  return (/page-spread-(left|right|center)/.exec(properties)?.[1] as PageSpread | undefined) ?? null;
}

function readSpine(packageDocument: XmlElement, itemsById: Publication['itemsById']) {
  const isFixedByDefault = getMetaProperty(packageDocument, 'rendition:layout') === 'pre-paginated';
  const fallbackIds = new Map(
    findElements(packageDocument, 'item').map(({ attributes }) => [attributes.id, attributes.fallback]),
  );
  const spine: SpineItem[] = [];
  const spineIndexesByFile = new Map<ContainerFile, number>();
  for (const [spineIndex, { attributes }] of findElements(packageDocument, 'itemref').entries()) {
    // An item whose file is missing from the archive is replaced by its fallback.
    const declaredItem =
      itemsById.get(attributes.idref ?? '') ?? itemsById.get(fallbackIds.get(attributes.idref) ?? '');
    if (!declaredItem) continue;
    const item = resolveFallback(itemsById, declaredItem, CONTENT_DOCUMENT_TYPE);
    const properties = attributes.properties ?? '';
    spine.push({
      spineIndex,
      item,
      isLinear: attributes.linear !== 'no',
      isFixedLayout: isFixedByDefault
        ? !properties.includes('layout-reflowable')
        : properties.includes('layout-pre-paginated'),
      pageSpread: readPageSpread(properties),
    });
    for (const { file } of [declaredItem, item]) {
      if (!spineIndexesByFile.has(file)) spineIndexesByFile.set(file, spineIndex);
    }
  }
  if (spine.length === 0)
    throw new BookError('missingContent', 'No spine item refers to a file in the archive');
  return { spine, spineIndexesByFile };
}

function readDirection(packageDocument: XmlElement, language: string | null): 'ltr' | 'rtl' {
  const direction = findElements(packageDocument, 'spine')[0]?.attributes['page-progression-direction'];
  if (direction === 'ltr' || direction === 'rtl') return direction;
  return isRightToLeftLanguage(language) ? 'rtl' : 'ltr';
}

/** Reads the package document of an EPUB 2 or EPUB 3 archive. Throws a BookError for DRM. */
export async function openPublication(archive: ArchiveReader): Promise<Publication> {
  const container = new EpubContainer(archive);
  const packageFile = await container.findPackageFile();
  const packageDocument = await container.readXml(packageFile);
  const obfuscatedFonts = await readObfuscatedFonts(container, packageDocument);
  const metadata = readMetadata(packageDocument);
  const items = readItems(container, packageFile, packageDocument);
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return {
    container,
    packageFile,
    packageDocument,
    metadata,
    itemsById,
    itemsByFile: new Map(items.map((item) => [item.file, item])),
    ...readSpine(packageDocument, itemsById),
    direction: readDirection(packageDocument, metadata.language),
    allowsSpreads: getMetaProperty(packageDocument, 'rendition:spread') !== 'none',
    obfuscatedFonts,
  };
}
