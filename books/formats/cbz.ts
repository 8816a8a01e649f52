import { isImageEntry } from '@/books/detectFormat';
import { normalizeLanguageTag, normalizeMetadataValue } from '@/books/metadata';
import type { BookDocument, DocumentTocEntry } from '@/books/writer/document';
import { createElement, getPlainText, listElements } from '@/books/xml/markupTree';
import { getBaseName, getParentPath } from '@/utils/paths';

import { mapEntriesToImages, parseXmlEntry, type BookSource } from './source';

const collator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

/** Compares segment by segment and without the extension, so that `1.jpg` precedes `1-2.jpg` and `1a.jpg`. */
function comparePagePaths(firstPath: string, secondPath: string): number {
  const splitPath = (path: string) => path.replace(/\.\w+$/, '').split(/[/\\]/);
  const firstSegments = splitPath(firstPath);
  const secondSegments = splitPath(secondPath);
  for (const [index, segment] of firstSegments.entries()) {
    const isFirstFile = index === firstSegments.length - 1;
    const isSecondFile = index === secondSegments.length - 1;
    // A cover beside the chapter directories precedes them.
    if (isFirstFile !== isSecondFile) return isFirstFile ? -1 : 1;
    const order = collator.compare(segment, secondSegments[index] ?? '');
    if (order !== 0) return order;
  }
  return 0;
}

/** A comic with several directories has a chapter for each. */
function createDirectoryToc(pagePaths: readonly string[]): DocumentTocEntry[] {
  const entries = pagePaths.flatMap((path, index) => {
    const directory = getParentPath(path);
    const label = normalizeMetadataValue(getBaseName(directory));
    const isFirstPage = directory !== getParentPath(pagePaths[index - 1] ?? '');
    return label && isFirstPage ? { label, depth: 0, targetId: path } : [];
  });
  return entries.length > 1 ? entries : [];
}

export async function readCbz(source: BookSource): Promise<BookDocument> {
  const comicInfo = await parseXmlEntry(source, /(^|\/)ComicInfo\.xml$/i);
  const readField = (name: string) => normalizeMetadataValue(getPlainText(listElements(comicInfo, name)[0]));
  const series = readField('Series');
  const pagePaths = source.entries
    .filter(isImageEntry)
    .map(({ path }) => path)
    .sort(comparePagePaths);
  return {
    metadata: {
      title: readField('Title') ?? (series && `${series} ${readField('Number') ?? ''}`.trim()),
      author: readField('Writer'),
      language: normalizeLanguageTag(readField('LanguageISO')),
    },
    chapters: pagePaths.map((path) => ({
      body: createElement('body', {}, [createElement('img', { id: path, src: path })]),
      stylesheets: [
        'html, body { height: 100%; margin: 0; } img { display: block; width: 100%; height: 100%; }',
      ],
    })),
    toc: createDirectoryToc(pagePaths),
    images: mapEntriesToImages(source),
    coverKey: pagePaths[0],
    direction: readField('Manga') === 'YesAndRightToLeft' ? 'rtl' : undefined,
    fixedLayout: { viewport: null },
  };
}
