import type * as z from 'zod';

import type { ArchiveEntry } from '@/books/archive';
import { readDocument } from '@/books/formats/readDocument';
import { normalizeLanguageTag } from '@/books/metadata';
import { hasVisibleContent } from '@/books/writer/contentModel';
import type { ImageSource } from '@/books/writer/document';
import type { ImageTranscoder } from '@/books/writer/images';
import { streamEpub, type EpubDocument } from '@/books/writer/streamEpub';
import { isElement, type MarkupNode } from '@/books/xml/markupTree';

import { BridgeFileWriter } from './bridgeFileWriter';
import type { ConverterHost } from './environment';
import type { BookInspection, converterMethods } from './protocol';

export type ConversionParams = Omit<
  z.output<typeof converterMethods.convertToEpub.params>,
  'entriesPath' | 'coverDirectory'
> & {
  entries: ArchiveEntry[];
};

export interface ConversionServices {
  readFile(path: string): Promise<Uint8Array>;
  appendOutput: ConverterHost['appendOutput'];
  transcodeImage: ImageTranscoder;
  /** Resolves with false when `bytes` is not suitable as a cover. */
  writeCover(bytes: Uint8Array): Promise<boolean>;
}

/** Returns the declared cover, or else an image that precedes all text. */
function findCoverImage({ chapters, images, coverKey }: EpubDocument): ImageSource | undefined {
  let node = chapters.map(({ body }): MarkupNode => body).find(hasVisibleContent);
  while (isElement(node) && node.name !== 'img') node = node.children.find(hasVisibleContent);
  return (
    images?.get(coverKey ?? '') ?? (isElement(node) ? images?.get(node.attributes.src ?? '') : undefined)
  );
}

async function writeCover(book: EpubDocument, services: ConversionServices): Promise<boolean> {
  const cover = findCoverImage(book);
  // A view of a MOBI record is copied, because posting it would clone the whole file.
  return cover !== undefined && services.writeCover((await cover.readBytes()).slice());
}

async function writeOutputFile(
  book: EpubDocument,
  path: string,
  services: ConversionServices,
): Promise<void> {
  const writer = new BridgeFileWriter(services, path);
  try {
    await streamEpub(
      book,
      (bytes, range) => writer.writeBytes(bytes, range),
      (bytes) => services.transcodeImage(bytes),
    );
  } finally {
    await writer.closeFile();
  }
}

export async function runConversion(
  { format, sourcePath, entries, outputPath, encoding, ...naming }: ConversionParams,
  services: ConversionServices,
): Promise<BookInspection> {
  const readFile = (path: string) => services.readFile(path);
  const book = await readDocument(format, { path: sourcePath, entries, encoding, readFile }, naming);
  // The page scales the cover while this thread writes the EPUB.
  const coverWrite = writeCover(book, services);
  const epubWrite = writeOutputFile(book, outputPath, services);
  // Both must settle before a rejection, or the caller's cleanup would race with the other.
  await Promise.allSettled([coverWrite, epubWrite]);
  await epubWrite;
  return {
    title: book.metadata.title,
    author: book.metadata.author,
    language: normalizeLanguageTag(book.metadata.language),
    hasCover: await coverWrite,
    pageCount: null,
    hasTextLayer: format !== 'cbz',
  };
}
