import type { ArchiveEntry } from '@/books/archive';
import { assertWithinLimit, MAX_TEXT_BYTES } from '@/books/limits';
import type { ImageSource } from '@/books/writer/document';
import { decodeMarkup } from '@/books/xml/decodeMarkup';
import { parseMarkup, type MarkupNode } from '@/books/xml/markupTree';

import type { TextEncoding } from './txt/encodings';

/** The input of a format reader. */
export interface BookSource {
  /** The storage path of the file or, for a ZIP, of the directory that it was extracted to. */
  readonly path: string;
  /** Empty unless the file is a ZIP. */
  readonly entries: readonly ArchiveEntry[];
  /** Overrides the detected encoding of a TXT file. */
  readonly encoding?: TextEncoding;
  readFile(path: string): Promise<Uint8Array>;
}

export function readEntry(source: BookSource, entry: ArchiveEntry): Promise<Uint8Array> {
  return source.readFile(`${source.path}/${entry.path}`);
}

export function readTextEntry(source: BookSource, entry: ArchiveEntry): Promise<Uint8Array> {
  assertWithinLimit('textTooLarge', entry.size, MAX_TEXT_BYTES);
  return readEntry(source, entry);
}

/** Parses the first entry whose path matches `pathPattern`. Returns no nodes when there is none. */
export async function parseXmlEntry(source: BookSource, pathPattern: RegExp): Promise<MarkupNode[]> {
  const entry = source.entries.find(({ path }) => pathPattern.test(path));
  return entry ? parseMarkup(decodeMarkup(await readTextEntry(source, entry)), 'xml') : [];
}

/** Returns every entry of the archive as a possible image, keyed by its path. */
export function mapEntriesToImages(source: BookSource): Map<string, ImageSource> {
  return new Map(
    source.entries.map((entry) => [
      entry.path,
      {
        readBytes: () => readEntry(source, entry),
        range: { path: `${source.path}/${entry.path}`, offset: 0, length: entry.size },
      },
    ]),
  );
}
