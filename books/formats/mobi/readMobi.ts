import { createUnsupportedError } from '@/books/detectFormat';
import { BookError } from '@/books/errors';
import type { BookSource } from '@/books/formats/source';
import { decodeText, detectEncoding } from '@/books/formats/txt/decodeText';
import { parsePlainText } from '@/books/formats/txt/readTxt';
import type { BookDocument } from '@/books/writer/document';
import { hasSignature } from '@/utils/bytes';

import { readKf8 } from './kf8';
import { markFootnotes } from './markFootnotes';
import { readMobi6 } from './mobi6';
import { MobiHeader } from './mobiHeader';
import { readPalmRecords } from './palmDatabase';
import { getResourceKey, mapResources } from './resources';
import { readTextRecords } from './textRecords';

const KF8_VERSION = 8;

/** A combined file has a MOBI 6 book followed by a KF8 book, which has the richer markup. */
function selectContentHeader(firstHeader: MobiHeader): MobiHeader {
  const kf8Records = firstHeader.records.slice(firstHeader.getExthNumber('kf8HeaderRecord') ?? 0);
  const hasKf8Header = kf8Records[0] && hasSignature(kf8Records[0], 'MOBI', 16);
  return hasKf8Header ? new MobiHeader(kf8Records) : firstHeader;
}

function readContent(header: MobiHeader): BookDocument {
  const text = readTextRecords(header);
  if (hasSignature(text, '%MOP')) throw createUnsupportedError('AZW4 (Print Replica)');
  if ((header.getField('version') ?? 0) >= KF8_VERSION) return readKf8(header, text);
  if (header.isMobi) return readMobi6(header, text, header.encoding);
  // A PalmDOC declares no encoding, and holds either Mobipocket markup or plain text.
  const encoding = detectEncoding(text);
  const content = decodeText(text, encoding);
  return /<(html|body|p)[\s>]/i.test(content.slice(0, 1000))
    ? readMobi6(header, text, encoding)
    : parsePlainText(content);
}

function parseMobi(file: Uint8Array, path: string): BookDocument {
  // The first header locates the images, which both books of a combined file share.
  const header = new MobiHeader(readPalmRecords(file));
  const content = readContent(selectContentHeader(header));
  markFootnotes(content.chapters.map(({ body }) => body));
  const { title, author, language } = header.readMetadata();
  const coverIndex = header.getExthNumber('coverResourceIndex');
  return {
    ...content,
    metadata: {
      title: title ?? content.metadata.title,
      author: author ?? content.metadata.author,
      language: language ?? content.metadata.language,
    },
    images: new Map([...mapResources(header, file, path), ...(content.images ?? [])]),
    coverKey: coverIndex === null ? undefined : getResourceKey(coverIndex),
  };
}

/** Reads PalmDOC, MOBI 6, KF8 (AZW3) and combined files. */
export async function readMobi({ path, readFile }: BookSource): Promise<BookDocument> {
  const file = await readFile(path);
  try {
    return parseMobi(file, path);
  } catch (error) {
    // Every read of a binary structure is bounds-checked, so an invalid offset or count is a RangeError.
    throw error instanceof RangeError ? new BookError('damagedBook', error.message) : error;
  }
}
