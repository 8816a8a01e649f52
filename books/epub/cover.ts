import { findOne } from 'domutils';

import { findElements } from '@/books/xml/parseXml';
import { getBaseName } from '@/utils/paths';

import type { ContainerFile } from './container';
import { loadContentDocument } from './contentDocument';
import type { ManifestItem, Publication } from './publication';

function isImageItem({ mediaType }: ManifestItem): boolean {
  return mediaType.startsWith('image/');
}

function listDeclaredCovers({
  packageDocument,
  packageFile,
  container,
  itemsById,
  itemsByFile,
}: Publication) {
  const findItemByHref = (href: string | undefined) => {
    const file = href ? container.resolveFile(href, packageFile) : null;
    return file ? itemsByFile.get(file) : undefined;
  };
  const metaContent = findElements(packageDocument, 'meta').find(
    ({ attributes }) => attributes.name === 'cover',
  )?.attributes.content;
  const guideReference = findElements(packageDocument, 'reference').find(
    ({ attributes }) => attributes.type === 'cover',
  );
  return [
    [...itemsById.values()].find(({ properties }) => properties.includes('cover-image')),
    itemsById.get(metaContent ?? '') ?? findItemByHref(metaContent),
    findItemByHref(guideReference?.attributes.href),
  ];
}

async function findFirstImage(publication: Publication, item: ManifestItem): Promise<ContainerFile | null> {
  const { body } = await loadContentDocument(publication, item);
  const attributes = findOne(({ name }) => name === 'img' || name === 'image', body)?.attribs;
  const href = attributes?.src ?? attributes?.['xlink:href'] ?? attributes?.href;
  return href ? publication.container.resolveFile(href, item.file) : null;
}

/** Yields cover images by preference: declared, then named like a cover, then on the first page. */
export async function* iterateCoverCandidates(publication: Publication): AsyncGenerator<ContainerFile> {
  const namedCover = [...publication.itemsById.values()].filter(isImageItem).find(({ id, file }) => {
    const name = `${id} ${getBaseName(file.path)}`;
    return (
      /(^|[^a-z]|front|book)(cover|couverture|portada|capa(?![a-z]))|封面/i.test(name) && !/back/i.test(name)
    );
  });
  for (const item of new Set([...listDeclaredCovers(publication), namedCover, publication.spine[0]?.item])) {
    if (!item) continue;
    const file = isImageItem(item) ? item.file : await findFirstImage(publication, item);
    if (file) yield file;
  }
}
