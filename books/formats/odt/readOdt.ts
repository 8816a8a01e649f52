import { BookError } from '@/books/errors';
import { buildChapters } from '@/books/formats/chapters';
import { mergeAdjacentBlocks } from '@/books/formats/paragraphs';
import { mapEntriesToImages, parseXmlEntry, type BookSource } from '@/books/formats/source';
import { normalizeLanguageTag, normalizeMetadataValue } from '@/books/metadata';
import type { BookDocument } from '@/books/writer/document';
import { getPlainText, listElements } from '@/books/xml/markupTree';

import { OdtConverter } from './odtConverter';
import { OdtStyles } from './odtStyles';

export async function readOdt(source: BookSource): Promise<BookDocument> {
  const manifest = await parseXmlEntry(source, /^META-INF\/manifest\.xml$/);
  if (listElements(manifest, 'manifest:encryption-data').length > 0) {
    throw new BookError('protected', 'The ODF manifest lists encrypted entries');
  }
  const [content, stylesDocument, meta] = await Promise.all([
    parseXmlEntry(source, /^content\.xml$/),
    parseXmlEntry(source, /^styles\.xml$/),
    parseXmlEntry(source, /^meta\.xml$/),
  ]);
  const [text] = listElements(content, 'office:text');
  if (!text) throw new BookError('damagedBook', 'content.xml has no office:text element');

  const converter = new OdtConverter(
    new OdtStyles([
      ...listElements(stylesDocument, 'office:styles'),
      ...listElements(content, 'office:automatic-styles'),
    ]),
  );
  const readProperty = (name: string) => normalizeMetadataValue(getPlainText(listElements(meta, name)[0]));
  return {
    metadata: {
      title: readProperty('dc:title'),
      // In ODF, `dc:creator` is the person who last saved the document.
      author: readProperty('meta:initial-creator') ?? readProperty('dc:creator'),
      language: normalizeLanguageTag(readProperty('dc:language')),
    },
    chapters: buildChapters(mergeAdjacentBlocks(converter.convertChildren(text)), converter.notes),
    images: mapEntriesToImages(source),
  };
}
